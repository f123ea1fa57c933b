import type {Bag} from '@modules/bags/types';
import type {Bed} from '@modules/beds/types';
import type {CrrtPlan} from '@modules/crrt/types';
import type {Reminder} from '@modules/reminders/types';

/** `bags` and `reminders` may include those of other beds. */
export type Handoff = {
  bed: Bed;
  bags: readonly Bag[];
  plan: CrrtPlan;
  reminders: readonly Reminder[];
  limitMlKgH: number;
  nowMs: number;
};
