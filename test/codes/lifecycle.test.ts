import {
  createDrugContent,
  createRoscContent,
} from '@modules/codes/helpers/createContent';
import {getTimeMs, START_MS} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {undoLatestEntry} from '../factories/logCommands';

describe('starting a code', () => {
  test('logs "Compressions started" and runs the first cycle', () => {
    const code = startTestCode();
    expect(code.getDescriptions()).toEqual(['Compressions started']);
    expect(code.getState().compressions).toEqual({
      status: 'running',
      cycleNumber: 1,
      sinceMs: START_MS,
    });
  });

  test('the opening event can be undone', () => {
    const code = startTestCode();
    undoLatestEntry(code.store);
    expect(code.getState().compressions).toEqual({status: 'notStarted'});
  });

  test('returns the active code if there is one', () => {
    const {codeStore, store} = startTestCode();
    expect(codeStore.startCode()).toBe(store);
    expect(codeStore.codeList$.value.codes).toHaveLength(1);
  });

  test('a relaunch resumes the same log and alerts', () => {
    const code = startTestCode();
    code.speakEvent(20, createDrugContent('epinephrine'), 'order');
    code.longPressDrug(30, 'epinephrine');
    const {codeStore} = code.relaunch();
    expect(codeStore.activeLog$.value).toEqual(code.getLog());
    expect(codeStore.alerts$.value).toEqual(code.codeStore.alerts$.value);
  });
});

describe('moving the start', () => {
  test('moves the opening event and marks it edited', () => {
    const code = startTestCode();
    code.store.moveStart(getTimeMs(-180));
    const [openingEvent] = code.getLog().events;
    expect(code.codeStore.activeCode$.value.startedAt.epochMs).toBe(
      getTimeMs(-180),
    );
    expect(openingEvent.occurredAt.epochMs).toBe(getTimeMs(-180));
    expect(openingEvent.editedAt).not.toBeNull();
  });

  test('allows back-charting before the original start', () => {
    const {store} = startTestCode();
    store.moveStart(getTimeMs(-180));
    expect(
      store.backChartEvent(createRoscContent(), getTimeMs(-60)),
    ).toHaveProperty('value');
  });

  test('can be corrected forward as far as the first event', () => {
    const {store} = startTestCode();
    store.moveStart(getTimeMs(-300));
    store.backChartEvent(createDrugContent('epinephrine'), getTimeMs(-60));
    expect(store.moveStart(getTimeMs(-59))).toHaveProperty('error');
    expect(store.moveStart(getTimeMs(-60))).toHaveProperty('value');
  });

  test('rejects a start on the day before', () => {
    const {store} = startTestCode();
    expect(store.moveStart(getTimeMs(-23 * 3600))).toEqual({
      error: 'Pick a time from 07:00:00 to 10:00:00',
    });
  });
});

describe('an ended code', () => {
  function endTestCode(outcome = 'rosc') {
    const code = startTestCode();
    code.longPressDrug(60, 'epinephrine');
    code.advanceTo(600);
    code.store.endCode(outcome);
    code.advanceTo(900);
    return code;
  }

  test('has its outcome and end time, and is no longer active', () => {
    const code = endTestCode();
    expect(code.getLog().code).toMatchObject({
      status: 'ended',
      outcome: 'rosc',
      endedAt: {epochMs: getTimeMs(600)},
    });
    expect(code.codeStore.activeCode$.value).toBeNull();
    expect(code.relaunch().codeStore.activeCode$.value).toBeNull();
  });

  test('keeps its end time when the outcome is edited', () => {
    const {store} = endTestCode();
    expect(store.endCode('transferred').value).toMatchObject({
      outcome: 'transferred',
      endedAt: {epochMs: getTimeMs(600)},
    });
  });

  test.each([
    [59, 'error'],
    [60, 'value'],
    [900, 'value'],
    [901, 'error'],
  ])('an end time edited to %i s gives a result with %s', (seconds, key) => {
    const {store} = endTestCode();
    expect(store.endCode('rosc', getTimeMs(seconds))).toHaveProperty(key);
  });

  test('can be reopened, also for the next launch', () => {
    const code = endTestCode();
    code.codeStore.startCode().endCode('death');
    code.store.reopenCode();
    expect(code.codeStore.getActiveStore()).toBe(code.store);
    expect(code.relaunch().codeStore.activeCode$.value).toMatchObject({
      id: code.store.codeId,
      outcome: null,
      endedAt: null,
    });
  });

  test('cannot be reopened while another code is active', () => {
    const {codeStore, store} = endTestCode();
    codeStore.startCode();
    expect(store.reopenCode()).toEqual({error: 'End the active code first'});
  });

  test('stores its details', () => {
    const code = endTestCode();
    code.store.updateDetails({location: 'ICU', isWitnessed: true});
    const [storedCode] = code.relaunch().codeStore.codeList$.value.codes;
    expect(storedCode.details).toMatchObject({
      location: 'ICU',
      isWitnessed: true,
      recorder: null,
    });
  });

  test('drops the time of death when the outcome is corrected', () => {
    const {store, getLog} = endTestCode('death');
    store.updateDetails({timeOfDeath: getLog().code.endedAt});
    expect(store.endCode('rosc').value.details.timeOfDeath).toBeNull();
  });
});

describe('deleting a code', () => {
  test('removes its records, its alerts and its row', () => {
    const {codeStore, store, storage} = startTestCode();
    store.startProcedureTimer('Intubation');
    codeStore.deleteCode(store.codeId);
    expect(storage.getAllKeys()).toEqual(['codes/index']);
    expect(codeStore.alerts$.value).toEqual([]);
    expect(codeStore.codeList$.value.codes).toEqual([]);
    expect(codeStore.openCode(store.codeId)).toBeNull();
  });

  test('a store that is still held writes nothing', () => {
    const {codeStore, store, storage} = startTestCode();
    codeStore.deleteCode(store.codeId);
    store.recordDefaultDose('epinephrine');
    store.endCode('rosc');
    expect(storage.getAllKeys()).toEqual(['codes/index']);
  });
});
