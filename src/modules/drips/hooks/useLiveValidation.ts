import {useEffect} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';

/**
 * Revalidates every field of `form` on any change, because one field can make
 * another invalid. A blank field shows no error before the first submit.
 */
export function useLiveValidation<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
) {
  const {watch, trigger, clearErrors, formState} = form;
  const {isSubmitted} = formState;

  useEffect(() => {
    const subscription = watch(values => {
      const names = Object.keys(values) as Path<Values>[];
      const isChecked = (name: string) => isSubmitted || values[name] !== '';
      clearErrors(names.filter(name => !isChecked(name)));
      trigger(names.filter(isChecked));
    });
    return () => subscription.unsubscribe();
  }, [watch, trigger, clearErrors, isSubmitted]);
}
