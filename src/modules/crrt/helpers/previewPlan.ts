import {messages} from '@locales/messages';
import type {ActivePlan, CrrtPlan} from '../types';
import {getPullResult, type PullResult} from './getPullResult';
import {applyPlanForm, planFormSchema, type PlanFormValues} from './planForm';

export type PlanPreview =
  | {isValid: false; invalidLabels: string[]}
  | {isValid: true; plan: ActivePlan; result: PullResult};

type Context = {
  plan: CrrtPlan;
  dripRateMlH: number;
  nowMs: number;
  isDirty: boolean;
};

/** The result of the form as typed, or the labels of the inputs that prevent one. */
export function previewPlan(
  values: PlanFormValues,
  {plan, dripRateMlH, nowMs, isDirty}: Context,
): PlanPreview {
  const parsed = planFormSchema.safeParse(values);
  if (parsed.success) {
    const typedPlan = applyPlanForm(plan, parsed.data, nowMs);
    const result = getPullResult(typedPlan, dripRateMlH, nowMs, isDirty);
    return {isValid: true, plan: typedPlan, result};
  }
  const invalidKeys = parsed.error.issues.map(({path}) =>
    path.at(-1) === 'sign' ? 'sign' : path[0],
  );
  return {
    isValid: false,
    invalidLabels: Object.entries(messages.crrt.result.inputs)
      .filter(([key]) => invalidKeys.includes(key))
      .map(([, label]) => label),
  };
}
