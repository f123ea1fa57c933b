import {zodResolver} from '@hookform/resolvers/zod';
import {startOfSecond} from 'date-fns/startOfSecond';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {ActionButton} from '@components/ActionButton';
import {DateTimeField} from '@components/form/DateTimeField';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import {resolvePickedTime} from '../../helpers/resolvePickedTime';
import {getStartBounds, validateTime} from '../../helpers/timeBounds';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import type {TimeBounds} from '../../types';
import {useOpenedAtMs} from './useOpenedAtMs';

const text = messages.liveCode.start;

const SHORTCUT_MINUTES = [1, 2, 3, 5];

function createStartSchema(bounds: TimeBounds) {
  return z.object({
    time: z.date().transform((date, context) => {
      const picked = {
        hour: date.getHours(),
        minute: date.getMinutes(),
        second: 0,
      };
      const result = resolvePickedTime(picked, bounds);
      if ('error' in result) {
        context.addIssue(result.error);
        return z.NEVER;
      }
      return result.value;
    }),
  });
}

/** Moves the start of the code, for a recorder who arrived late. */
export function StartTimeSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const openedAtMs = useOpenedAtMs();
  const log = store.log$.value;
  const bounds = getStartBounds(log, openedAtMs);
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {time: new Date(log.code.startedAt.epochMs)},
    resolver: zodResolver(createStartSchema(bounds)),
  });

  function moveStart(startedAtMs: number) {
    const result = store.moveStart(startedAtMs);
    if ('error' in result) {
      setError('time', {message: result.error});
    } else {
      closeSheet();
    }
  }

  return (
    <SheetLayout
      title={text.title}
      subtitle={formatMessage(text.current, {
        time: formatClockTimeWithSeconds(log.code.startedAt),
      })}
      footer={
        <ActionButton
          isLarge
          label={text.save}
          disabled={!formState.isDirty}
          onPress={handleSubmit(({time}) => moveStart(time))}
        />
      }>
      <View className="flex-row flex-wrap gap-2">
        {SHORTCUT_MINUTES.map(minutes => {
          const startedAtMs =
            startOfSecond(openedAtMs).getTime() - minutes * MINUTE_MS;
          return (
            <ActionButton
              key={minutes}
              isLarge
              variant="secondary"
              className="grow basis-2/5"
              label={formatMessage(text.minutesAgo, {minutes})}
              disabled={'error' in validateTime(startedAtMs, bounds)}
              onPress={() => moveStart(startedAtMs)}
            />
          );
        })}
      </View>
      <DateTimeField control={control} name="time" label={text.pickedTime} />
    </SheetLayout>
  );
}
