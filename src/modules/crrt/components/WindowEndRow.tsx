import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumberInput} from '@helpers/formatNumber';
import {formatClockTime, formatDay} from '@helpers/formatTimestamp';
import {resolveNextClockTime} from '@helpers/resolveNextClockTime';
import {createTimestamp} from '@helpers/timestamp';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {formatHours} from '../helpers/formatCrrt';
import {hoursLeftSchema} from '../helpers/formSchemas';
import {getHoursUntil, getWindowEndMs} from '../helpers/planForm';
import type {PlanEditor} from '../hooks/usePlanEditor';

const {fields: text} = messages.crrt;

/** Shows the end that the hours remaining give, and sets them from a picked end. */
export function WindowEndRow({editor}: {editor: PlanEditor}) {
  const {DateTimePicker, clock} = useServices();
  const {control, setValue} = editor.form;
  const [hoursText, recordedAtMs] = useWatch({
    control,
    name: ['hoursLeft', 'recordedAtMs'],
  });
  const startMs = recordedAtMs ?? editor.nowMs;
  const {data: hoursLeft} = hoursLeftSchema.safeParse(hoursText);
  const endMs = getWindowEndMs(editor.plan.window, startMs, hoursLeft ?? 0);

  function changeEnd(time: Date) {
    const nextEndMs = resolveNextClockTime(time, clock.getNowMs()).getTime();
    setValue(
      'hoursLeft',
      formatNumberInput(getHoursUntil(startMs, nextEndMs)),
      {
        shouldDirty: true,
        shouldValidate: true,
      },
    );
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="min-w-40 flex-1">
        <Typography variant="titleMedium">{text.windowEnd}</Typography>
        <Typography variant="bodyMedium" color="muted">
          {hoursLeft === undefined
            ? text.windowEndHint
            : formatMessage(text.windowEndDetail, {
                day: formatDay(createTimestamp(endMs), editor.nowMs),
                hours: formatHours(hoursLeft),
                time: formatClockTime(createTimestamp(startMs)),
              })}
        </Typography>
      </View>
      <DateTimePicker
        mode="time"
        accessibilityLabel={text.windowEnd}
        value={new Date(endMs)}
        onChange={changeEnd}
      />
    </View>
  );
}
