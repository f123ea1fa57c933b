import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {ChoiceGroup, type ChoiceGroupProps} from '../ChoiceGroup';
import {FieldError} from './FieldError';

type Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> = Omit<
  ChoiceGroupProps<FieldPathValue<Values, Name>>,
  'value' | 'onChange'
> & {control: Control<Values, unknown, Output>; name: Name};

export function ChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({control, name, ...groupProps}: Props<Values, Name, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <View>
      <ChoiceGroup
        value={field.value}
        onChange={field.onChange}
        {...groupProps}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
