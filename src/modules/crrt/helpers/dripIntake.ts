import {getBagStatus} from '@modules/bags/helpers/bagStatus';
import type {Bag} from '@modules/bags/types';
import type {CrrtPlan} from '../types';

/**
 * The summed rate of the running drips of `plan`'s bed that are switched on. An
 * empty bag adds nothing: pulling against an infusion that has ended would overshoot.
 */
export function sumDripRates(
  plan: CrrtPlan,
  bags: readonly Bag[],
  nowMs: number,
): number {
  return bags
    .filter(
      bag =>
        bag.bedId === plan.id &&
        bag.kind === 'drip' &&
        !plan.excludedBagIds.includes(bag.id) &&
        getBagStatus(bag, nowMs).state === 'running',
    )
    .reduce((totalMlH, bag) => totalMlH + bag.rateMlH, 0);
}
