import {
  createDrugContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {createTranscriptHandler} from '@modules/voice/observables/createTranscriptHandler';
import {createTestCodeStore, getTimeMs} from '../factories/createTestCodeStore';
import {startVoiceCode} from './startVoiceCode';

/** Speaks each text 3 s after the one before. */
const speakTexts = (...texts) =>
  startVoiceCode(...texts.map((text, index) => [10 + 3 * index, text]));

const getDoses = code =>
  code.getLiveEvents('drug').map(({label, dose}) => `${label} ${dose}`);
const getEnergies = code =>
  code.getLiveEvents('shock').map(({energyJ}) => energyJ);
const getNotes = code => code.getLiveEvents('note').map(({label}) => label);

describe('one utterance', () => {
  test('an event keeps the raw transcript and the end time', () => {
    const [event] = startVoiceCode([20, 'happy given']).getLiveEvents('drug');
    expect(event).toMatchObject({
      label: 'Epinephrine',
      source: 'voice',
      rawTranscript: 'happy given',
      occurredAt: {epochMs: getTimeMs(20)},
    });
  });

  test.each([
    'patient looks pale',
    'scratch that',
    'hold the epi',
    'we lost the pulse',
    'charging to 200',
    "it's in",
  ])('"%s" is a note when it has nothing to act on', text => {
    const code = startVoiceCode();
    expect(code.speakText(10, text).hasClinicalEffect).toBe(false);
    expect(getNotes(code)).toEqual([text]);
  });

  test('a drug outside the catalog is noted beside the event', () => {
    const text = 'epi is in and 10 of ephedrine given';
    const code = speakTexts(text);
    expect(getDoses(code)).toEqual(['Epinephrine 1']);
    expect(getNotes(code)).toEqual([text]);
  });

  test('a transcript over the length limit is kept whole', () => {
    const text = 'epi given '.repeat(600).trim();
    expect(getNotes(speakTexts(text))).toEqual([text]);
  });

  test('blank text logs nothing', () => {
    expect(startVoiceCode().speakText(10, ' ')).toBeNull();
  });

  test('nothing is logged without an active code', () => {
    const handleTranscript = createTranscriptHandler(createTestCodeStore());
    expect(handleTranscript('epi given', getTimeMs(0))).toBeNull();
  });
});

describe('doses across utterances', () => {
  test.each([
    [['give amiodarone', '150 milligrams'], ['Amiodarone 150']],
    [['give 150 milligrams of', 'amiodarone'], ['Amiodarone 150']],
    [
      ['epi is in', 'one fifty of', 'amio'],
      ['Epinephrine 1', 'Amiodarone 150'],
    ],
    [['give amio 150', 'no three hundred'], ['Amiodarone 300']],
    [['give amio 150', 'No, 300. I said 300.'], ['Amiodarone 300']],
    [['give amio 300', 'one fifty, not three hundred'], ['Amiodarone 150']],
    [['give amio 300', 'sorry I meant 150'], ['Amiodarone 150']],
    [['give amio 300', 'no no it should be 150'], ['Amiodarone 150']],
    [['give amio 300', 'make that 150 second dose'], ['Amiodarone 150']],
    [['give lidocaine 150', 'no one hundred'], ['Lidocaine 100']],
    [['amio 150 is in', 'sorry 300 of amio'], ['Amiodarone 300']],
    [['amio 150 is in', 'correction that was 300'], ['Amiodarone 300']],
    [['give amio 150', 'scratch that, 300'], ['Amiodarone 300']],
    [
      ['amio 150', 'epi is in', 'no 300'],
      ['Amiodarone 300', 'Epinephrine 1'],
    ],
    [['epi is in', 'correction, amio is in'], ['Amiodarone 300']],
    [
      ['give 1 mg of epi', '1 milligram', 'give Versed'],
      ['Epinephrine 1', 'Midazolam null'],
    ],
    [['give Versed', 'give ephedrine', '5 milligrams'], ['Midazolam null']],
    [['5 milligrams of', 'ephedrine', 'give Versed'], ['Midazolam null']],
    [['give lido 100', 'draw up amio 300', 'no 150'], ['Lidocaine 100']],
    [['give amio 150', 'is that the amio dose', 'no 300'], ['Amiodarone 300']],
    [['give epi', 'thirty'], ['Epinephrine 1']],
    [['give bicarb', '28 29 30'], ['Sodium bicarbonate 50']],
    [['give bicarb', 'thirty'], ['Sodium bicarbonate 50']],
    [['two', 'give Versed'], ['Midazolam null']],
    [['give amio', 'charge to', 'two hundred'], ['Amiodarone 300']],
    [['give amio 300', 'charging to 150', 'no 200'], ['Amiodarone 300']],
    [['give amio', 'what is the pressure', '120'], ['Amiodarone 300']],
    [['start an epi drip', '5 micrograms'], ['Epinephrine null']],
    [['give two amps of bicarb'], ['Sodium bicarbonate null']],
  ])('%j charts %j', (texts, expected) => {
    expect(getDoses(speakTexts(...texts))).toEqual(expected);
  });

  test('a dose does not wait more than 10 s for its drug', () => {
    const code = startVoiceCode([10, '150 milligrams'], [21, 'give amio']);
    expect(getDoses(code)).toEqual(['Amiodarone 300']);
  });

  test('a correction after 10 s is a note', () => {
    const code = startVoiceCode([10, 'give amio 150'], [21, 'no 300']);
    expect(getDoses(code)).toEqual(['Amiodarone 150']);
    expect(getNotes(code)).toEqual(['no 300']);
  });

  test.each(["it's in", 'given', 'one milligram is in'])(
    '"%s" completes the last order',
    text => {
      expect(
        speakTexts('give 1 mg epi', text).getLiveEvents('drug'),
      ).toMatchObject([{dose: 1, reviewReasons: []}]);
    },
  );

  test('"it\'s in" does not complete an order after talk of something else', () => {
    const code = speakTexts(
      'give 1 mg epi',
      'how is that tube going',
      "it's in",
    );
    expect(code.getLiveEvents('drug')).toMatchObject([
      {reviewReasons: ['unconfirmedOrder']},
    ]);
  });
});

describe('infusions', () => {
  test.each([
    'norepi drip at 5 mics',
    'start levophed at 10 mics',
    'start epi at 2 mics',
    'start an amio drip at one milligram',
    'insulin drip 100 units',
    'vasopressin running at 0.04 units',
  ])('"%s" logs no dose, flagged', text => {
    expect(speakTexts(text).getLiveEvents('drug')).toMatchObject([
      {
        isInfusion: true,
        dose: null,
        reviewReasons: expect.arrayContaining(['missingDose']),
      },
    ]);
  });

  test('a pushed dose of an infused drug is a bolus', () => {
    expect(
      speakTexts('push 10 mics of norepi').getLiveEvents('drug'),
    ).toMatchObject([{isInfusion: false, dose: 10}]);
  });
});

describe('speech with taps and watch events', () => {
  const epinephrine = createDrugContent('epinephrine');

  test('an order, its read-back, a watch press and a tap are one dose', () => {
    const code = speakTexts('give one of epi', 'epi going in');
    code.advanceTo(20);
    code.store.recordEvent({content: epinephrine, source: 'watch'});
    code.longPressDrug(22, 'epinephrine');
    code.speakText(25, "epi's in");
    expect(code.getLiveEvents('drug')).toMatchObject([
      {dose: 1, reviewReasons: [], occurredAt: {epochMs: getTimeMs(20)}},
    ]);
  });

  test('a late answer about a tapped dose is a note', () => {
    const code = startVoiceCode();
    code.longPressDrug(10, 'epinephrine');
    code.speakText(120, 'did the epi go in');
    code.speakText(123, "yes epi's in");
    expect(getDoses(code)).toEqual(['Epinephrine 1']);
    expect(getNotes(code)).toContain("yes epi's in");
  });

  test('"hold the epi" leaves an order that a tap confirmed', () => {
    const code = speakTexts('give epi');
    code.longPressDrug(15, 'epinephrine');
    code.speakText(18, 'hold the epi');
    expect(getDoses(code)).toEqual(['Epinephrine 1']);
  });

  test('a spoken energy replaces the assumed energy of a watch shock', () => {
    const code = speakTexts('charging to 300');
    code.store.recordEvent({content: createShockContent(), source: 'watch'});
    code.speakText(15, 'shock delivered');
    expect(code.getLiveEvents('shock')).toMatchObject([
      {energyJ: 300, reviewReasons: []},
    ]);
  });
});

describe('shock energy', () => {
  test.each([
    [['charging to 200', 'shock delivered'], [200]],
    [['charge to 150', 'no two hundred', 'clear, shocking'], [200]],
    [['charging to 200', 'shocked at 300'], [300]],
    [['charge to 200', 'charging', 'clear', 'shocking', 'delivered'], [200]],
    [['shock delivered', '200 joules'], [200]],
    [['shock delivered', 'two hundred'], [200]],
    [['shocked at 200', 'sorry 300 joules'], [300]],
    [['shock delivered', 'next time we charge to 300'], [null]],
    [['shock at 200', "wait don't shock"], []],
    [['shocking at 200', "don't shock"], [200]],
    [['charging to 200', 'dump the charge', 'shock delivered'], [null]],
  ])('%j charts %j', (texts, expected) => {
    expect(getEnergies(speakTexts(...texts))).toEqual(expected);
  });

  test('a late count of the last shock is not another shock', () => {
    const code = startVoiceCode(
      [10, 'shocked at 200'],
      [60, 'that was the first shock'],
    );
    expect(getEnergies(code)).toEqual([200]);
  });

  test('a charge applies to one shock', () => {
    const code = startVoiceCode(
      [10, 'charging to 200'],
      [15, 'shock delivered'],
      [80, 'shock delivered'],
    );
    expect(getEnergies(code)).toEqual([200, null]);
  });

  test('a charge does not carry into the next code', () => {
    const code = speakTexts('charging to 200');
    code.store.endCode('death');
    const nextStore = code.codeStore.startCode();
    code.speakText(20, 'shock delivered');
    expect(nextStore.log$.value.events.at(-1)).toMatchObject({energyJ: null});
  });
});

describe('withdrawal', () => {
  test.each([
    [['give epi', 'hold the epi'], []],
    [['give epi', "don't give the epi"], []],
    [['give epi', 'actually cancel that'], []],
    [['give epi', 'we have a pulse, hold off on the epi'], []],
    [['give epi', 'did you hold the epi'], ['Epinephrine 1']],
    [['give epi', 'hold the next epi'], ['Epinephrine 1']],
    [['give epi', 'hold the amio'], ['Epinephrine 1']],
    [['give epi', 'stop the epi drip'], ['Epinephrine 1']],
    [['epi going in', 'hold the epi'], ['Epinephrine 1']],
    [['pushing epi hold the epi'], ['Epinephrine 1']],
    [['give epi', "I didn't give the epi"], []],
    [['give epi', "I didn't give the epi yet"], ['Epinephrine 1']],
    [['give amio 150', 'hold the amio', "it's already in"], ['Amiodarone 150']],
    [['give amio 150', 'hold the amio', "epi's already in"], []],
    [['epi is in', 'hold the epi'], ['Epinephrine 1']],
    [['epi is in', 'scratch that'], []],
    [['epi is in', 'scratch that epi'], []],
    [['epi is in', 'scratch that amio'], ['Epinephrine 1']],
    [['epi is in', "don't scratch that"], ['Epinephrine 1']],
    [
      ['epi is in', 'scratch that it was amio that went in'],
      ['Amiodarone 300'],
    ],
    [['epi is in', 'mag given, scratch that'], ['Epinephrine 1']],
  ])('%j charts %j', (texts, expected) => {
    expect(getDoses(speakTexts(...texts))).toEqual(expected);
  });

  test('"scratch that" never removes a tap', () => {
    const code = startVoiceCode();
    code.tapEvent(10, createDrugContent('epinephrine', {dose: 1}));
    code.speakText(12, 'scratch that');
    expect(getDoses(code)).toEqual(['Epinephrine 1']);
  });
});

describe('state', () => {
  test('"lost the pulse" during ROSC is a re-arrest', () => {
    const code = speakTexts('we have a pulse', 'we lost the pulse');
    expect(code.getLiveEvents().at(-1)).toMatchObject({isRearrest: true});
  });

  test('a spoken PEA ends a pulse check', () => {
    const code = speakTexts('pulse check');
    expect(code.getState().isPulseCheckPending).toBe(true);
    code.speakText(20, "no pulse it's PEA");
    expect(code.getState().compressions.status).toBe('running');
  });

  test('a procedure timer starts and stops by name, and logs no procedure', () => {
    const code = speakTexts(
      'start a timer for the chest tube',
      'stop the chest tube timer',
    );
    expect(code.getLog().procedureTimers).toMatchObject([
      {label: 'Chest tube', pausedAt: {epochMs: getTimeMs(13)}},
    ]);
    expect(
      code.getLiveEvents('procedure').map(({catalogId}) => catalogId),
    ).toEqual([null, null]);
  });

  test('the built-in timers start no procedure timer', () => {
    const code = speakTexts('start the epi timer', 'start a two minute timer');
    expect(code.getLog().procedureTimers).toEqual([]);
    expect(getNotes(code)).toHaveLength(2);
  });
});
