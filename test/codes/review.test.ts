import {calculateTotals} from '@modules/codes/helpers/calculateTotals';
import {
  createDrugContent,
  createFluidContent,
  createNoteContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {getNextEnergyJ} from '@modules/codes/helpers/defaultAmounts';
import {getEntriesToReview} from '@modules/codes/helpers/eventPredicates';
import {getLastEpinephrineMs} from '@modules/codes/helpers/timers';
import {startTestCode} from '../factories/startTestCode';

const EPINEPHRINE = createDrugContent('epinephrine');

let code;
beforeEach(() => {
  code = startTestCode();
});

describe('default doses', () => {
  test.each([
    ['epinephrine', 'Epinephrine 1 mg'],
    ['calciumChloride', 'Calcium chloride 1 g'],
    ['sodiumBicarbonate', 'Sodium bicarbonate 50 mEq'],
    ['lidocaine', 'Lidocaine 100 mg'],
    ['magnesiumSulfate', 'Magnesium sulfate 2 g'],
    ['atropine', 'Atropine 1 mg'],
    ['naloxone', 'Naloxone'],
  ])('a long press on %s logs "%s"', (drugId, expectedDescription) => {
    code.longPressDrug(10, drugId);
    expect(code.getDescriptions('drug')).toEqual([expectedDescription]);
  });

  test('amiodarone is 300 mg, then 150 mg', () => {
    [10, 200, 400].forEach(time => code.longPressDrug(time, 'amiodarone'));
    expect(code.getLiveEvents('drug').map(event => event.dose)).toEqual([
      300, 150, 150,
    ]);
  });

  test('a voided dose does not advance the default', () => {
    code.store.voidEvent(code.longPressDrug(10, 'amiodarone').event.id);
    expect(code.longPressDrug(20, 'amiodarone').event.dose).toBe(300);
  });

  test('a changed setting applies to later doses only', () => {
    code.longPressDrug(10, 'lidocaine');
    code.settingsStore.updateSettings({defaultDoses: {lidocaine: [75]}});
    code.longPressDrug(200, 'lidocaine');
    expect(code.getLiveEvents('drug').map(event => event.dose)).toEqual([
      100, 75,
    ]);
  });

  test('a dose left blank in a sheet stays blank', () => {
    expect(code.tapEvent(10, EPINEPHRINE).event.dose).toBeNull();
  });

  test('the energy is 200 J first, then the last defibrillation energy', () => {
    expect(getNextEnergyJ(code.getState())).toBe(200);
    code.tapEvent(10, createShockContent(300));
    code.tapEvent(100, createShockContent(50, {isSynchronized: true}));
    expect(getNextEnergyJ(code.getState())).toBe(300);
  });
});

describe('a default never invents a dose', () => {
  const MISSING_DOSE = {dose: null, reviewReasons: ['missingDose']};

  test('for an infusion, which does not reset the timer', () => {
    const {event} = code.speakEvent(10, {...EPINEPHRINE, isInfusion: true});
    expect(event).toMatchObject(MISSING_DOSE);
    expect(getLastEpinephrineMs(code.getState())).toBeNull();
  });

  test('for spoken epinephrine during ROSC', () => {
    code.tapEvent(10, createRoscContent());
    expect(code.speakEvent(60, EPINEPHRINE).event).toMatchObject(MISSING_DOSE);
  });

  test('for "two amps", even after an order that had the default', () => {
    const bicarbonate = createDrugContent('sodiumBicarbonate');
    code.speakEvent(10, bicarbonate, 'order');
    const {event} = code.speakEvent(30, bicarbonate, 'completion', {
      hasUnconvertedAmount: true,
    });
    expect(event).toMatchObject(MISSING_DOSE);
  });

  test('for a spoken shock', () => {
    code.tapEvent(10, createShockContent(200));
    expect(code.speakEvent(140, createShockContent()).event.energyJ).toBeNull();
  });
});

describe('review flags', () => {
  test.each(['order', 'readBack'])('an %s alone is unconfirmed', kind => {
    const {event} = code.speakEvent(10, EPINEPHRINE, kind);
    expect(event.reviewReasons).toEqual(['unconfirmedOrder']);
  });

  test('a completion clears the flag', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    expect(code.speakEvent(20, EPINEPHRINE).event.reviewReasons).toEqual([]);
  });

  test('a named rhythm is not an order', () => {
    const {event} = code.speakEvent(10, createRhythmContent('vf'), 'readBack');
    expect(event.reviewReasons).toEqual([]);
  });

  test('conflicting doses are flagged', () => {
    code.speakEvent(10, {...EPINEPHRINE, dose: 1, unit: 'mg'}, 'order');
    const {event} = code.speakEvent(20, {
      ...EPINEPHRINE,
      dose: 0.5,
      unit: 'mg',
    });
    expect(event.reviewReasons).toEqual(['conflictingDoses']);
  });

  test.each([
    [10, 'mg', ['implausibleDose']],
    [1, 'g', ['implausibleDose']],
    [1, 'mEq', ['implausibleDose']],
    [100, 'mcg', []],
    [10, 'mL', []],
  ])('epinephrine %d %s has the reasons %j', (dose, unit, expectedReasons) => {
    const {event} = code.speakEvent(10, {...EPINEPHRINE, dose, unit});
    expect(event.reviewReasons).toEqual(expectedReasons);
  });

  test('a confirmation outlasts a later read-back', () => {
    const {event} = code.speakEvent(10, EPINEPHRINE, 'order');
    code.store.confirmEvent(event.id);
    code.speakEvent(20, EPINEPHRINE, 'readBack');
    expect(code.getState().reviewCount).toBe(0);
  });

  test('the entries to review are the flagged events and unreviewed voice notes', () => {
    const order = code.speakEvent(10, EPINEPHRINE, 'order');
    const note = code.speakEvent(20, createNoteContent('looks pale'));
    const keptNote = code.speakEvent(30, createNoteContent('on dialysis'));
    code.store.keepNote(keptNote.event.id);
    code.tapEvent(40, createNoteContent('Typed'));
    expect(getEntriesToReview(code.getLog().events)).toEqual([
      order.event,
      note.event,
    ]);
    expect(code.getState().reviewCount).toBe(2);
  });
});

