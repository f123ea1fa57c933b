import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {createTestStores, NOREPINEPHRINE} from './bagFactories';

function readHistory({bagStore}, bagId) {
  return bagStore.readChanges(bagStore.findBag(bagId), Infinity);
}

function getAlertDelaysMin({bagStore, clock}) {
  return bagStore.alerts$.value.map(
    alert => (alert.fireAtMs - clock.getNowMs()) / MINUTE_MS,
  );
}

test('the alert follows each rate change, and a pause removes it', () => {
  const stores = createTestStores();
  const {id} = stores.hangBag();
  expect(getAlertDelaysMin(stores)).toEqual([120]);
  stores.bagStore.changeRate(id, 50);
  expect(getAlertDelaysMin(stores)).toEqual([270]);
  stores.bagStore.changeRate(id, 0);
  expect(getAlertDelaysMin(stores)).toEqual([]);
});

test('the alert follows the warning setting', () => {
  const stores = createTestStores();
  stores.hangBag();
  stores.settingsStore.updateSettings({bagWarningMin: 60});
  expect(getAlertDelaysMin(stores)).toEqual([90]);
});

test('the alert of an effluent bag opens the CRRT tab of its bed', () => {
  const {hangBag, bagStore} = createTestStores();
  const {bedId} = hangBag({name: 'Effluent', kind: 'crrt', isEffluent: true});
  expect(bagStore.alerts$.value).toMatchObject([
    {
      title: 'Effluent is nearly full',
      body: 'Bed 1 · Full at 12:30',
      target: {screen: 'criticalCare', bedId, tab: 'crrt'},
    },
  ]);
});

test('the history keeps each dose as it was before a weight change', () => {
  const stores = createTestStores();
  const bedId = stores.bedStore.selectedBed$.value.id;
  stores.bedStore.updateBed(bedId, {weightKg: 80});
  const {id} = stores.hangBag(NOREPINEPHRINE);
  stores.bedStore.updateBed(bedId, {weightKg: 100});
  stores.bagStore.correctVolume(id, 100);
  expect(readHistory(stores, id).map(change => change.dose.value)).toEqual([
    0.08, 0.1,
  ]);
});

test('undo restores the bag and drops the history entry', () => {
  const stores = createTestStores();
  const bag = stores.hangBag();
  stores.clock.advance(HOUR_MS);
  stores.bagStore.changeRate(bag.id, 0);
  stores.bagStore.undoChange(bag);
  expect(stores.bagStore.findBag(bag.id)).toEqual(bag);
  expect(readHistory(stores, bag.id)).toHaveLength(1);
});

test('undo does nothing after a later change', () => {
  const {hangBag, bagStore} = createTestStores();
  const bag = hangBag();
  bagStore.changeRate(bag.id, 10);
  bagStore.changeRate(bag.id, 20);
  bagStore.undoChange(bag);
  expect(bagStore.findBag(bag.id).rateMlH).toBe(20);
});

test.each([0, 1, 2])(
  'a kill after %i writes of a rate change leaves the bag and its history consistent',
  writeCount => {
    const {hangBag, bagStore, services} = createTestStores();
    const {id} = hangBag();
    services.storage.failWrites(writeCount);
    bagStore.changeRate(id, 50);
    services.clock.clearTimers();
    services.storage.restoreWrites();

    const stores = createTestStores(services);
    const {rateMlH} = stores.bagStore.findBag(id);
    stores.bagStore.changeRate(id, 25);
    expect(readHistory(stores, id).map(change => change.rateMlH)).toEqual(
      rateMlH === 50 ? [25, 50, 100] : [25, 100],
    );
  },
);

test('a launch and a rate change access as many records after 500 changes as after 1', () => {
  function countAccesses(changeCount) {
    const {hangBag, bagStore, services} = createTestStores();
    const {id} = hangBag();
    for (let index = 0; index < changeCount; index += 1) {
      bagStore.changeRate(id, 1 + index);
    }
    const readSpy = jest.spyOn(services.storage, 'getString');
    const writeSpy = jest.spyOn(services.storage, 'setString');
    createTestStores(services).bagStore.changeRate(id, 5);
    return [readSpy.mock.calls.length, writeSpy.mock.calls.length];
  }
  expect(countAccesses(500)).toEqual(countAccesses(1));
});

test('removing the records of a bed leaves none of its bags or history', () => {
  const {hangBag, bagStore, bedStore, services} = createTestStores();
  const otherBed = bedStore.addBed({label: 'Bed 2', weightKg: null});
  const removedBag = hangBag({bedId: otherBed.id});
  const keptBag = hangBag();
  bagStore.changeRate(removedBag.id, 5);
  bagStore.undoChange(removedBag);
  bagStore.removeBedRecords(otherBed.id);

  expect(bagStore.bags$.value).toEqual([keptBag]);
  expect(services.storage.getAllKeys().join()).not.toContain(removedBag.id);
});

test('a bag whose bed is unreadable stays reachable and keeps its alert', () => {
  const {hangBag, bedStore, services} = createTestStores();
  const bed = bedStore.addBed({label: 'Bed 2', weightKg: 70});
  hangBag({bedId: bed.id});
  services.storage.setString(`beds/item/${bed.id}`, 'corrupt');

  const stores = createTestStores(services);
  expect(stores.bedStore.findBed(bed.id).label).toBe('Unknown bed');
  expect(stores.bagStore.alerts$.value).toHaveLength(1);
});
