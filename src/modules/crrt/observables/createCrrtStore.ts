import {combineLatest, map} from 'rxjs';
import type {BagStore} from '@modules/bags/observables/createBagStore';
import type {BedStore} from '@modules/beds/observables/createBedStore';
import type {Clock} from '@services/Clock';
import {createCollection} from '@storage/createCollection';
import type {Repository} from '@storage/createRepository';
import {deriveCrrtAlerts} from '../helpers/deriveCrrtAlerts';
import {sumDripRates} from '../helpers/dripIntake';
import {getWindowPhase} from '../helpers/getPullResult';
import type {PlanFormValues} from '../helpers/planForm';
import {createEmptyPlan} from '../helpers/planTransitions';
import {crrtPlanSchema, type CrrtPlan} from '../types';

type Dependencies = {
  repository: Repository;
  clock: Clock;
  bedStore: BedStore;
  bagStore: BagStore;
};

export type CrrtStore = ReturnType<typeof createCrrtStore>;

export function createCrrtStore({
  repository,
  clock,
  bedStore,
  bagStore,
}: Dependencies) {
  const {items$, findItem, saveItem, removeItem} = createCollection(
    repository,
    'crrtPlans',
    crrtPlanSchema,
  );
  /** Unsaved form text by bed id. It outlives a change of bed, and is never stored. */
  const drafts = new Map<string, PlanFormValues>();

  items$.value.forEach(plan => bedStore.recoverBed(plan.id));

  return {
    plans$: items$,
    drafts,
    alerts$: combineLatest([items$, bedStore.beds$]).pipe(
      map(([plans]) =>
        plans.flatMap(plan => {
          const bed = bedStore.findBed(plan.id);
          return bed ? deriveCrrtAlerts(plan, bed) : [];
        }),
      ),
    ),

    getPlan(bedId: string): CrrtPlan {
      return findItem(bedId) ?? createEmptyPlan(bedId);
    },

    savePlan(plan: CrrtPlan) {
      const nowMs = clock.getNowMs();
      const isFresh =
        plan.window !== null && getWindowPhase(plan.window, nowMs) === 'fresh';
      saveItem({
        ...plan,
        savedDripRateMlH: isFresh
          ? sumDripRates(plan, bagStore.bags$.value, nowMs)
          : plan.savedDripRateMlH,
      });
    },

    removeBedRecords(bedId: string) {
      drafts.delete(bedId);
      if (findItem(bedId)) {
        removeItem(bedId);
      }
    },
  };
}
