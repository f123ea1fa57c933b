import {BehaviorSubject} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';

export type ReminderStore = ReturnType<typeof createReminderStore>;

export function createReminderStore(_dependencies: object) {
  return {
    alerts$: new BehaviorSubject<readonly Alert[]>([]),
    removeBedRecords(_bedId: string) {},
  };
}
