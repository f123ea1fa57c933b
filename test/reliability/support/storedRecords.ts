import {writeEveryRecord} from '../../../dev/storage/writeEveryRecord';
import {createTestServices} from '../../support/createTestServices';

/** Services in the foreground, whose storage holds every kind of record and an active code. */
export function createFilledServices() {
  const services = createTestServices({settings: null});
  writeEveryRecord(services);
  services.clock.clearTimers();
  services.appLifecycle.isForeground$.next(true);
  return services;
}

/** Everything that the screens can show, by the key of the record that holds it. */
export function readVisibleRecords(stores) {
  const {bagStore, bedStore, codeStore, crrtStore, reminderStore} = stores;
  const records = {settings: stores.settingsStore.settings$.value};
  const addItems = (name, items) =>
    items.forEach(item => (records[`${name}/item/${item.id}`] = item));

  addItems('beds', bedStore.beds$.value);
  addItems('bags', bagStore.bags$.value);
  addItems('crrtPlans', crrtStore.plans$.value);
  addItems('dripPresets', stores.dripPresetStore.presets$.value);
  addItems('reminders', reminderStore.reminders$.value);
  for (const bag of bagStore.bags$.value) {
    records[`bags/change/${bag.id}`] = bagStore.readChanges(bag, Infinity);
  }
  for (const code of codeStore.codeList$.value.codes) {
    const {events, procedureTimers} = codeStore.openCode(code.id).log$.value;
    records[`code/${code.id}/record`] = code;
    records[`code/${code.id}/counts`] = codeStore.readCodeCounts(code);
    records[`code/${code.id}/procedureTimers`] = procedureTimers;
    for (const {sequence, mentions, occurredAt, voidedAt} of events) {
      records[`code/${code.id}/event/${sequence}`] = {
        mentions,
        occurredAt,
        voidedAt,
      };
    }
  }
  return records;
}

/** `code/id-1/event/3` becomes `code/_/event/_`. */
export function getKeyKind(key) {
  return key
    .replace(/~+$/, '')
    .replace(/\/item\/.*/, '/item/_')
    .replace(/[^/]*\d[^/]*/g, '_');
}
