import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useMemo, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {BehaviorSubject} from 'rxjs';
import {useServices} from '@hooks/useServices';
import {
  createPlanFormValues,
  planFormSchema,
  type PlanFormOutput,
  type PlanFormValues,
} from '../helpers/planForm';
import type {CrrtPlan} from '../types';
import {useCrrtStore} from './useCrrtStore';

type PlanForm = UseFormReturn<PlanFormValues, unknown, PlanFormOutput>;

const resolver = zodResolver(planFormSchema);

/** The form over `plan`. It resets when the saved values change, and keeps a draft while unmounted. */
export function usePlanForm(plan: CrrtPlan) {
  const {drafts} = useCrrtStore();
  const {clock} = useServices();
  const values = useMemo(() => createPlanFormValues(plan), [plan]);
  const form: PlanForm = useForm({resolver, values, mode: 'onChange'});
  const {getValues, reset, setValue, subscribe, trigger, watch} = form;
  const bedId = plan.id;

  // Reading `formState.isDirty` here would render the whole tab on the first keystroke.
  const [isDirty$] = useState(() => new BehaviorSubject(false));
  useEffect(
    () =>
      subscribe({
        formState: {isDirty: true},
        callback: ({isDirty = false}) => isDirty$.next(isDirty),
      }),
    [isDirty$, subscribe],
  );

  useEffect(() => {
    const draft = drafts.get(bedId);
    if (draft) {
      reset(draft, {keepDefaultValues: true});
      trigger();
    }
  }, [bedId, drafts, reset, trigger]);

  useEffect(() => {
    drafts.delete(bedId);
    return () => {
      if (isDirty$.value) {
        drafts.set(bedId, getValues());
      }
    };
  }, [bedId, drafts, getValues, isDirty$]);

  useEffect(() => {
    const subscription = watch((_, {name}) => {
      if (name === 'balance.amount') {
        setValue('recordedAtMs', clock.getNowMs());
      }
    });
    return subscription.unsubscribe;
  }, [clock, setValue, watch]);

  return {form, isDirty$};
}
