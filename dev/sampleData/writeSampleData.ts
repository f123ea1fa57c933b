import {createStores} from '@app/createStores';
import type {Services} from '@services/Services';
import {createFakeClock} from '../fakes/createFakeClock';
import {writeSampleBeds} from './writeSampleBeds';
import {writeSampleCodes} from './writeSampleCodes';
import {writeSampleCrrt} from './writeSampleCrrt';

/** Writes sample records through the app's own stores. Each writer may move `clock`. */
export function writeSampleData(services: Services) {
  const nowMs = services.clock.getNowMs();
  const clock = createFakeClock(nowMs);
  const stores = createStores({...services, clock});
  stores.settingsStore.updateSettings({hasCompletedOnboarding: true});

  for (const writeSamples of [
    writeSampleCodes,
    writeSampleBeds,
    writeSampleCrrt,
  ]) {
    clock.setTime(nowMs);
    writeSamples(stores, clock);
  }
}
