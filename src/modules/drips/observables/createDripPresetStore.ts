import {BehaviorSubject} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';

export type DripPresetStore = ReturnType<typeof createDripPresetStore>;

export function createDripPresetStore(_dependencies: object) {
  return {alerts$: new BehaviorSubject<readonly Alert[]>([])};
}
