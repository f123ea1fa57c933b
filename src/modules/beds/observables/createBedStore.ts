import {BehaviorSubject} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';

export type BedStore = ReturnType<typeof createBedStore>;

export function createBedStore(_dependencies: object) {
  return {
    alerts$: new BehaviorSubject<readonly Alert[]>([]),
    selectBed(_bedId: string) {},
    removeBed(_bedId: string) {},
  };
}
