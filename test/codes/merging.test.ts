import {
  createAccessContent,
  createAirwayContent,
  createCompressionsContent,
  createDiagnosticContent,
  createDrugContent,
  createFluidContent,
  createNoteContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';

const EPINEPHRINE = createDrugContent('epinephrine');
const createAmiodarone = dose => createDrugContent('amiodarone', {dose});

let code;
beforeEach(() => {
  code = startTestCode();
});

const countEvents = type => code.getLiveEvents(type).length;

describe('one dose is charted once', () => {
  test('an order, its read-back and its completion are one event', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.speakEvent(13, EPINEPHRINE, 'readBack');
    const {event, status} = code.speakEvent(35, EPINEPHRINE);
    expect(status).toBe('merged');
    expect(event.mentions).toHaveLength(3);
    expect(code.getDescriptions('drug')).toEqual(['Epinephrine 1 mg']);
  });

  test('voice, tap and watch merge with each other', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.tapEvent(20, createDrugContent('epinephrine', {dose: 1}));
    code.store.recordEvent({content: EPINEPHRINE, source: 'watch'});
    expect(countEvents('drug')).toBe(1);
  });

  test.each([
    [90, 1],
    [91, 2],
  ])('two completions %i s apart chart %i', (seconds, expectedCount) => {
    code.speakEvent(0, EPINEPHRINE);
    code.speakEvent(seconds, EPINEPHRINE);
    expect(countEvents('drug')).toBe(expectedCount);
  });

  test.each([
    [30, 1],
    [31, 2],
  ])('two shocks %i s apart chart %i', (seconds, expectedCount) => {
    code.speakEvent(0, createShockContent(200));
    code.speakEvent(seconds, createShockContent());
    expect(countEvents('shock')).toBe(expectedCount);
  });

  test.each([
    [150, 1],
    [151, 2],
  ])('a completion %i s after its order charts %i', (seconds, count) => {
    code.speakEvent(0, EPINEPHRINE, 'order');
    code.speakEvent(seconds, EPINEPHRINE);
    expect(countEvents('drug')).toBe(count);
  });

  test("the next cycle's shock does not complete an earlier shock", () => {
    code.speakEvent(10, createShockContent(200), 'order');
    code.speakEvent(135, createPulseCheckContent());
    code.speakEvent(145, createShockContent(200));
    expect(countEvents('shock')).toBe(2);
  });

  test('"give epi" every three minutes charts each dose', () => {
    [0, 180, 360].forEach(time => code.speakEvent(time, EPINEPHRINE, 'order'));
    expect(countEvents('drug')).toBe(3);
  });

  test('a mention merges into the nearest event', () => {
    code.speakEvent(0, EPINEPHRINE);
    const order = code.speakEvent(40, EPINEPHRINE, 'order');
    expect(code.speakEvent(50, EPINEPHRINE).event.id).toBe(order.event.id);
  });

  test('different drugs do not merge', () => {
    code.speakEvent(0, EPINEPHRINE);
    code.speakEvent(1, createAmiodarone(300));
    expect(countEvents('drug')).toBe(2);
  });

  test('a voided event takes no mention', () => {
    code.store.voidEvent(code.speakEvent(0, EPINEPHRINE).event.id);
    expect(code.speakEvent(5, EPINEPHRINE).status).toBe('created');
  });

  test('an infusion never merges with a bolus', () => {
    code.speakEvent(0, EPINEPHRINE);
    code.speakEvent(5, createDrugContent('epinephrine', {isInfusion: true}));
    expect(countEvents('drug')).toBe(2);
  });

  test('back-charting never merges', () => {
    code.speakEvent(10, EPINEPHRINE);
    code.store.backChartEvent(EPINEPHRINE, getTimeMs(10));
    expect(countEvents('drug')).toBe(2);
  });
});

describe('calcium', () => {
  const CHLORIDE = createDrugContent('calciumChloride');
  const GLUCONATE = createDrugContent('calciumGluconate');
  const BARE_WORD = {isSaltUnspecified: true};

  test('the bare word merges into gluconate without the default of chloride', () => {
    code.speakEvent(0, GLUCONATE, 'order');
    code.speakEvent(20, CHLORIDE, 'completion', BARE_WORD);
    expect(code.getDescriptions('drug')).toEqual(['Calcium gluconate']);
  });

  test('a named salt replaces the bare word', () => {
    code.speakEvent(0, CHLORIDE, 'order', BARE_WORD);
    code.speakEvent(20, createDrugContent('calciumGluconate', {dose: 3}));
    expect(code.getDescriptions('drug')).toEqual(['Calcium gluconate 3 g']);
  });

  test('two named salts do not merge', () => {
    code.speakEvent(0, CHLORIDE);
    code.speakEvent(20, GLUCONATE);
    expect(countEvents('drug')).toBe(2);
  });

  test('1000 mg and 1 g are the same dose', () => {
    code.speakEvent(0, {...CHLORIDE, dose: 1, unit: 'g'});
    const {event} = code.speakEvent(5, {...CHLORIDE, dose: 1000, unit: 'mg'});
    expect(event).toMatchObject({dose: 1, unit: 'g', reviewReasons: []});
  });
});

