import {
  createAirwayContent,
  createDrugContent,
  createNoteContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {isMentionSaved, undoLatestEntry} from '../factories/logCommands';

const EPINEPHRINE = createDrugContent('epinephrine');
const createAmiodarone = dose => createDrugContent('amiodarone', {dose});

let code;
beforeEach(() => {
  code = startTestCode();
});

const getStoredText = () => [...code.storage.records.values()].join();

describe('"Entered in error"', () => {
  test('keeps the event, renumbers the others, and can be restored', () => {
    const {event} = code.tapEvent(10, createShockContent(150));
    code.tapEvent(140, createShockContent(200));
    code.store.voidEvent(event.id);
    expect(code.getLog().events).toHaveLength(3);
    expect(code.getDescriptions('shock')).toEqual(['Shock 1 · 200 J']);
    code.store.restoreEvent(event.id);
    expect(code.getDescriptions('shock')[1]).toBe('Shock 2 · 200 J');
  });

  test('undo takes the latest recorded entry, past voice notes', () => {
    code.longPressDrug(100, 'epinephrine');
    code.store.backChartEvent(createAmiodarone(300), getTimeMs(20));
    code.speakEvent(110, createNoteContent('looks pale'));
    expect(undoLatestEntry(code.store).label).toBe('Amiodarone');
  });

  test('undoing a merged tap leaves the spoken dose', () => {
    code.speakEvent(10, EPINEPHRINE);
    code.store.undoMention(code.longPressDrug(20, 'epinephrine').mentionId);
    expect(code.getLiveEvents('drug')).toHaveLength(1);
  });
});

describe('an edit', () => {
  test('sets editedAt and keeps the earlier values', () => {
    const {event} = code.tapEvent(10, createAmiodarone(300));
    code.advanceTo(50);
    const {value} = code.store.editEvent(event.id, {
      content: createAmiodarone(150),
      occurredAtMs: getTimeMs(20),
    });
    expect(value).toMatchObject({
      dose: 150,
      editedAt: {epochMs: getTimeMs(50)},
      revisions: [{content: {dose: 300}, occurredAt: {epochMs: getTimeMs(10)}}],
    });
  });

  test('of the time sorts the log again', () => {
    const {event} = code.tapEvent(10, createAmiodarone(300));
    code.longPressDrug(20, 'epinephrine');
    code.advanceTo(50);
    code.store.editEvent(event.id, {occurredAtMs: getTimeMs(30)});
    expect(code.getLog().events.at(-1).id).toBe(event.id);
  });

  test('to a time outside the code changes nothing', () => {
    const {event} = code.tapEvent(10, createAmiodarone(300));
    const result = code.store.editEvent(event.id, {
      content: createAmiodarone(150),
      occurredAtMs: getTimeMs(11),
    });
    expect(result).toHaveProperty('error');
    expect(code.getLog().events.at(-1)).toBe(event);
  });

  test('that changes nothing is not marked', () => {
    const {event} = code.tapEvent(10, createAmiodarone(300));
    const {value} = code.store.editEvent(event.id, {content: event});
    expect(value.editedAt).toBeNull();
  });

  test('confirms the event, but an implausible dose is flagged', () => {
    const {event} = code.speakEvent(10, createAmiodarone(3000), 'order');
    const editDose = dose =>
      code.store.editEvent(event.id, {content: createAmiodarone(dose)}).value;
    expect(editDose(30).reviewReasons).toEqual(['implausibleDose']);
    expect(editDose(300).reviewReasons).toEqual([]);
  });

  test('to another type keeps no field of the old one', () => {
    const {event} = code.tapEvent(10, createAmiodarone(300));
    const content = createAirwayContent('intubation');
    const {value} = code.store.editEvent(event.id, {content});
    expect(value).not.toHaveProperty('dose');
  });
});

describe('back-charting', () => {
  test.each([
    [-1, 'error'],
    [0, 'value'],
    [1800, 'value'],
    [1800.9, 'value'],
    [1801, 'error'],
    [2400, 'error'],
  ])('at %d s of a 30-minute code gives a result with %s', (seconds, key) => {
    code.advanceTo(1800);
    code.store.endCode('rosc');
    code.advanceTo(3600);
    const result = code.store.backChartEvent(EPINEPHRINE, getTimeMs(seconds));
    expect(result).toHaveProperty(key);
  });

  test('rejects the future of an active code', () => {
    code.advanceTo(60);
    expect(code.store.backChartEvent(EPINEPHRINE, getTimeMs(61))).toEqual({
      error: 'Pick a time from 10:00:00 to 10:01:00',
    });
  });

  test('equal times sort by insertion', () => {
    code.advanceTo(60);
    ['b', 'a', 'c'].forEach(text =>
      code.store.backChartEvent(createNoteContent(text), getTimeMs(30)),
    );
    expect(code.getDescriptions('note')).toEqual(['b', 'a', 'c']);
  });
});

describe('notes', () => {
  let note;
  beforeEach(() => {
    note = code.speakEvent(10, createNoteContent('patient looks pale')).event;
    code.advanceTo(60);
  });

  const convertNote = (text, ...contents) =>
    code.store.convertNote(
      note.id,
      text,
      contents.map(content => ({content, cues: {kind: 'readBack'}})),
    );

  test('a deleted note leaves storage, with its earlier text', () => {
    code.store.editEvent(note.id, {content: createNoteContent('looks gray')});
    code.longPressDrug(70, 'epinephrine');
    code.store.deleteNote(note.id);
    expect(getStoredText()).not.toContain('looks');
    expect(code.relaunch().codeStore.activeLog$.value.events).toHaveLength(2);
  });

  test('a clinical event cannot be deleted', () => {
    const {event} = code.longPressDrug(70, 'epinephrine');
    expect(() => code.store.deleteNote(event.id)).toThrow('drug event');
  });

  test("a conversion logs the event at the note's time, and the note is gone", () => {
    convertNote('epi', EPINEPHRINE);
    expect(code.getLog().events.slice(1)).toMatchObject([
      {
        type: 'drug',
        dose: 1,
        source: 'noteConversion',
        occurredAt: note.occurredAt,
        detail: 'epi',
        reviewReasons: [],
      },
    ]);
  });

  test('a conversion never merges', () => {
    code.speakEvent(60, EPINEPHRINE);
    convertNote('epi', EPINEPHRINE);
    expect(code.getLiveEvents('drug')).toHaveLength(2);
  });

  test('undo reverts a conversion into several events', () => {
    const events = convertNote('epi, amio', EPINEPHRINE, createAmiodarone());
    code.store.undoEvent(events[1].id);
    const {events: storedEvents} = code.relaunch().codeStore.activeLog$.value;
    expect(storedEvents.slice(1)).toMatchObject([
      {id: note.id, type: 'note', label: 'epi, amio'},
    ]);
  });

  test('undo keeps a mention that merged after the conversion', () => {
    const [event] = convertNote('epi', EPINEPHRINE);
    code.store.recordEvent({id: 'w1', content: EPINEPHRINE, source: 'watch'});
    code.store.undoEvent(event.id);
    expect(isMentionSaved(code, 'w1')).toBe(true);
  });
});
