import {Keyboard} from 'react-native';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {useServices} from '@hooks/useServices';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {useBedBags} from '@modules/bags/hooks/useBedBags';
import type {Bed} from '@modules/beds/types';
import {BalanceSheet} from '../components/BalanceSheet';
import {NextWindowSheet} from '../components/NextWindowSheet';
import {sumDripRates} from '../helpers/dripIntake';
import {getWindowPhase, isPlanActive} from '../helpers/getPullResult';
import {
  applyPlanForm,
  createPlanFormValues,
  planFormSchema,
} from '../helpers/planForm';
import {createEmptyPlan} from '../helpers/planTransitions';
import type {ActivePlan, CrrtPlan} from '../types';
import {useCrrtPlan} from './useCrrtPlan';
import {useCrrtStore} from './useCrrtStore';
import {usePlanForm} from './usePlanForm';

export type PlanEditor = ReturnType<typeof usePlanEditor>;

/** The state and actions of the CRRT tab. No change is saved under a stale balance. */
export function usePlanEditor(bed: Bed) {
  const store = useCrrtStore();
  const {clock} = useServices();
  const {openSheet, closeSheet} = useSheet();
  const plan = useCrrtPlan(bed.id);
  const drips = useBedBags(bed.id, 'drip');
  const {form, isDirty$} = usePlanForm(plan);

  // Two anchors, so that the balance goes stale and the window ends on time.
  useNowMs(MINUTE_MS, plan.window?.endsAt.epochMs);
  const nowMs = useNowMs(MINUTE_MS, plan.window?.balanceRecordedAt.epochMs);
  const phase = plan.window && getWindowPhase(plan.window, nowMs);
  const isLocked = useSubjectSelector(
    isDirty$,
    isDirty => (phase === 'stale' || phase === 'ended') && !isDirty,
  );

  function needsBalance(candidate: CrrtPlan): candidate is ActivePlan {
    return (
      isPlanActive(candidate) &&
      getWindowPhase(candidate.window, clock.getNowMs()) === 'stale'
    );
  }

  function resetForm(savedPlan: CrrtPlan) {
    store.drafts.delete(bed.id);
    form.reset(createPlanFormValues(savedPlan));
    Keyboard.dismiss();
  }

  function commitPlan(nextPlan: CrrtPlan) {
    store.savePlan(nextPlan);
    resetForm(nextPlan);
  }

  function askForBalance(nextPlan: ActivePlan, hasPendingChange: boolean) {
    openSheet(
      <BalanceSheet
        bed={bed}
        plan={nextPlan}
        hasPendingChange={hasPendingChange}
        onSave={commitPlan}
      />,
    );
  }

  /** Calls `action` with the plan as typed, or focuses the first invalid field. */
  function createSubmitHandler(action: (typedPlan: ActivePlan) => void) {
    return form.handleSubmit(output =>
      action(applyPlanForm(store.getPlan(bed.id), output, clock.getNowMs())),
    );
  }

  const updateBalance = createSubmitHandler(typedPlan =>
    askForBalance(typedPlan, false),
  );
  const startNextWindow = createSubmitHandler(typedPlan =>
    openSheet(
      <NextWindowSheet bed={bed} plan={typedPlan} onSave={commitPlan} />,
    ),
  );

  return {
    bed,
    plan,
    form,
    drips,
    nowMs,
    phase,
    isDirty$,
    dripRateMlH: sumDripRates(plan, drips, nowMs),
    /** Fields are read-only, and a tap on one calls `refreshPlan`. */
    isLocked,
    refreshPlan: phase === 'ended' ? startNextWindow : updateBalance,
    startNextWindow,

    saveForm: createSubmitHandler(typedPlan =>
      needsBalance(typedPlan)
        ? askForBalance(typedPlan, false)
        : commitPlan(typedPlan),
    ),

    confirmDiscard() {
      const {title, confirm} = messages.common.discard;
      openSheet(
        <ConfirmationSheet
          title={title}
          detail={messages.crrt.discardDetail}
          confirmLabel={confirm}
          onConfirm={() => resetForm(store.getPlan(bed.id))}
        />,
      );
    },

    /** Saves a change made outside the form and closes its sheet, or asks for the balance first. */
    changePlan(applyChange: (savedPlan: CrrtPlan) => CrrtPlan) {
      const nextPlan = applyChange(store.getPlan(bed.id));
      if (needsBalance(nextPlan)) {
        const {data} = planFormSchema.safeParse(form.getValues());
        askForBalance(
          data ? applyPlanForm(nextPlan, data, clock.getNowMs()) : nextPlan,
          true,
        );
      } else {
        store.savePlan(nextPlan);
        closeSheet();
      }
    },

    confirmEndPlan() {
      const {title, detail, action} = messages.crrt.endPlan;
      openSheet(
        <ConfirmationSheet
          title={formatMessage(title, {bed: bed.label})}
          detail={detail}
          confirmLabel={action}
          onConfirm={() => commitPlan(createEmptyPlan(bed.id))}
        />,
      );
    },
  };
}
