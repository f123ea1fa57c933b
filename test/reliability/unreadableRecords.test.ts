import {createStores} from '@app/createStores';
import {writeEveryRecord} from '../../dev/storage/writeEveryRecord';
import {createTestServices} from '../support/createTestServices';
import {launchProcess} from './support/launchProcess';
import {
  createFilledServices,
  getKeyKind,
  readVisibleRecords,
} from './support/storedRecords';

const ENUM_FIELD =
  /"(type|status|kind|doseUnit|speechLanguage|category)":"[^"]*"/g;

const filledServices = createFilledServices();
const storedTexts = Object.fromEntries(filledServices.storage.records);
const intactRecords = readVisibleRecords(createStores(filledServices));
const keyKinds = [...new Set(Object.keys(storedTexts).map(getKeyKind))];

/** One text for each enum field of the record. A record with none gets a value of another type. */
function getUnknownValueTexts(text) {
  const texts = [...text.matchAll(ENUM_FIELD)].map(
    ({0: field, 1: name, index}) =>
      `${text.slice(0, index)}"${name}":"unknown"${text.slice(
        index + field.length,
      )}`,
  );
  return texts.length > 0
    ? [texts[0], texts.at(-1)]
    : ['{"version":1,"value":true}'];
}

const FAULTS = [
  ['is truncated', 'corrupt', text => [text.slice(0, -3)]],
  ['has an unknown value', 'corrupt', getUnknownValueTexts],
  [
    'has a newer version',
    'newerVersion',
    text => [text.replace('"version":1', '"version":2')],
  ],
  ['throws when read', 'corrupt', text => [text], true],
];

function createDamagedServices(key, text, throwsOnRead) {
  const services = createTestServices({
    localTime: new Date(filledServices.clock.getNowMs()).toISOString(),
    settings: null,
    records: {...storedTexts, [key]: text},
  });
  const {getString} = services.storage;
  services.storage.getString = readKey => {
    if (throwsOnRead && readKey === key) {
      throw new Error(`simulated read failure of key "${key}"`);
    }
    return getString(readKey);
  };
  return {...services, createId: filledServices.createId};
}

/** The prefixes of the records that are shown through, or computed from, the one at `key`. */
function getDependentPrefixes(key) {
  const [name, kind, id] = key.split('/');
  if (name === 'code') {
    return id === 'record'
      ? [`code/${kind}/`]
      : id === 'event'
      ? [`code/${kind}/counts`]
      : [];
  }
  return name === 'bags' && kind !== 'index' ? [`bags/change/${id}`] : [];
}

function omitDependentRecords(records, key) {
  const prefixes = getDependentPrefixes(key);
  return Object.entries(records)
    .filter(
      ([other]) =>
        other !== key && !prefixes.some(prefix => other.startsWith(prefix)),
    )
    .sort(([first], [second]) => first.localeCompare(second));
}

/** Changes or removes everything that opened, then adds a record of every kind. */
function exerciseStores(services, app) {
  const {bagStore, bedStore, codeStore, crrtStore, reminderStore} = app;
  for (const code of codeStore.codeList$.value.codes) {
    const store = codeStore.openCode(code.id);
    store.log$.value.events.forEach(({id}) => store.voidEvent(id));
    store.startProcedureTimer('Chest tube');
    store.endCode('transferred');
  }
  bagStore.bags$.value.forEach(({id}) => bagStore.changeRate(id, 5));
  reminderStore.reminders$.value.forEach(reminderStore.snoozeReminder);
  for (const {id} of bedStore.beds$.value) {
    bedStore.updateBed(id, {weightKg: 70});
    crrtStore.savePlan(crrtStore.getPlan(id));
    bagStore.removeBedRecords(id);
  }
  app.dripPresetStore.removePreset('heparin');
  app.dripPresetStore.restoreBuiltInPresets();
  app.killProcess();
  writeEveryRecord(services);
}

describe.each(keyKinds)('if a record at %s', keyKind => {
  const keys = Object.keys(storedTexts).filter(
    key => getKeyKind(key) === keyKind,
  );

  test.each(FAULTS.map(([name, ...fault]) => [name, fault]))(
    '%s, the others open, and it is reported and never overwritten',
    (_name, [reason, createTexts, throwsOnRead]) => {
      for (const key of keys) {
        for (const text of createTexts(storedTexts[key])) {
          const services = createDamagedServices(key, text, throwsOnRead);
          const visibleRecords = readVisibleRecords(createStores(services));
          expect(omitDependentRecords(visibleRecords, key)).toEqual(
            omitDependentRecords(intactRecords, key),
          );

          const nextServices = createDamagedServices(key, text, throwsOnRead);
          const app = launchProcess(nextServices);
          readVisibleRecords(app);
          expect([...app.repository.unreadableRecords$.value]).toEqual([
            [key, reason],
          ]);
          exerciseStores(nextServices, app);
          expect(nextServices.storage.records.get(key)).toBe(text);
        }
      }
    },
  );
});

test('if every record is from a newer version, new codes are saved beside them', () => {
  const newerTexts = Object.fromEntries(
    Object.entries(storedTexts).map(([key, text]) => [
      key,
      text.replace('"version":1', '"version":2'),
    ]),
  );
  const services = {
    ...createTestServices({settings: null, records: newerTexts}),
    createId: filledServices.createId,
  };
  writeEveryRecord(services);

  expect(Object.fromEntries(services.storage.records)).toMatchObject(
    newerTexts,
  );
  expect(createStores(services).codeStore.codeList$.value.codes).toHaveLength(
    2,
  );
});

test('a record stays readable while an identical earlier write is the only one saved', () => {
  const services = createTestServices();
  const {repository, settingsStore} = createStores(services);
  services.storage.failWrites();
  [3, 5, 3].forEach(epinephrineIntervalMin =>
    settingsStore.updateSettings({epinephrineIntervalMin}),
  );
  services.storage.failWrites(1);
  services.clock.advance(1000);

  expect(repository.hasRecord('settings')).toBe(true);
});
