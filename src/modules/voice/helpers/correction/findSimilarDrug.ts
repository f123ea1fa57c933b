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
export const MIN_LETTER_COUNT = 6;
const MAX_LETTER_COUNT = 22;
/** The share of letters that may differ, if the two sound the same and if they do not. */
const MAX_HOMOPHONE_DIFFERENCE = 0.45;
const MAX_SPELLING_DIFFERENCE = 0.2;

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

/** By the first phonetic consonant or vowel, which a match must share. */
const getCandidates = createLazyValue(() => {
  const candidatesByOnset = new Map<string, Candidate[]>();
  for (const candidate of [
    ...DRUGS.flatMap(({id, label}) => createCandidates(id, [label])),
    ...drugs.flatMap(({id, nouns}) => createCandidates(id, nouns)),
    ...createCandidates(undefined, otherDrugs),
  ]) {
    const onset = candidate.sound.charAt(0);
    candidatesByOnset.set(onset, [
      ...(candidatesByOnset.get(onset) ?? []),
      candidate,
    ]);
  }
  return candidatesByOnset;
});

/**
 * Returns the name of the one catalog drug that `letters` sounds like or is
 * spelled like. Returns undefined if any other drug, in the catalog or not,
 * is about as close.
 */
export function findSimilarDrug(letters: string): string | undefined {
  if (letters.length < MIN_LETTER_COUNT || letters.length > MAX_LETTER_COUNT) {
    return undefined;
  }
  const [sound] = doubleMetaphone(letters);
  const [best, ...others] = (getCandidates().get(sound.charAt(0)) ?? [])
    .filter(
      candidate => Math.abs(candidate.letters.length - letters.length) <= 3,
    )
    .map(candidate => ({
      candidate,
      editCount: distance(letters, candidate.letters),
    }))
    .sort((first, second) => first.editCount - second.editCount);
  if (best?.candidate.drugId === undefined) {
    return undefined;
  }
  const {candidate, editCount} = best;
  const isHomophone = candidate.sound === sound;
  const maxDifference = isHomophone
    ? MAX_HOMOPHONE_DIFFERENCE
    : MAX_SPELLING_DIFFERENCE;
  const hasRival = others.some(
    other =>
      other.candidate.drugId !== candidate.drugId &&
      other.editCount <=
        editCount + (isHomophone && other.candidate.sound !== sound ? 0 : 1),
  );
  return editCount <= maxDifference * candidate.letters.length && !hasRival
    ? candidate.name
    : undefined;
}
