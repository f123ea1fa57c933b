import fc from 'fast-check';
import {createSpeechHarness} from './support/createSpeechHarness';
import {ANDROID_14, IOS_17, IOS_18} from './support/platforms';

async function startHarness(platform) {
  const harness = createSpeechHarness(platform);
  await harness.startSession();
  return harness;
}

const PHRASES = [
  'epi',
  'no',
  'shock',
  'epi given',
  'no epi given',
  'give epi',
  'give epi now',
  'give amio',
  'shock delivered',
  'amiodarone 300 is in',
  'do we have a pulse',
  'we have a pulse',
];

describe.each([
  ['iOS 17, appending', IOS_17, {isCumulative: true, hasFinals: false}],
  ['iOS 17, resetting', IOS_17, {isCumulative: false, hasFinals: false}],
  ['iOS 18, resetting', IOS_18, {isCumulative: false, hasFinals: true}],
  ['iOS 18, appending', IOS_18, {isCumulative: true, hasFinals: true}],
  ['iOS 18, no finals', IOS_18, {isCumulative: false, hasFinals: false}],
  ['Android', ANDROID_14, {isCumulative: false, hasFinals: true}],
])('%s', (_name, platform, {isCumulative, hasFinals}) => {
  test('emits each utterance exactly once', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.tuple(
            fc.constantFrom(...PHRASES),
            fc.integer({min: 2000, max: 200000}),
          ),
          {minLength: 1},
        ),
        async utterances => {
          const harness = await startHarness(platform);
          let hypothesis = '';
          for (const [phrase, pauseMs] of utterances) {
            const prefix = isCumulative ? hypothesis : '';
            harness.emitWords(phrase, prefix);
            hypothesis = `${prefix} ${phrase}`;
            // iOS repeats the hypothesis with metadata, which iOS 18 marks final.
            harness.clock.advance(1500);
            (hasFinals ? harness.emitFinal : harness.emitPartial)(hypothesis);
            harness.clock.advance(pauseMs);
          }
          if (platform.os === 'ios') {
            harness.emitFinal(hypothesis);
          }
          harness.emitNative('end');

          expect(harness.getFinalTexts()).toEqual(
            utterances.map(([phrase]) => phrase),
          );
        },
      ),
    ));
});

test.each([IOS_17, IOS_18, ANDROID_14])(
  'times an utterance by its last partial result on %j',
  async platform => {
    const harness = await startHarness(platform);
    harness.emitWords('epi given');
    harness.clock.advance(1500);
    harness.emitFinal('epi given');

    expect(harness.events.at(-1)).toEqual({
      type: 'final',
      text: 'epi given',
      endedAtMs: 600,
    });
  },
);

test('prefers the text of the final result', async () => {
  const harness = await startHarness(ANDROID_14);
  harness.emitWords('one fifty of am I oh');
  harness.emitFinal('150 of amio');

  expect(harness.getFinalTexts()).toEqual(['150 of amio']);
});

test('emits consecutive Android finals that had no partial results', async () => {
  const harness = await startHarness(ANDROID_14);
  harness.emitFinal('epi given');
  harness.emitFinal('epi given');

  expect(harness.getFinalTexts()).toEqual(['epi given', 'epi given']);
});

test('ignores a late, reformatted final result of an emitted utterance', async () => {
  const harness = await startHarness(ANDROID_14);
  harness.emitWords('one fifty of amio');
  harness.clock.advance(5000);
  harness.emitFinal('150 of Amio.');

  expect(harness.getFinalTexts()).toEqual(['one fifty of amio']);
});

test('concludes the partial text on nomatch', async () => {
  const harness = await startHarness(ANDROID_14);
  harness.emitWords('shock delivered');
  harness.emitNative('nomatch');

  expect(harness.getFinalTexts()).toEqual(['shock delivered']);
});

test('does not split an utterance that is revised while it is spoken', async () => {
  const harness = await startHarness(IOS_17);
  harness.emitWords('one fifty');
  harness.emitPartial('150');
  harness.emitWords('of amio', '150');
  harness.clock.advance(2000);

  expect(harness.getFinalTexts()).toEqual(['150 of amio']);
});

test.each([
  ['give am I oh now', 'give amio now'],
  ['give amiodarone', 'give amino drone'],
  ['happy given', 'Epi given'],
  ['amiodarone one fifty is in', 'amiodarone 150 is in'],
])(
  'does not repeat "%s" when it is revised to "%s"',
  async (spoken, revised) => {
    const harness = await startHarness(IOS_17);
    harness.emitWords(spoken);
    harness.clock.advance(60000);
    harness.emitWords('shock delivered', revised);
    harness.clock.advance(2000);

    expect(harness.getFinalTexts()).toEqual([spoken, 'shock delivered']);
  },
);

test('keeps a word that may be either a revision or new speech', async () => {
  const harness = await startHarness(IOS_17);
  harness.emitWords('give amio');
  harness.clock.advance(60000);
  harness.emitPartial('give ami no epi given');
  harness.clock.advance(2000);

  expect(harness.getFinalTexts()).toEqual(['give amio', 'no epi given']);
});

test('keeps a pending utterance when iOS 18 resets without a final result', async () => {
  const harness = await startHarness(IOS_18);
  harness.emitWords('epi given');
  harness.clock.advance(1800);
  harness.emitWords('shock delivered');
  harness.emitFinal('shock delivered');

  expect(harness.getFinalTexts()).toEqual(['epi given', 'shock delivered']);
});

test('shows only the current utterance in partial results', async () => {
  const harness = await startHarness(IOS_17);
  harness.emitWords('epi given');
  harness.clock.advance(5000);
  harness.emitWords('pulse check', 'epi given');

  expect(harness.events.at(-1)).toEqual({type: 'partial', text: 'pulse check'});
});

test('ends the session at a pause once the hypothesis is long', async () => {
  const harness = await startHarness(IOS_17);
  harness.emitPartial('word '.repeat(301));
  harness.clock.advance(2000);

  expect(harness.events.slice(-2).map(event => event.type)).toEqual([
    'final',
    'end',
  ]);
  expect(harness.library.abort).toHaveBeenCalledTimes(1);
});

describe('word times on iOS 18', () => {
  async function startAfterUtterance(text) {
    const harness = await startHarness(IOS_18);
    harness.emitWords(text);
    harness.emitTimedFinal(text, 100, 1200);
    harness.clock.advance(180000);
    return harness;
  }

  test.each([
    ['epi is in', 'epi is in'],
    ['epi', 'epi given'],
    ['amiodarone 300 is in', 'amiodarone 150 is in'],
  ])(
    'after "%s", keeps "%s" that arrives in one partial result',
    async (earlierText, laterText) => {
      const harness = await startAfterUtterance(earlierText);
      harness.emitPartial(laterText);
      harness.emitTimedFinal(laterText, 181000, 182000);

      expect(harness.getFinalTexts()).toEqual([earlierText, laterText]);
    },
  );

  test('ignores a repeated final result of the same audio', async () => {
    const harness = await startAfterUtterance('epi is in');
    harness.emitTimedFinal('epi is in', 100, 1200);

    expect(harness.getFinalTexts()).toEqual(['epi is in']);
  });

  test('ignores the late final result of an utterance that timed out', async () => {
    const harness = await startAfterUtterance('epi is in');
    harness.emitWords('shock delivered');
    harness.clock.advance(4000);
    harness.emitTimedFinal('shock delivered', 181000, 182000);

    expect(harness.getFinalTexts()).toEqual(['epi is in', 'shock delivered']);
  });
});
