import {setImmediate} from 'node:timers/promises';
import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {
  createDrugContent,
  createNoteContent,
} from '@modules/codes/helpers/createContent';
import {
  getCodeKey,
  getEventKey,
  getIndexEntryKey,
  INDEX_KEY,
} from '@modules/codes/observables/codeKeys';
import {createTestCodeStore} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {undoLatestEntry} from '../factories/logCommands';

const EPINEPHRINE = createDrugContent('epinephrine');

/** Returns the ids of the codes, oldest first. */
function addEndedCodes({codeStore, clock}, codeCount) {
  return Array.from({length: codeCount}, () => {
    const store = codeStore.startCode();
    store.recordDefaultDose('epinephrine');
    clock.advance(60000);
    store.endCode('rosc');
    return store.codeId;
  });
}

const getListedIds = ({codeStore}) =>
  codeStore.codeList$.value.codes.map(code => code.id);

describe('the Codes list', () => {
  test('loads newest first, a page at a time, past deleted codes', () => {
    const app = createTestCodeStore();
    const [deletedId] = addEndedCodes(app, 1);
    const codeIds = addEndedCodes(app, 30);
    app.codeStore.deleteCode(deletedId);
    const relaunched = app.relaunch();
    expect(getListedIds(relaunched)).toHaveLength(20);
    relaunched.codeStore.loadMoreCodes();
    expect(getListedIds(relaunched)).toEqual(codeIds.reverse());
    expect(relaunched.codeStore.codeList$.value.hasMore).toBe(false);
  });

  test("a row's counts follow a later correction, and read no event", () => {
    const app = createTestCodeStore();
    const [codeId] = addEndedCodes(app, 1);
    undoLatestEntry(app.codeStore.openCode(codeId));
    const {codeStore, storage} = app.relaunch();
    const getString = jest.spyOn(storage, 'getString');
    const counts = codeStore.readCodeCounts(codeStore.codeList$.value.codes[0]);
    expect(counts).toMatchObject({eventCount: 1, epinephrineCount: 0});
    expect(getString.mock.calls.join()).not.toContain('/event/');
  });
});

describe('cost', () => {
  function getLaunchReads(codeCount) {
    const app = createTestCodeStore();
    addEndedCodes(app, codeCount);
    const getString = jest.spyOn(app.storage, 'getString');
    const getAllKeys = jest.spyOn(app.storage, 'getAllKeys');
    app.relaunch();
    expect(getAllKeys).not.toHaveBeenCalled();
    return getString.mock.calls.flat();
  }

  test('launch reads as many records with 1,000 codes as with 25, and no event', () => {
    const keys = getLaunchReads(1000);
    expect(keys).toHaveLength(getLaunchReads(25).length);
    expect(keys.join()).not.toContain('/event/');
  });

  test('an event is one write and one emission, and the others keep their identity', () => {
    const code = startTestCode();
    code.longPressDrug(10, 'epinephrine');
    const previousLog = code.getLog();
    const setString = jest.spyOn(code.storage, 'setString');
    const onLog = jest.fn();
    code.store.log$.subscribe(onLog);
    code.longPressDrug(20, 'amiodarone');
    expect(setString).toHaveBeenCalledTimes(1);
    expect(onLog).toHaveBeenCalledTimes(2);
    expect(code.getLog().events[1]).toBe(previousLog.events[1]);
    expect(code.getState().compressions).toBe(previousLog.state.compressions);
    expect(code.getLog().procedureTimers).toBe(previousLog.procedureTimers);
  });

  test("an ended code's log is released unless something holds it", async () => {
    setFlagsFromString('--expose-gc');
    const collectGarbage = runInNewContext('gc');
    const app = createTestCodeStore();
    const [releasedId, heldId] = addEndedCodes(app, 3);
    const releasedLog = new WeakRef(app.codeStore.openCode(releasedId).log$);
    const heldLog$ = app.codeStore.openCode(heldId).log$;
    await setImmediate();
    collectGarbage();
    expect(releasedLog.deref()).toBeUndefined();
    expect(app.codeStore.openCode(heldId).log$).toBe(heldLog$);
  });
});

