import fc from 'fast-check';
import {
  createCompressionsContent,
  createDrugContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {describeResult} from '@modules/debrief/helpers/describeMeasures';
import {applyCodeAction, codeActionArbitrary} from '../factories/codeActions';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {
  createVfCode,
  endCodeAt,
  EPINEPHRINE,
  findPea,
  getDebrief,
  shockVf,
} from './scriptedCodes';
import {undoLatestEntry} from '../factories/logCommands';

const getResult = (code, name) =>
  describeResult(getDebrief(code).measures[name]);
const getResults = code =>
  Object.values(getDebrief(code).measures).map(describeResult);

describe('values calculated independently', () => {
  test('a VF code', () => {
    const code = createVfCode();
    // Arrest 0-600 s. Pauses 9 + 16 + 8 + 6 = 39 s, so 561 / 600 = 93.5%.
    expect(getDebrief(code).metrics.compressionFraction.value).toBe(561 / 600);
    expect(getResults(code)).toEqual([
      '1:31 (Within 2 min)',
      '4:36 (After shock 2. No target in VF or VT)',
      '93% (80% or more)',
      '0:16 (10 s or more)',
      '4:00 (All 3 to 5 min apart)',
    ]);
    expect(getDebrief(code).totals).toEqual([
      {label: 'Defibrillation', given: '3 shocks', unconfirmed: null},
      {label: 'Epinephrine', given: '2 doses, 2 mg total', unconfirmed: null},
      {label: 'Amiodarone', given: '1 dose, 300 mg', unconfirmed: null},
      {label: 'Normal saline', given: '1 bolus, 1,000 mL', unconfirmed: null},
    ]);
  });

  test('a PEA code with a re-arrest', () => {
    const code = startTestCode();
    findPea(code, 30, 38);
    code.tapEvent(100, EPINEPHRINE);
    findPea(code, 158, 165);
    code.tapEvent(310, EPINEPHRINE);
    code.tapEvent(395, createPulseCheckContent());
    code.tapEvent(400, createRoscContent());
    code.tapEvent(1000, createCompressionsContent('start'));
    code.tapEvent(1020, EPINEPHRINE);
    findPea(code, 1120, 1129);
    code.tapEvent(1350, EPINEPHRINE);
    code.tapEvent(1400, createCompressionsContent('pause'));
    endCodeAt(code, 1500, 'death');
    // Arrest 0-400 s and 1000-1400 s. Pauses 8 + 7 + 5 + 9 = 29 s, so 771 / 800 = 96.4%.
    // Intervals 310 - 100 and 1350 - 1020; none spans ROSC.
    expect(getDebrief(code).metrics.compressionFraction.value).toBe(771 / 800);
    expect(getResults(code)).toEqual([
      'None (No target for initial PEA or asystole)',
      '1:40 (Within 5 min)',
      '96% (80% or more)',
      '0:09 (Under 10 s)',
      '3:30, 5:30 (Not all 3 to 5 min apart)',
    ]);
  });

  test('a code with edits and voided events', () => {
    const code = startTestCode();
    const {store} = code;
    store.voidEvent(shockVf(code, 40, 100).id);
    const voidedDose = code.tapEvent(110, EPINEPHRINE).event;
    store.voidEvent(voidedDose.id);
    const shock = shockVf(code, 220, 250);
    store.editEvent(shock.id, {occurredAtMs: getTimeMs(245)});
    const dose = code.tapEvent(300, EPINEPHRINE).event;
    store.editEvent(dose.id, {content: {...EPINEPHRINE, dose: 0.5}});
    endCodeAt(code, 400, 'transferred');
    store.backChartEvent(EPINEPHRINE, getTimeMs(130));
    // Pauses 60 + 30 = 90 s of 400 s, so 77.5%. Doses at 130 s and 300 s.
    expect(getResults(code)).toEqual([
      '4:05 (Over 2 min)',
      '2:10 (No target for initial VF or VT)',
      '77% (Under 80%)',
      '1:00 (10 s or more)',
      '2:50 (Not all 3 to 5 min apart)',
    ]);
    expect(getDebrief(code).totals.map(total => total.given)).toEqual([
      '1 shock',
      '2 doses, 1.5 mg total',
    ]);
  });

  test('an empty code', () => {
    const code = startTestCode();
    undoLatestEntry(code.store);
    endCodeAt(code, 60, 'transferred');
    expect(getResults(code)).toEqual([
      'None (Initial rhythm not logged)',
      'None (Initial rhythm not logged)',
      'No compressions logged',
      'No compressions logged',
      'Needs two doses in one arrest',
    ]);
    expect(getDebrief(code).totals).toEqual([]);
  });
});

describe('rounding', () => {
  test.each([
    [120, '2:00 (Within 2 min)'],
    [120.4, '2:01 (Over 2 min)'],
  ])('a first shock at %d s reads %s', (shockSeconds, expected) => {
    const code = startTestCode();
    shockVf(code, 112, shockSeconds);
    expect(getResult(code, 'firstShockMs')).toBe(expected);
  });

  test.each([
    [200, '80% (80% or more)'],
    [201, '79% (Under 80%)'],
    [430, '57% (Under 80%)'],
  ])('a pause of %d s in 1,000 s reads %s', (pauseSeconds, expected) => {
    const code = startTestCode();
    findPea(code, 100, 100 + pauseSeconds);
    code.advanceTo(1000);
    expect(getResult(code, 'compressionFraction')).toBe(expected);
  });

  test.each([
    [179.6, '2:59 (Not all 3 to 5 min apart)'],
    [300.4, '5:01 (Not all 3 to 5 min apart)'],
  ])('an interval of %d s reads %s', (intervalSeconds, expected) => {
    const code = startTestCode();
    code.tapEvent(10, EPINEPHRINE);
    code.tapEvent(10 + intervalSeconds, EPINEPHRINE);
    expect(getResult(code, 'epinephrineIntervalsMs')).toBe(expected);
  });
});

describe('a measure is not met', () => {
  test('on an unconfirmed order, until it is confirmed', () => {
    const code = startTestCode();
    findPea(code, 30, 38);
    const {event} = code.speakEvent(60, EPINEPHRINE, 'order');
    expect(getResult(code, 'firstEpinephrineMs')).toBe(
      'An order is not confirmed',
    );
    code.store.confirmEvent(event.id);
    expect(getResult(code, 'firstEpinephrineMs')).toBe('1:00 (Within 5 min)');
  });

  test('if an unconfirmed order lies between two doses', () => {
    const code = startTestCode();
    code.tapEvent(10, EPINEPHRINE);
    code.speakEvent(120, EPINEPHRINE, 'order');
    code.tapEvent(290, EPINEPHRINE);
    expect(getResult(code, 'epinephrineIntervalsMs')).toBe(
      '4:40 (An order is not confirmed)',
    );
  });

  test('if the first rhythm was logged after the first shock', () => {
    const code = startTestCode();
    code.tapEvent(30, createShockContent(200));
    code.tapEvent(150, createRhythmContent('vf'));
    expect(getResult(code, 'firstShockMs')).toBe(
      '0:30 (Initial rhythm not logged)',
    );
  });

  test('by a cardioversion', () => {
    const code = startTestCode();
    code.tapEvent(10, createRhythmContent('vt'));
    code.tapEvent(30, createShockContent(100, {isSynchronized: true}));
    code.advanceTo(200);
    expect(getResult(code, 'firstShockMs')).toBe('None (Over 2 min)');
  });

  test('by an infusion', () => {
    const code = startTestCode();
    findPea(code, 30, 38);
    code.tapEvent(60, createDrugContent('epinephrine', {isInfusion: true}));
    expect(getResult(code, 'firstEpinephrineMs')).toBe('Not logged');
  });

  test('by a dose that follows an early ROSC', () => {
    const code = startTestCode();
    findPea(code, 30, 38);
    code.tapEvent(100, createRoscContent());
    code.tapEvent(150, EPINEPHRINE);
    expect(getResult(code, 'firstEpinephrineMs')).toBe(
      '2:30 (No target: ROSC came first)',
    );
  });

  test('by a shock timed before the start', () => {
    const code = startTestCode();
    const content = createShockContent(200);
    code.store.recordEvent({
      content,
      source: 'watch',
      occurredAtMs: getTimeMs(-60),
    });
    expect(getResult(code, 'firstShockMs')).toBe('Time is outside the code');
  });

  test('if no pause was logged', () => {
    const code = endCodeAt(startTestCode(), 900, 'death');
    expect(getResult(code, 'compressionFraction')).toBe('No pauses logged');
  });

  test('if the outcome is ROSC and its time was not logged', () => {
    const code = startTestCode();
    findPea(code, 30, 38);
    endCodeAt(code, 900, 'rosc');
    expect(getResult(code, 'compressionFraction')).toBe(
      'Time of ROSC not logged',
    );
  });

  test('after the clock moved back', () => {
    const code = startTestCode();
    findPea(code, 300, 308);
    code.clock.setTime(getTimeMs(50));
    code.store.recordEvent({content: EPINEPHRINE, source: 'tap'});
    expect(new Set(getResults(code))).toEqual(
      new Set(['Phone clock was changed']),
    );
  });
});

describe('compression periods', () => {
  test('a pause in an active code lasts until now', () => {
    const code = startTestCode();
    code.tapEvent(120, createPulseCheckContent());
    code.advanceTo(150);
    expect(getResult(code, 'longestPauseMs')).toBe('0:30 (10 s or more)');
  });

  test('a delay before the first compression lowers the fraction and is not a pause', () => {
    const code = startTestCode();
    undoLatestEntry(code.store);
    code.tapEvent(45, createCompressionsContent('start'));
    findPea(code, 100, 105);
    code.advanceTo(200);
    expect(getResults(code).slice(2, 4)).toEqual([
      '75% (Under 80%)',
      '0:05 (Under 10 s)',
    ]);
  });

  test('a final pause before a death counts until the last treatment in it', () => {
    const code = startTestCode();
    code.tapEvent(120, createPulseCheckContent());
    code.tapEvent(200, EPINEPHRINE);
    endCodeAt(code, 500, 'death');
    expect(getResult(code, 'longestPauseMs')).toBe('1:20 (10 s or more)');
  });

  test('compressions end at the time of death', () => {
    const code = startTestCode();
    findPea(code, 100, 150);
    endCodeAt(code, 1000, 'death');
    const timeOfDeath = {epochMs: getTimeMs(200), utcOffsetMin: -300};
    code.store.updateDetails({timeOfDeath});
    expect(getResult(code, 'compressionFraction')).toBe('75% (Under 80%)');
  });

  test('the periods of any code are consecutive and cover it', () => {
    fc.assert(
      fc.property(fc.array(codeActionArbitrary, {maxLength: 30}), actions => {
        const code = startTestCode();
        actions.forEach(action => applyCodeAction(code, action));
        const {periods, durationMs} = getDebrief(code).timeline;
        expect([0, ...periods.map(period => period.endMs)]).toEqual([
          ...periods.map(period => period.startMs),
          durationMs,
        ]);
      }),
      {numRuns: 50},
    );
  });
});

describe('totals', () => {
  test('an unconfirmed dose is not added to the doses given', () => {
    const code = startTestCode();
    code.tapEvent(10, EPINEPHRINE);
    code.speakEvent(200, EPINEPHRINE, 'order');
    expect(getDebrief(code).totals).toEqual([
      {
        label: 'Epinephrine',
        given: '1 dose, 1 mg',
        unconfirmed: '1 dose, 1 mg',
      },
    ]);
  });

  test('a sum states the doses that it lacks', () => {
    const code = startTestCode();
    code.tapEvent(10, EPINEPHRINE);
    code.tapEvent(200, createDrugContent('epinephrine'));
    expect(getDebrief(code).totals[0].given).toBe(
      '2 doses, 1 mg + 1 with no amount',
    );
  });
});
