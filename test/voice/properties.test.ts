import fc from 'fast-check';
import cues from '@assets/voice/cues.json';
import blockers from '@assets/voice/blockers.json';
import concepts from '@assets/voice/concepts.json';
import drugs from '@assets/voice/drugs.json';
import grammar from '@assets/voice/grammar.json';
import otherDrugs from '@assets/voice/otherDrugs.json';
import verbs from '@assets/voice/verbs.json';
import {DRUGS} from '@modules/catalog/helpers/drugs';
import {eventContentSchema} from '@modules/codes/eventContent';
import {expandPattern} from '@modules/voice/helpers/lexicon/phraseTrie';
import {parseTranscript} from '@modules/voice/helpers/parseTranscript';
import {startVoiceCode} from './startVoiceCode';

/** Real drugs that no asset lists. */
const UNLISTED_DRUGS = `acebutolol adalimumab aldactone alendronate allopurinol
  amikacin amoxicillin ampicillin anastrozole apixaban aripiprazole atorvastatin
  azathioprine betamethasone bivalirudin budesonide bumetanide buprenorphine
  carbamazepine carvedilol cefazolin ceftriaxone chloroprocaine clevidipine
  clonidine clopidogrel codeine dalteparin dantrolene dexmedetomidine
  dicyclomine dofetilide donepezil doxapram droperidol edrophonium enalapril
  eplerenone epoprostenol erythromycin esomeprazole estradiol ethambutol
  felodipine fentora fluconazole fondaparinux fosphenytoin gabapentin gentamicin
  glipizide hydroxyzine hyoscine ibuprofen ibutilide isosorbide ketoconazole
  ketoprofen ketotifen lamotrigine levocarnitine lidoderm lisinopril losartan
  melatonin meperidine metformin methadone metoclopramide metronidazole
  mexiletine nadolol nifedipine nimodipine norethindrone nortriptyline
  octreotide olanzapine omeprazole oxycodone oxytocin pantoprazole paracetamol
  pentobarbital phenobarbital physostigmine pralidoxime prednisone promethazine
  propylthiouracil quetiapine quinidine ranitidine risperidone rivaroxaban
  scopolamine sertraline streptokinase sucralfate temazepam terbutaline
  tetracaine thiopental ticagrelor tramadol trazodone urokinase valproate
  vasotec warfarin`.split(/\s+/);

const collectPhrases = asset =>
  typeof asset === 'object'
    ? Object.values(asset).flatMap(collectPhrases)
    : expandPattern(String(asset));

const getRecords = text =>
  parseTranscript(text).commands.filter(({kind}) => kind === 'record');

const drugNames = fc.constantFrom(
  ...DRUGS.map(({id, label}) => ({id, name: label})),
  ...drugs.flatMap(({id, nouns}) =>
    collectPhrases(nouns).map(name => ({id, name})),
  ),
);
const dosedDrugs = fc
  .tuple(fc.constantFrom('', 'the ', '1 mg of ', 'another '), drugNames)
  .map(([prefix, {name}]) => prefix + name);

const wordSequences = fc
  .array(
    fc.oneof(
      ...[cues, blockers, concepts, drugs, grammar, verbs].map(asset =>
        fc.constantFrom(...collectPhrases(asset)),
      ),
      fc.constantFrom(
        '0',
        '.5',
        '300',
        'one',
        'hundred',
        'mg',
        'L',
        'J',
        '1:50',
        'happy',
        'no',
      ),
    ),
    {maxLength: 12},
  )
  .map(words => words.join(' '));
const texts = fc.oneof(wordSequences, fc.string({unit: 'binary'}), fc.string());

test('any text gives valid content and ordered highlights', () => {
  fc.assert(
    fc.property(texts, fc.boolean(), (input, isTyped) => {
      const {text, highlights, commands} = parseTranscript(input, {isTyped});
      const offsets = [
        0,
        ...highlights.flatMap(({start, end}) => [start, end]),
        text.length,
      ];
      expect(offsets).toEqual(
        [...offsets].sort((first, second) => first - second),
      );
      commands
        .filter(({kind}) => kind === 'record')
        .forEach(({content}) =>
          expect(eventContentSchema.parse(content)).toEqual(content),
        );
    }),
    {numRuns: 2000},
  );
});

test('every utterance either changes the chart or is kept as a note', () => {
  fc.assert(
    fc.property(
      fc.array(
        wordSequences.filter(text => text.trim() !== ''),
        {maxLength: 8},
      ),
      script => {
        const code = startVoiceCode();
        script.forEach((text, index) => {
          const {hasClinicalEffect} = code.speakText(index + 1, text);
          const isNoted =
            code.getLiveEvents('note').at(-1)?.rawTranscript === text;
          expect(hasClinicalEffect || isNoted).toBe(true);
        });
      },
    ),
  );
});

test.each([
  "don't give %s",
  '%s has not been given',
  'we never pushed %s',
  'nobody gave %s',
  'hold %s',
  'did you give %s',
  'is %s in',
  'should we push %s',
  '%s given?',
  'draw up %s',
  'if he is still down give %s',
  'EMS gave %s',
  '%s was given five minutes ago',
])('"%s" logs nothing for any drug', template => {
  fc.assert(
    fc.property(
      dosedDrugs,
      fc.constantFrom('', 'okay ', 'Sam, '),
      (drug, prefix) => {
        expect(getRecords(prefix + template.replace('%s', drug))).toEqual([]);
      },
    ),
  );
});

test('every name of a drug logs that drug', () => {
  fc.assert(
    fc.property(drugNames, ({id, name}) => {
      expect(getRecords(`${name} given`)).toMatchObject([
        {content: {catalogId: id}},
      ]);
    }),
    {numRuns: 500},
  );
});

test('a drug outside the catalog is never corrected to one inside it', () => {
  const corrected = [...collectPhrases(otherDrugs), ...UNLISTED_DRUGS]
    .map(name => `give 10 mg of ${name}`)
    .filter(
      text =>
        parseTranscript(text).text !== text || getRecords(text).length > 0,
    );
  expect(corrected).toEqual([]);
});

test('a drug name with one wrong letter logs that drug or none', () => {
  const names = [
    ...DRUGS.map(({id, label}) => ({id, name: label})),
    ...collectPhrases(otherDrugs).map(name => ({id: null, name})),
  ].filter(({name}) => /^[a-z]{7,}$/i.test(name));
  fc.assert(
    fc.property(
      fc.constantFrom(...names),
      fc.nat(),
      fc.constantFrom('', ...'abcdefghijklmnopqrstuvwxyz'),
      ({id, name}, position, letter) => {
        const index = position % name.length;
        const misspelling =
          name.slice(0, index) + letter + name.slice(index + 1);
        const ids = getRecords(`${misspelling} 10 mg given`).map(
          ({content}) => content.catalogId,
        );
        expect(ids.filter(otherId => otherId !== id)).toEqual([]);
      },
    ),
    {numRuns: 3000},
  );
});