test('an event whose write fails is shown, marked unsaved and saved by a retry', () => {
  const code = startTestCode();
  code.storage.failWrites();
  const {event} = code.longPressDrug(10, 'epinephrine');
  expect(code.getLog().events).toContain(event);
  expect(code.codeStore.unsavedKeys$.value).toContain(getEventKey(event));
  code.storage.restoreWrites();
  code.advanceTo(11);
  expect(code.codeStore.unsavedKeys$.value.size).toBe(0);
  expect(code.relaunch().codeStore.activeLog$.value.events).toHaveLength(2);
});

test('invalid content is refused before anything is written', () => {
  const code = startTestCode();
  expect(() => code.tapEvent(10, {...EPINEPHRINE, dose: NaN})).toThrow();
  expect(code.relaunch().codeStore.activeLog$.value.events).toHaveLength(1);
});

describe.each([0, 1, 2, 3, 4, 5, 6])('a kill after %i writes', writeCount => {
  test('of a start leaves a list that agrees with the active code', () => {
    const app = createTestCodeStore();
    app.storage.failWrites(writeCount);
    app.codeStore.startCode();
    const relaunched = app.relaunch();
    const {codeId} = relaunched.codeStore.startCode();
    expect(getListedIds(relaunched.relaunch())).toEqual([codeId]);
  });

  test('of a deletion leaves the whole code or none of it', () => {
    const app = createTestCodeStore();
    const [codeId] = addEndedCodes(app, 1);
    const keys = app.storage.getAllKeys();
    app.storage.failWrites(writeCount);
    app.codeStore.deleteCode(codeId);
    app.relaunch();
    expect(app.storage.getAllKeys()).toEqual(writeCount ? [INDEX_KEY] : keys);
  });

  test('of "Separate dose" leaves each mention once', () => {
    const code = startTestCode();
    code.speakEvent(10, EPINEPHRINE);
    const {event, mentionId} = code.speakEvent(20, EPINEPHRINE);
    code.storage.failWrites(writeCount);
    code.store.separateMention(event.id, mentionId);
    const {events} = code.relaunch().codeStore.activeLog$.value;
    expect(events.flatMap(({mentions}) => mentions)).toHaveLength(3);
  });

  test('of a conversion leaves the note or the event', () => {
    const code = startTestCode();
    const {event} = code.speakEvent(10, createNoteContent('epi'));
    code.storage.failWrites(writeCount);
    code.store.convertNote(event.id, 'epi', [{content: EPINEPHRINE}]);
    expect(code.relaunch().codeStore.activeLog$.value.events).toHaveLength(2);
  });
});

describe.each([
  ['corrupt', '{"version":1,"val'],
  ['newer', '{"version":99,"value":{}}'],
])('a %s record', (_, text) => {
  test('of an event hides no other event, and is not overwritten', () => {
    const code = startTestCode();
    const key = getEventKey(code.longPressDrug(10, 'epinephrine').event);
    code.longPressDrug(20, 'amiodarone');
    code.storage.records.set(key, text);
    const {codeStore, repository} = code.relaunch();
    codeStore.getActiveStore().recordDefaultDose('atropine');
    expect(codeStore.activeLog$.value.events).toHaveLength(3);
    expect(code.storage.records.get(key)).toBe(text);
    expect(repository.unreadableRecords$.value.has(key)).toBe(true);
  });

  test('of a code hides no other code', () => {
    const app = createTestCodeStore();
    const codeIds = addEndedCodes(app, 3);
    app.storage.records.set(getCodeKey(codeIds[1]), text);
    expect(getListedIds(app.relaunch())).toEqual([codeIds[2], codeIds[0]]);
  });

  test.each([INDEX_KEY, getIndexEntryKey(1)])(
    'at %s hides no code, and is not overwritten',
    key => {
      const app = createTestCodeStore();
      const codeIds = [
        ...addEndedCodes(app, 2),
        app.codeStore.startCode().codeId,
      ];
      app.storage.records.set(key, text);
      const relaunched = app.relaunch();
      relaunched.codeStore.getActiveStore().endCode('rosc');
      codeIds.push(...addEndedCodes(relaunched, 1));
      expect(getListedIds(relaunched.relaunch())).toEqual(codeIds.reverse());
      expect(app.storage.records.get(key)).toBe(text);
    },
  );
});