describe('the time and dose of a merged event', () => {
  test('the first completion sets the time', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.speakEvent(30, EPINEPHRINE);
    const {event} = code.speakEvent(40, EPINEPHRINE);
    expect(event.occurredAt.epochMs).toBe(getTimeMs(30));
  });

  test('a spoken dose replaces a default', () => {
    code.longPressDrug(10, 'amiodarone');
    const {event} = code.speakEvent(15, createAmiodarone(150), 'readBack');
    expect(event).toMatchObject({dose: 150, isDefaultDose: false});
  });

  test("a completion's dose replaces an order's", () => {
    code.speakEvent(10, createAmiodarone(300), 'order');
    expect(code.speakEvent(20, createAmiodarone(150)).event.dose).toBe(150);
  });

  test("a read-back's dose does not replace an order's", () => {
    code.speakEvent(10, createAmiodarone(300), 'order');
    const {event} = code.speakEvent(12, createAmiodarone(150), 'readBack');
    expect(event.dose).toBe(300);
  });

  test('a default does not replace a spoken dose', () => {
    code.speakEvent(10, createAmiodarone(150), 'order');
    expect(code.longPressDrug(20, 'amiodarone').event.dose).toBe(150);
  });

  test('a later mention supplies the route', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.speakEvent(20, createDrugContent('epinephrine', {route: 'IO'}));
    expect(code.getDescriptions('drug')).toEqual(['Epinephrine 1 mg IO']);
  });

  test('a mention does not override an edit', () => {
    const {event} = code.speakEvent(10, createAmiodarone(300), 'order');
    code.store.editEvent(event.id, {
      content: createAmiodarone(150),
      occurredAtMs: getTimeMs(5),
    });
    expect(code.speakEvent(20, createAmiodarone(300)).event).toMatchObject({
      dose: 150,
      occurredAt: {epochMs: getTimeMs(5)},
      reviewReasons: ['conflictingDoses'],
    });
  });
});

describe('after a completion', () => {
  test.each([
    ['an order with "another"', 5, 'order', {isRepeat: true}, 'created'],
    ['an order', 29, 'order', {}, 'merged'],
    ['an order', 30, 'order', {}, 'created'],
    ['a read-back', 60, 'readBack', {}, 'merged'],
    ['a higher ordinal', 29, 'completion', {ordinal: 2}, 'merged'],
    ['a higher ordinal', 30, 'completion', {ordinal: 2}, 'created'],
    ['the current ordinal', 60, 'completion', {ordinal: 1}, 'merged'],
  ])('%s at %i s (%s, %j) is %s', (_, seconds, kind, cues, expectedStatus) => {
    code.speakEvent(0, EPINEPHRINE);
    const {status} = code.speakEvent(seconds, EPINEPHRINE, kind, cues);
    expect(status).toBe(expectedStatus);
  });

  test('a dose that differs from a spoken one is a new event', () => {
    code.speakEvent(0, createAmiodarone(300));
    expect(code.speakEvent(10, createAmiodarone(150)).status).toBe('created');
  });

  test("a spoken dose that differs from the sheet's merges and is flagged", () => {
    code.tapEvent(0, createAmiodarone(300));
    expect(code.speakEvent(10, createAmiodarone(150)).event).toMatchObject({
      dose: 300,
      reviewReasons: ['conflictingDoses'],
    });
  });

  test('a second confirmation in the sheet is a new dose', () => {
    code.tapEvent(0, createAmiodarone(150));
    expect(code.tapEvent(10, createAmiodarone(150)).status).toBe('created');
  });

  test('a second long press merges', () => {
    code.longPressDrug(0, 'epinephrine');
    expect(code.longPressDrug(10, 'epinephrine').status).toBe('merged');
  });

  test('"another" before a completion merges', () => {
    code.speakEvent(0, EPINEPHRINE, 'order', {isRepeat: true});
    code.speakEvent(3, EPINEPHRINE, 'order', {isRepeat: true});
    expect(countEvents('drug')).toBe(1);
  });
});

