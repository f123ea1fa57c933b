import {useRef, type ReactNode} from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {messages} from '@locales/messages';
import {ActionButton} from '../ActionButton';
import {SheetLayout} from './SheetLayout';
import {useSheet} from './useSheet';

type Props<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  submitLabel?: string;
  /** Closing would lose a change that is not in `form`. */
  hasPendingChange?: boolean;
  onSubmit: (output: Output) => void;
  children: ReactNode;
};

/** A sheet that provides `form`, submits it once, and asks before discarding its changes. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel = messages.common.save,
  hasPendingChange = false,
  onSubmit,
  children,
  ...layoutProps
}: Props<Values, Output>) {
  const {closeSheet} = useSheet();
  const {isDirty} = useFormState({control: form.control});
  // Validation is asynchronous, so both taps of a double tap can reach the callback.
  const hasSubmittedRef = useRef(false);
  const submitForm = form.handleSubmit(output => {
    if (!hasSubmittedRef.current) {
      hasSubmittedRef.current = true;
      onSubmit(output);
      closeSheet();
    }
  });

  return (
    <SheetLayout
      hasUnsavedChanges={isDirty || hasPendingChange}
      footer={<ActionButton isLarge label={submitLabel} onPress={submitForm} />}
      {...layoutProps}>
      <FormProvider {...form}>{children}</FormProvider>
    </SheetLayout>
  );
}
