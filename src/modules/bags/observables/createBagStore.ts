import {BehaviorSubject} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';

export type BagStore = ReturnType<typeof createBagStore>;

export function createBagStore(_dependencies: object) {
  return {
    alerts$: new BehaviorSubject<readonly Alert[]>([]),
    removeBedRecords(_bedId: string) {},
  };
}
