import {NEVER, of} from 'rxjs';
import type {WatchBridge} from '@services/WatchBridge';

export type SimulatedWatch = ReturnType<typeof createSimulatedWatch>;

export function createSimulatedWatch(_dependencies: object) {
  const bridge: WatchBridge = {
    linkState$: of('notPaired'),
    messages$: NEVER,
    send() {},
  };
  return {bridge};
}
