import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {FramedInput, type InputAppearance} from './FramedInput';

export type TextFieldProps<
  Values extends FieldValues,
  Output,
> = InputAppearance & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A react-hook-form text input with its label inside the frame and its error below. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...appearance
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <FramedInput
      value={field.value}
      isInvalid={fieldState.invalid}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      registerInput={field.ref}
      {...appearance}
    />
  );
}