describe('taps', () => {
  test.each([
    createAmiodarone(300),
    createShockContent(200),
    createNoteContent('Family in the room'),
    createRoscContent(),
  ])('a double tap logs a $type once', content => {
    code.tapEvent(10, content);
    const {event, status} = code.tapEvent(10.4, content);
    expect(status).toBe('duplicate');
    expect(event.mentions).toHaveLength(1);
  });

  test('a double tap on a second dose logs it once', () => {
    [10, 20, 20.3].forEach(time => code.tapEvent(time, createAmiodarone(150)));
    expect(countEvents('drug')).toBe(2);
  });

  test('pause, resume and pause in quick succession are three events', () => {
    ['pause', 'start', 'pause'].forEach(action =>
      code.tapEvent(10, createCompressionsContent(action)),
    );
    expect(code.getState().compressions.status).toBe('paused');
    expect(countEvents('compressions')).toBe(4);
  });

  test('an event takes the time of the first tap', () => {
    code.advanceTo(25);
    const {event} = code.store.recordEvent({
      content: createAmiodarone(300),
      source: 'tap',
      occurredAtMs: getTimeMs(10),
    });
    expect(event.occurredAt.epochMs).toBe(getTimeMs(10));
  });
});

describe('a repeat of the current state', () => {
  test.each([
    createRoscContent(),
    createRhythmContent('vf'),
    createCompressionsContent('pause'),
    createAirwayContent('intubation'),
    createAccessContent('io', 'right tibia'),
    createFluidContent('normalSaline', 500),
  ])('merges for $type', content => {
    code.speakEvent(10, content);
    expect(code.speakEvent(20, content).status).toBe('merged');
  });

  test('"start compressions" does not reset a running cycle', () => {
    code.speakEvent(110, createCompressionsContent('start'), 'order');
    expect(code.getState().compressions.sinceMs).toBe(getTimeMs(0));
  });

  test('"start compressions" in an overdue cycle begins the next', () => {
    code.speakEvent(135, createCompressionsContent('start'), 'order');
    expect(code.getState().compressions.cycleNumber).toBe(2);
  });

  test('ROSC merges for as long as it lasts', () => {
    code.speakEvent(10, createRoscContent());
    expect(code.speakEvent(600, createRoscContent()).status).toBe('merged');
  });

  test('ROSC after a shock during ROSC is a new event', () => {
    code.speakEvent(10, createRoscContent());
    code.speakEvent(200, createShockContent(200));
    expect(code.speakEvent(230, createRoscContent()).status).toBe('created');
  });

  test('the same rhythm at a new pulse check is a new event', () => {
    code.speakEvent(10, createRhythmContent('pea'));
    code.speakEvent(60, createPulseCheckContent());
    code.speakEvent(65, createRhythmContent('pea'));
    expect(countEvents('rhythm')).toBe(2);
  });

  test('a line at another site is a new event', () => {
    code.speakEvent(10, createAccessContent('iv', 'left arm'));
    code.speakEvent(20, createAccessContent('iv', 'right arm'));
    expect(countEvents('access')).toBe(2);
  });

  test('a result completes its order, and the next result is a new event', () => {
    code.speakEvent(10, createDiagnosticContent('glucose'), 'order');
    code.speakEvent(50, createDiagnosticContent('glucose', 40));
    code.speakEvent(90, createDiagnosticContent('glucose', 120));
    expect(code.getDescriptions('diagnostic')).toEqual([
      'Glucose 40 mg/dL',
      'Glucose 120 mg/dL',
    ]);
  });
});

describe('"Separate dose"', () => {
  test('splits a mention out with its own time and the next default', () => {
    code.speakEvent(10, createAmiodarone());
    const {event, mentionId} = code.speakEvent(70, createAmiodarone());
    const separateEvent = code.store.separateMention(event.id, mentionId);
    expect(separateEvent.occurredAt.epochMs).toBe(getTimeMs(70));
    expect(code.getDescriptions('drug')).toEqual([
      'Amiodarone 300 mg',
      'Amiodarone 150 mg',
    ]);
  });

  test('returns the first event to what its own mentions say', () => {
    code.speakEvent(10, createAmiodarone(300), 'order');
    const {event, mentionId} = code.speakEvent(70, createAmiodarone(150));
    code.store.separateMention(event.id, mentionId);
    expect(code.getLiveEvents('drug')[0]).toMatchObject({
      dose: 300,
      occurredAt: {epochMs: getTimeMs(10)},
      reviewReasons: ['unconfirmedOrder'],
    });
  });

  test("does not apply to an event's first mention", () => {
    const {event} = code.speakEvent(10, EPINEPHRINE);
    expect(code.store.separateMention(event.id, event.id)).toBeNull();
  });
});
