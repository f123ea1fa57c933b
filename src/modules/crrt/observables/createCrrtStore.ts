import {BehaviorSubject} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';

export type CrrtStore = ReturnType<typeof createCrrtStore>;

export function createCrrtStore(_dependencies: object) {
  return {
    alerts$: new BehaviorSubject<readonly Alert[]>([]),
    removeBedRecords(_bedId: string) {},
  };
}
