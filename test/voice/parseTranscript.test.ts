import {
  MAX_TRANSCRIPT_LENGTH,
  parseTranscript,
} from '@modules/voice/helpers/parseTranscript';

const getRecord = (text, options?) =>
  parseTranscript(text, options).commands.find(({kind}) => kind === 'record');

describe('text', () => {
  test.each([
    ['happy given', 'epi given'],
    ["OK, Happy's in!", "OK, epi's in!"],
    ['shark delivered 200 jewels', 'shock delivered 200 joules'],
    ['amiodorone 300 mg', 'amiodarone 300 mg'],
    ['Is everyone happy', 'Is everyone happy'],
    ['give Amy the syringe', 'give Amy the syringe'],
  ])('"%s" is shown as "%s"', (input, expected) => {
    expect(parseTranscript(input).text).toBe(expected);
  });

  test('typed text is not corrected', () => {
    expect(parseTranscript('happy given', {isTyped: true})).toEqual({
      text: 'happy given',
      highlights: [],
      drugIds: [],
      questionedDrugIds: [],
      commands: [],
    });
  });

  test('highlights are ranges of the corrected text', () => {
    const {text, highlights} = parseTranscript(
      'Sam, give 1 mg of happy, V tack',
    );
    expect(highlights.map(({start, end}) => text.slice(start, end))).toEqual([
      '1 mg',
      'epi',
      'V-tach',
    ]);
  });

  test('a transcript over the length limit is a note', () => {
    const text = 'epi given'.padEnd(MAX_TRANSCRIPT_LENGTH);
    expect(parseTranscript(text).commands).toHaveLength(1);
    expect(parseTranscript(`${text} `).commands).toEqual([]);
  });
});

describe('content', () => {
  test.each([
    ['point five of atropine', {dose: 0.5, unit: 'mg'}],
    ['atropine 0,5 mg', {dose: 0.5}],
    ['point oh four of Narcan', {dose: 0.04}],
    ['1/2 mg of atropine', {dose: 0.5}],
    ['one and a half grams of mag', {dose: 1.5, unit: 'g'}],
    ['heparin five thousand units', {dose: 5000, unit: 'units'}],
    ['amio three zero zero', {dose: 300}],
    ['half a litre of saline', {dose: 500, unit: 'mL'}],
    ['to grams of mag', {dose: 2}],
    ['epi 1 mg through the IO', {route: 'IO', isInfusion: false}],
    ['epi drip started', {isInfusion: true, dose: null}],
    ['Levophed at 10 mics a minute', {isInfusion: true, dose: null}],
    ['IO in the right tibia', {catalogId: 'io', site: 'Right tibia'}],
    ['A-line is in', {catalogId: 'arterialLine'}],
    ['cardioverted at 100', {isSynchronized: true, energyJ: 100}],
    ['end tidal is eighteen', {catalogId: 'etco2', value: 18, unit: 'mmHg'}],
    ['glucose 5.6', {value: 5.6, unit: null}],
    ['BP 92/54', {type: 'observation', value: '92/54'}],
    ['temp is 98.6', {value: '98.6', unit: 'F'}],
    ['hold compressions, pulse check', {action: 'pause', isPulseCheck: true}],
    ['stop pacing', {catalogId: 'pacingStopped'}],
  ])('"%s" has %j', (text, expected) => {
    expect(getRecord(text)?.content).toMatchObject(expected);
  });

  test('a name alone is an event when typed, and a note when spoken', () => {
    expect(getRecord('IO', {isTyped: true})?.content.type).toBe('access');
    expect(getRecord('IO')).toBeUndefined();
  });
});

describe('cues', () => {
  test.each([
    ['give epi', {kind: 'order'}],
    ['get the epi in', {kind: 'order'}],
    ['1 mg epi', {kind: 'readBack'}],
    ['pushing epi', {kind: 'readBack', isInProgress: true}],
    ['epi going in', {kind: 'readBack', isInProgress: true}],
    ['epi on board', {kind: 'completion'}],
    ['give another epi', {kind: 'order', isRepeat: true}],
    ['third epi is in', {kind: 'completion', ordinal: 3}],
    ['shock number two', {kind: 'readBack', ordinal: 2}],
    ['calcium given', {kind: 'completion', isSaltUnspecified: true}],
    ['two amps of bicarb', {kind: 'readBack', hasUnconvertedAmount: true}],
    ['give grams of mag', {kind: 'order', hasUnconvertedAmount: true}],
    ['give lido 1 mg per kilo', {kind: 'order', hasUnconvertedAmount: true}],
  ])('"%s" has %j', (text, expected) => {
    expect(getRecord(text)?.cues).toEqual(expected);
  });
});
