import {createFakeServices} from '../fakes/createFakeServices';
import {createBrowserStorage} from './createBrowserStorage';
import {createPreviewClock} from './createPreviewClock';
import {createSimulatedWatch} from './watch/createSimulatedWatch';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

export function createPreviewServices() {
  const clock = createPreviewClock();
  const createId = () => crypto.randomUUID();
  const simulatedWatch = createSimulatedWatch({clock, createId});
  return createFakeServices({
    clock,
    createId,
    storage: createBrowserStorage(),
    simulatedWatch,
    watchBridge: simulatedWatch.bridge,
  });
}
