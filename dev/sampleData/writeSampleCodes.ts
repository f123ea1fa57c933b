import type {Stores} from '@app/createStores';
import type {FakeClock} from '../fakes/createFakeClock';

export function writeSampleCodes(_stores: Stores, _clock: FakeClock) {}
