import {doubleMetaphone} from 'double-metaphone';
import {distance} from 'fastest-levenshtein';
import drugs from '@assets/voice/drugs.json';
import otherDrugs from '@assets/voice/otherDrugs.json';
import {DRUGS} from '@modules/catalog/helpers/drugs';
import {createLazyValue} from '../lexicon/assetHelpers';
import {expandPattern} from '../lexicon/phraseTrie';

type Candidate = {
  /** Undefined for a drug outside the catalog. */
  drugId: string | undefined;
  name: string;
  letters: string;
  sound: string;
};

/** A shorter name is too close to everyday words; corrections.json lists its mishearings. */
const MIN_LETTER_COUNT = 6;
const MAX_LETTER_COUNT = 22;
const MIN_SOUND_LENGTH = 4;
const MAX_SOUND_LENGTH_DIFFERENCE = 2;
const SOUND_EDIT_COST = 2;
const MIN_COST_MARGIN = 2;
/** Another drug that is spelled this closely is a possible reading, however it sounds. */
const MAX_TYPO_COUNT = 2;
/**
 * The share of letters that may differ. One unknown word may be a real drug
 * that no list has, so it gets less room than a name split into several words.
 */
const MAX_DIFFERENCES = {
  splitHomophone: 0.6,
  splitNearHomophone: 0.45,
  homophone: 0.4,
  misspelling: 0.17,
};

/** A lower `cost` is a closer match. */
type SimilarDrug = {name: string; cost: number};

function createCandidates(drugId: string | undefined, patterns: string[]) {
  return patterns
    .flatMap(expandPattern)
    .filter(name => /^[a-z ]+$/i.test(name))
    .map(name => ({name, letters: name.toLowerCase().replace(/ /g, '')}))
    .filter(({letters}) => letters.length >= MIN_LETTER_COUNT)
    .map(
      ({name, letters}): Candidate => ({
        drugId,
        name: name.toLowerCase(),
        letters,
        sound: doubleMetaphone(letters)[0],
      }),
    );
}

const getCandidates = createLazyValue(() => [
  ...DRUGS.flatMap(({id, label}) => createCandidates(id, [label])),
  ...drugs.flatMap(({id, nouns}) => createCandidates(id, nouns)),
  ...createCandidates(undefined, otherDrugs),
]);

function compareCandidate(
  candidate: Candidate,
  letters: string,
  sound: string,
) {
  const editCount = distance(letters, candidate.letters);
  const soundEditCount = distance(sound, candidate.sound);
  const cost = editCount + SOUND_EDIT_COST * soundEditCount;
  return {candidate, editCount, soundEditCount, cost};
}

function getMaxDifference(soundEditCount: number, wordCount: number): number {
  if (soundEditCount === 0) {
    return wordCount > 1
      ? MAX_DIFFERENCES.splitHomophone
      : MAX_DIFFERENCES.homophone;
  }
  return soundEditCount === 1 && wordCount > 1
    ? MAX_DIFFERENCES.splitNearHomophone
    : MAX_DIFFERENCES.misspelling;
}

/**
 * Returns the name of the one catalog drug that `phrase` sounds like or is
 * spelled like. Returns undefined if any other drug, in the catalog or not,
 * is about as close.
 */
export function findSimilarDrug(phrase: string): SimilarDrug | undefined {
  const words = phrase.toLowerCase().match(/[a-z]+/g) ?? [];
  const letters = words.join('');
  if (letters.length < MIN_LETTER_COUNT || letters.length > MAX_LETTER_COUNT) {
    return undefined;
  }
  const [sound] = doubleMetaphone(letters);
  const [best] = getCandidates()
    .filter(
      candidate =>
        candidate.sound[0] === sound[0] &&
        Math.abs(candidate.sound.length - sound.length) <=
          MAX_SOUND_LENGTH_DIFFERENCE,
    )
    .map(candidate => compareCandidate(candidate, letters, sound))
    .sort((first, second) => first.cost - second.cost);
  if (best?.candidate.drugId === undefined) {
    return undefined;
  }
  const {candidate, editCount, soundEditCount, cost} = best;
  // Many everyday words share a sound of three consonants.
  const maxDifference =
    candidate.sound.length < MIN_SOUND_LENGTH
      ? MAX_DIFFERENCES.misspelling
      : getMaxDifference(soundEditCount, words.length);
  if (editCount > maxDifference * candidate.letters.length) {
    return undefined;
  }
  const isAmbiguous = getCandidates()
    .filter(other => other.drugId !== candidate.drugId)
    .map(other => compareCandidate(other, letters, sound))
    .some(
      other =>
        other.cost < cost + MIN_COST_MARGIN ||
        other.editCount <= Math.min(editCount, MAX_TYPO_COUNT),
    );
  return isAmbiguous ? undefined : {name: candidate.name, cost};
}
