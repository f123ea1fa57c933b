import {getBagStatus, type BagStatus} from '@modules/bags/helpers/bagStatus';
import type {Bag} from '@modules/bags/types';
import type {CrrtPlan} from '../types';

/** The drips of `plan`'s bed that are switched on and in `state`. */
export function findSwitchedOnDrips(
  plan: CrrtPlan,
  bags: readonly Bag[],
  state: BagStatus['state'],
  nowMs: number,
): Bag[] {
  return bags.filter(
    bag =>
      bag.bedId === plan.id &&
      bag.kind === 'drip' &&
      !plan.excludedBagIds.includes(bag.id) &&
      getBagStatus(bag, nowMs).state === state,
  );
}

/** An empty bag adds nothing: pulling against an infusion that has ended would overshoot. */
export function sumDripRates(
  plan: CrrtPlan,
  bags: readonly Bag[],
  nowMs: number,
): number {
  return findSwitchedOnDrips(plan, bags, 'running', nowMs).reduce(
    (totalMlH, bag) => totalMlH + bag.rateMlH,
    0,
  );
}
