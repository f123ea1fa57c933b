import {createTimestamp} from '@helpers/timestamp';
import {createBagStore} from '@modules/bags/observables/createBagStore';
import {createBedStore} from '@modules/beds/observables/createBedStore';
import {createDripPresetStore} from '@modules/drips/observables/createDripPresetStore';
import {createSettingsStore} from '@modules/settings/observables/createSettingsStore';
import {createRepository} from '@storage/createRepository';
import {createTestServices} from '../support/createTestServices';

export const NOREPINEPHRINE = {
  name: 'Norepinephrine',
  concentration: {amount: 4, amountUnit: 'mg', volumeMl: 250},
  doseUnit: 'mcg/kg/min',
  rateMlH: 30,
};

/** The bed, bag and preset stores over the storage of `services`, as a launch creates them. */
export function createTestStores(services = createTestServices()) {
  const {clock, createId, storage} = services;
  const repository = createRepository(storage, clock);
  const settingsStore = createSettingsStore(repository);
  const bedStore = createBedStore({repository, createId});
  const dependencies = {repository, clock, createId, settingsStore, bedStore};
  const bagStore = createBagStore(dependencies);

  return {
    ...dependencies,
    services,
    bagStore,
    presetStore: createDripPresetStore(dependencies),

    /** Hangs 250 mL of saline at 100 mL/h on the selected bed, unless `fields` differ. */
    hangBag: (fields = {}) =>
      bagStore.addBag({
        bedId: bedStore.selectedBed$.value.id,
        kind: 'drip',
        isEffluent: false,
        name: 'Saline',
        volumeMl: 250,
        rateMlH: 100,
        concentration: null,
        doseUnit: null,
        hungAt: createTimestamp(clock.getNowMs()),
        ...fields,
      }),
  };
}
