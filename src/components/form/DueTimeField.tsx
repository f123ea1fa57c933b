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
  /** A picked time resolves to the 24 hours from this instant, until a date is picked. */
  earliestMs: number;
};

/** A date and a time, where 02:00 picked at 23:00 means tomorrow. */
export function DueTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  earliestMs,
}: Props<Values, Output>) {
  const {DateTimePicker} = useServices();
  const {field, fieldState} = useController({control, name});
  const value: Date = field.value;
  const [isDateFixed, setIsDateFixed] = useState(
    value.getTime() >= earliestMs + DAY_MS,
  );

  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center gap-2">
        <Typography variant="titleMedium" className="grow">
          {label}
        </Typography>
        <DateTimePicker
          mode="date"
          accessibilityLabel={formatMessage(messages.common.dateOfField, {
            label,
          })}
          value={value}
          onChange={date => {
            setIsDateFixed(true);
            field.onChange(date);
          }}
        />
        <DateTimePicker
          mode="time"
          accessibilityLabel={label}
          value={value}
          onChange={time =>
            field.onChange(
              isDateFixed ? time : resolveNextClockTime(time, earliestMs),
            )
          }
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
