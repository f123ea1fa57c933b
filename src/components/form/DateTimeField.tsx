import {useState} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {formatMessage} from '@helpers/formatMessage';
import {resolveNextClockTime} from '@helpers/resolveNextClockTime';
import {DAY_MS} from '@helpers/timeUnits';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {Typography} from '../Typography';
import {FieldError} from './FieldError';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** A field that holds a Date. */
  name: FieldPath<Values>;
  label: string;
  /** Adds a date picker before the time picker. */
  hasDate?: boolean;
  /**
   * A picked time resolves to the 24 hours from this instant, so that it can
   * cross midnight. A date that was picked, or that starts out later, is kept.
   */
  earliestMs?: number;
};

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hasDate = false,
  earliestMs,
}: Props<Values, Output>) {
  const {DateTimePicker} = useServices();
  const {field, fieldState} = useController({control, name});
  const value: Date = field.value;
  const [isDateFixed, setIsDateFixed] = useState(
    earliestMs !== undefined && value.getTime() >= earliestMs + DAY_MS,
  );

  function changeDate(date: Date) {
    setIsDateFixed(true);
    field.onChange(date);
  }

  function changeTime(time: Date) {
    field.onChange(
      isDateFixed || earliestMs === undefined
        ? time
        : resolveNextClockTime(time, earliestMs),
    );
  }

  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center gap-2">
        <Typography variant="titleMedium" className="grow">
          {label}
        </Typography>
        {hasDate && (
          <DateTimePicker
            mode="date"
            accessibilityLabel={formatMessage(messages.common.dateOfField, {
              label,
            })}
            value={value}
            onChange={changeDate}
          />
        )}
        <DateTimePicker
          mode="time"
          accessibilityLabel={label}
          value={value}
          onChange={changeTime}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
