import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {formatMessage} from '@helpers/formatMessage';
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
};

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hasDate = false,
}: Props<Values, Output>) {
  const {DateTimePicker} = useServices();
  const {field, fieldState} = useController({control, name});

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
            value={field.value}
            onChange={field.onChange}
          />
        )}
        <DateTimePicker
          mode="time"
          accessibilityLabel={label}
          value={field.value}
          onChange={field.onChange}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
