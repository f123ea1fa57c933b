import {createStores} from '@app/createStores';
import {removeBed} from '@app/removeBed';
import {createTimestamp} from '@helpers/timestamp';
import {flushPromises, launchProcess} from './support/launchProcess';
import {
  createFilledServices,
  readVisibleRecords,
} from './support/storedRecords';

const getBedId = app => app.bedStore.selectedBed$.value.id;
const getBag = app => app.bagStore.bags$.value[0];
const getReminder = app => app.reminderStore.reminders$.value[0];
const getNow = app => createTimestamp(app.steadyClock.getNowMs());

const ATOMIC_CHANGES = {
  'adding a bed': app => app.bedStore.addBed({label: 'Bed 9', weightKg: 60}),
  'changing a weight': app =>
    app.bedStore.updateBed(getBedId(app), {weightKg: 95}),
  'adding a bag': app => app.bagStore.addBag({...getBag(app), name: 'Second'}),
  'changing a rate': app => app.bagStore.changeRate(getBag(app).id, 90),
  'pausing a bag': app => app.bagStore.changeRate(getBag(app).id, 0),
  'correcting a volume': app => app.bagStore.correctVolume(getBag(app).id, 50),
  'hanging the next bag': app =>
    app.bagStore.hangNextBag(getBag(app).id, {
      ...getBag(app),
      hungAt: getNow(app),
    }),
  'saving a CRRT plan': app =>
    app.crrtStore.savePlan({
      ...app.crrtStore.getPlan(getBedId(app)),
      scheduledVolumes: [],
    }),
  'adding a preset': app =>
    app.dripPresetStore.savePreset({
      ...app.dripPresetStore.presets$.value[0],
      drug: 'Copy',
    }),
  'restoring the presets': app => app.dripPresetStore.restoreBuiltInPresets(),
  'adding a reminder': app =>
    app.reminderStore.addReminder(getBedId(app), {
      title: 'Labs',
      dueAt: getNow(app),
      repeatIntervalMin: 60,
    }),
  'completing a reminder': app =>
    app.reminderStore.completeReminder(getReminder(app)),
  'snoozing a reminder': app =>
    app.reminderStore.snoozeReminder(getReminder(app)),
  'removing a reminder': app =>
    app.reminderStore.removeReminder(getReminder(app).id),
};

const REMOVALS = {
  'a bag': (app, {bagId}) => app.bagStore.removeBag(bagId),
  'a bed': (app, {bedId}) => removeBed(app, bedId),
};

async function readState(services, app) {
  await flushPromises();
  return {
    records: readVisibleRecords(app),
    notifications: services.alertScheduler
      .getPendingAlerts()
      .map(({id, fireAtMs}) => `${id} ${fireAtMs}`)
      .sort(),
  };
}

/** Runs `applyChange` with a kill after 0, 1, 2... writes, until it completes. Returns each relaunch. */
async function killAfterEachWrite(applyChange) {
  const relaunches = [];
  let isComplete = false;
  while (!isComplete) {
    const services = createFilledServices();
    const app = launchProcess(services);
    const ids = {bedId: getBedId(app), bagId: getBag(app).id};
    services.storage.failWrites(relaunches.length);
    applyChange(app, ids);
    isComplete = app.repository.unsavedKeys$.value.size === 0;
    const expectedState = await readState(services, app);
    app.killProcess();
    const nextApp = launchProcess(services);
    const state = await readState(services, nextApp);
    relaunches.push({services, app: nextApp, ids, state, expectedState});
  }
  return relaunches;
}

test.each(Object.entries(ATOMIC_CHANGES))(
  'a kill while %s leaves the records and notifications of before or after',
  async (_name, applyChange) => {
    const [{state: earlierState}] = await killAfterEachWrite(() => {});
    const relaunches = await killAfterEachWrite(applyChange);
    const {state: laterState, expectedState} = relaunches.at(-1);

    expect(laterState).toEqual(expectedState);
    expect(laterState).not.toEqual(earlierState);
    for (const {state} of relaunches) {
      expect([earlierState, laterState]).toContainEqual(state);
    }
  },
);

test.each(Object.entries(REMOVALS))(
  'a kill while removing %s leaves a removal that can be finished',
  async (_name, applyRemoval) => {
    for (const {services, app, ids, expectedState} of await killAfterEachWrite(
      applyRemoval,
    )) {
      expect(app.bedStore.beds$.value.map(({label}) => label)).not.toContain(
        'Unknown bed',
      );
      applyRemoval(app, ids);
      expect(await readState(services, app)).toEqual(expectedState);
      expect(readVisibleRecords(createStores(services))).toEqual(
        expectedState.records,
      );
    }
  },
);
