import type {SimulatedWatch} from './createSimulatedWatch';

export function WatchFace(_props: {watch: SimulatedWatch}) {
  return null;
}
