import concepts from '@assets/voice/concepts.json';
import drugs from '@assets/voice/drugs.json';
import examples from '@assets/voice/examples.json';
import {findDrug} from '@modules/catalog/helpers/drugs';
import {INTERVENTIONS} from '@modules/catalog/helpers/interventions';
import {rhythmSchema} from '@modules/catalog/types';
import {getBiasPhrases} from '@modules/voice/helpers/getBiasPhrases';
import {startVoiceCode} from './startVoiceCode';

const getIds = entries => entries.map(({id}) => id);

test('every spoken drug is in the catalog', () => {
  expect(getIds(drugs).filter(id => !findDrug(id))).toEqual([]);
});

test.each([
  'airway',
  'access',
  'fluid',
  'diagnostic',
  'procedure',
  'observation',
])('every spoken %s is in the catalog', type => {
  expect(getIds(Object.values(INTERVENTIONS).flat())).toEqual(
    expect.arrayContaining(getIds(concepts[type])),
  );
});

test('every rhythm can be spoken', () => {
  expect(getIds(concepts.rhythm)).toEqual(rhythmSchema.options);
});

test('the bias phrases name the arrest drugs within the limit of 100', () => {
  const phrases = getBiasPhrases();
  expect(phrases.length).toBeLessThanOrEqual(100);
  expect(phrases).toEqual(
    expect.arrayContaining(['epi', 'epinephrine', 'amiodarone']),
  );
});

test.each(examples.flatMap(group => group.examples))(
  'the example "$phrase" logs "$result"',
  ({phrase, result}) => {
    const code = startVoiceCode([200, phrase]);
    expect(code.getDescriptions().slice(1)).toEqual([result]);
  },
);