describe('totals', () => {
  const getTotals = () => calculateTotals(code.getLog().events);

  test('list unconfirmed doses separately', () => {
    code.speakEvent(10, EPINEPHRINE);
    code.speakEvent(200, EPINEPHRINE);
    code.speakEvent(400, EPINEPHRINE, 'order');
    expect(getTotals()).toMatchObject([
      {
        label: 'Epinephrine',
        given: {doseCount: 2, amounts: [{value: 2, unit: 'mg'}]},
        unconfirmed: {doseCount: 1, amounts: [{value: 1, unit: 'mg'}]},
      },
    ]);
  });

  test('convert units of mass, and keep volumes and unknown amounts apart', () => {
    code.tapEvent(10, {...EPINEPHRINE, dose: 100, unit: 'mcg'});
    code.tapEvent(20, {...EPINEPHRINE, dose: 0.2, unit: 'mg'});
    code.tapEvent(30, {...EPINEPHRINE, dose: 10, unit: 'mL'});
    code.tapEvent(40, EPINEPHRINE);
    expect(getTotals()[0].given).toEqual({
      doseCount: 4,
      amounts: [
        {value: 0.3, unit: 'mg'},
        {value: 10, unit: 'mL'},
      ],
      unknownAmountCount: 1,
    });
  });

  test('include fluids, and exclude infusions and voided events', () => {
    code.tapEvent(10, createFluidContent('normalSaline', 500));
    code.tapEvent(20, {...EPINEPHRINE, isInfusion: true});
    code.store.voidEvent(code.longPressDrug(30, 'atropine').event.id);
    expect(getTotals()).toMatchObject([
      {type: 'fluid', given: {amounts: [{value: 500, unit: 'mL'}]}},
    ]);
  });
});
