import anatomy from '@assets/voice/anatomy.json';
import concepts from '@assets/voice/concepts.json';
import drugs from '@assets/voice/drugs.json';
import otherDrugs from '@assets/voice/otherDrugs.json';
import quantities from '@assets/voice/quantities.json';
import verbs from '@assets/voice/verbs.json';
import {DRUGS} from '@modules/catalog/helpers/drugs';
import {createLazyValue, getEntries} from './assetHelpers';
import {addPattern, type PhraseTrie} from './phraseTrie';
import {addTags, createTags, MOODS, PATTERNS_BY_TAG, type Tag} from './tags';
import type {Concept, ConceptType, Meaning, Mood} from './types';

type Lexicon = PhraseTrie<Meaning>;
type PatternsByMood = Partial<Record<Mood, string[]>>;
type ConceptEntry = Omit<Concept, 'type' | 'mood'> &
  PatternsByMood & {nouns?: string[]};

/** A phrase that is listed in several places keeps all of its meanings. */
function addMeaning(
  lexicon: Lexicon,
  patterns: readonly string[] = [],
  meaning: Omit<Meaning, 'tags'>,
  ...tags: Tag[]
) {
  const initial = {...meaning, tags: createTags(...tags)};
  const merge = (current?: Meaning) =>
    current
      ? {...current, ...meaning, tags: addTags(current.tags, tags)}
      : initial;
  patterns.forEach(pattern => addPattern(lexicon, pattern, merge));
}

function addConcept(lexicon: Lexicon, type: ConceptType, entry: ConceptEntry) {
  const {id, standsAlone, isGeneric, isInfusion, isInfusible} = entry;
  const concept = {type, id, standsAlone, isGeneric, isInfusion, isInfusible};
  addMeaning(lexicon, entry.nouns, {concept});
  for (const mood of MOODS) {
    addMeaning(lexicon, entry[mood], {concept: {...concept, mood}});
  }
}

function addConcepts(lexicon: Lexicon) {
  for (const {id, label} of DRUGS) {
    const entry = drugs.find(drug => drug.id === id);
    addConcept(lexicon, 'drug', {...entry, id, nouns: [label]});
  }
  drugs.forEach(entry => addConcept(lexicon, 'drug', entry));
  addConcept(lexicon, 'otherDrug', {id: 'otherDrug', nouns: otherDrugs});
  for (const [type, entries] of getEntries(concepts)) {
    entries.forEach(entry => addConcept(lexicon, type, entry));
  }
}

function addGrammar(lexicon: Lexicon) {
  for (const [tag, patterns] of getEntries(PATTERNS_BY_TAG)) {
    addMeaning(lexicon, patterns, {}, tag);
  }
  for (const [family, forms] of getEntries(verbs)) {
    const patternsByMood: PatternsByMood = forms;
    for (const mood of MOODS) {
      addMeaning(lexicon, patternsByMood[mood], {}, family, mood);
    }
  }
}

function addQuantities(lexicon: Lexicon) {
  for (const [pattern, number] of getEntries(quantities.numbers)) {
    addMeaning(lexicon, [pattern], {number});
  }
  for (const [pattern, ordinal] of getEntries(quantities.ordinals)) {
    addMeaning(lexicon, [pattern], {ordinal});
  }
  for (const [unit, patterns] of getEntries(quantities.units)) {
    addMeaning(lexicon, patterns, {unit});
  }
  addMeaning(lexicon, quantities.ratios, {}, 'inertNumber');
}

function addAnatomy(lexicon: Lexicon) {
  for (const [route, patterns] of getEntries(anatomy.routes)) {
    addMeaning(lexicon, patterns, {route});
  }
  for (const [side, patterns] of getEntries(anatomy.sides)) {
    addMeaning(lexicon, patterns, {side});
  }
  for (const [site, patterns] of getEntries(anatomy.sites)) {
    addMeaning(lexicon, patterns, {site});
  }
}

/** Every phrase of the voice assets, with its meanings. */
export const getLexicon = createLazyValue(() => {
  const lexicon: Lexicon = {};
  addConcepts(lexicon);
  addGrammar(lexicon);
  addQuantities(lexicon);
  addAnatomy(lexicon);
  return lexicon;
});
