import {
  createDiagnosticContent,
  createDrugContent,
  createNoteContent,
  createPulseCheckContent,
  createRhythmContent,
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

describe('"scratch that"', () => {
  const retractAt = seconds =>
    code.store.retractLastSpokenMention(getTimeMs(seconds));

  test('voids the last clinical voice event, past a note', () => {
    code.speakEvent(10, EPINEPHRINE);
    code.speakEvent(12, createAmiodarone(300));
    code.speakEvent(14, createNoteContent('wait'));
    retractAt(16);
    expect(code.getDescriptions('drug')).toEqual(['Epinephrine 1 mg']);
    expect(code.getLog().events).toHaveLength(4);
  });

  test('retracts only the last mention of a merged event', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.speakEvent(60, EPINEPHRINE);
    retractAt(62);
    expect(code.getLiveEvents('drug')).toMatchObject([
      {
        occurredAt: {epochMs: getTimeMs(10)},
        reviewReasons: ['unconfirmedOrder'],
      },
    ]);
  });

  test('reaches back 30 s', () => {
    code.speakEvent(10, EPINEPHRINE);
    expect(retractAt(41)).toBeNull();
    expect(retractAt(40)).not.toBeNull();
  });

  test('never removes a tap', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.longPressDrug(15, 'epinephrine');
    retractAt(16);
    expect(retractAt(17)).toBeNull();
    expect(code.getLiveEvents('drug')).toMatchObject([{source: 'tap'}]);
  });

  test('removes a rhythm together with the restart that it implied', () => {
    code.tapEvent(120, createPulseCheckContent());
    code.speakEvent(125, createRhythmContent('pea'));
    expect(retractAt(127).type).toBe('rhythm');
    expect(code.getState().isPulseCheckPending).toBe(true);
  });
});

describe('"hold the epi"', () => {
  const cancelAt = seconds =>
    code.store.cancelOrder('epinephrine', getTimeMs(seconds));

  test("voids that drug's uncompleted order", () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    code.speakEvent(12, createAmiodarone(300), 'order');
    cancelAt(14);
    expect(code.getDescriptions('drug')).toEqual(['Amiodarone 300 mg']);
  });

  test('leaves a completed dose', () => {
    code.speakEvent(10, EPINEPHRINE);
    expect(cancelAt(14)).toBeNull();
  });

  test("leaves the previous cycle's order", () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    expect(cancelAt(190)).toBeNull();
  });
});

describe('a dose without a drug', () => {
  function speakDose(seconds, value, options = {}) {
    code.advanceTo(seconds);
    return code.store.replaceLastSpokenDose({
      value,
      unit: null,
      isCorrection: true,
      spokenAtMs: getTimeMs(seconds),
      ...options,
    });
  }

  test('a correction replaces the last spoken dose', () => {
    code.speakEvent(10, createAmiodarone(150));
    expect(speakDose(20, 300).event).toMatchObject({
      dose: 300,
      occurredAt: {epochMs: getTimeMs(10)},
      reviewReasons: [],
    });
  });

  test('a corrected read-back no longer conflicts with its order', () => {
    code.speakEvent(10, createAmiodarone(300), 'order');
    code.speakEvent(13, createAmiodarone(150), 'readBack');
    speakDose(15, 300);
    const {event} = code.speakEvent(40, createAmiodarone(300));
    expect(event).toMatchObject({dose: 300, reviewReasons: []});
  });

  test('a corrected echo of a completed dose is not a second dose', () => {
    code.speakEvent(10, createAmiodarone(300));
    code.speakEvent(13, createAmiodarone(150), 'readBack');
    speakDose(15, 300);
    expect(code.getDescriptions('drug')).toEqual(['Amiodarone 300 mg']);
  });

  test('a correction replaces a dose that was repeated', () => {
    code.speakEvent(10, createAmiodarone(150));
    code.speakEvent(12, createAmiodarone(150), 'readBack');
    expect(speakDose(14, 300).event).toMatchObject({
      dose: 300,
      reviewReasons: [],
    });
  });

  test('a correction after 10 s does nothing', () => {
    code.speakEvent(10, createAmiodarone(150));
    expect(speakDose(21, 300)).toBeNull();
  });

  test('a correction does not change a tap', () => {
    code.tapEvent(10, createAmiodarone(150));
    expect(speakDose(12, 300)).toBeNull();
  });

  test("a correction changes a shock's energy", () => {
    code.speakEvent(10, createShockContent(200));
    expect(speakDose(12, 360).event.energyJ).toBe(360);
  });

  test('an energy does not become a dose', () => {
    code.speakEvent(10, createAmiodarone(300));
    expect(speakDose(12, 200, {unit: 'J'})).toBeNull();
  });

  test('a correction does not reach past a later reading', () => {
    code.speakEvent(10, createAmiodarone(300));
    code.speakEvent(12, createDiagnosticContent('glucose', 100));
    expect(speakDose(14, 200)).toBeNull();
  });

  test('a correction passes a drug that was named without a dose', () => {
    code.speakEvent(10, createAmiodarone(150), 'order');
    code.speakEvent(12, EPINEPHRINE);
    speakDose(14, 300);
    expect(code.getDescriptions('drug')).toEqual([
      'Amiodarone 300 mg',
      'Epinephrine 1 mg',
    ]);
  });

  test('counting aloud does not become a dose', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    expect(speakDose(12, 28, {isCorrection: false})).toBeNull();
  });

  test('a bare dose supplies the dose that was split from its drug', () => {
    code.speakEvent(10, createAmiodarone(), 'order');
    const {event} = speakDose(12, 150, {unit: 'mg', isCorrection: false});
    expect(event).toMatchObject({dose: 150, isDefaultDose: false});
  });

  test('a bare dose does not replace a spoken one', () => {
    code.speakEvent(10, createAmiodarone(300), 'order');
    code.speakEvent(11, createAmiodarone(), 'readBack');
    expect(speakDose(12, 20, {isCorrection: false})).toBeNull();
  });

  test('"scratch that" undoes a correction', () => {
    code.speakEvent(10, createAmiodarone(150));
    speakDose(12, 300);
    code.store.retractLastSpokenMention(getTimeMs(14));
    expect(code.getDescriptions('drug')).toEqual(['Amiodarone 150 mg']);
  });
});
