import {useWatch} from 'react-hook-form';
import {useServices} from '@hooks/useServices';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {previewPlan, type PlanPreview} from '../helpers/previewPlan';
import type {PlanEditor} from './usePlanEditor';

/** Re-renders the caller, and nothing above it, on each keystroke. */
export function usePlanPreview(editor: PlanEditor): PlanPreview {
  const {control, getValues} = editor.form;
  useWatch({control});
  const isDirty = useSubjectValue(editor.isDirty$);
  // `editor.nowMs` can predate the keystroke that recorded the balance.
  const nowMs = useServices().clock.getNowMs();
  return previewPlan(getValues(), {...editor, isDirty, nowMs});
}
