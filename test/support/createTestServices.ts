import {createSettingsStore} from '@modules/settings/observables/createSettingsStore';
import {createRepository} from '@storage/createRepository';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createFakeWatchBridge} from '../fakes/createFakeWatchBridge';
import {createFaultyStorage} from '../fakes/createFaultyStorage';

/** Fake services at `localTime`, past the first launch unless `settings` is null. */
export function createTestServices({
  localTime = '2027-01-10T10:00:00',
  settings = {},
  records = {},
} = {}) {
  let idCount = 0;
  const services = createFakeServices({
    clock: createFakeClock(Date.parse(localTime)),
    createId: () => `id-${++idCount}`,
    storage: createFaultyStorage(records),
    watchBridge: createFakeWatchBridge(),
  });
  if (settings !== null) {
    createSettingsStore(
      createRepository(services.storage, services.clock),
    ).updateSettings({
      hasCompletedOnboarding: true,
      ...settings,
    });
  }
  return services;
}
