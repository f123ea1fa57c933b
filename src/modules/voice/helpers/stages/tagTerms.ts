import {getLexicon} from '../lexicon/getLexicon';
import {matchLongestPhrase} from '../lexicon/phraseTrie';
import type {Meaning, Term, Token} from '../lexicon/types';

const UNKNOWN: Meaning = {tags: {unknown: true}};
const NUMERAL_PATTERN = /^\.?\d/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
/** Recognizers write "one fifty" and "three sixty" as the times 1:50 and 3:60. */
const DOSE_AS_TIME_PATTERN = /^[1-4]:\d[05]$/;

function readNumeral(word: string): Meaning {
  if (word.includes(':')) {
    return DOSE_AS_TIME_PATTERN.test(word)
      ? {tags: {}, number: Number(word.replace(':', ''))}
      : {tags: {inertNumber: true}};
  }
  const digits = GROUPED_PATTERN.test(word)
    ? word.replace(/,/g, '')
    : word.replace(',', '.');
  const number = Number(digits);
  return number < Number.MAX_SAFE_INTEGER
    ? {tags: {numeral: true}, number}
    : UNKNOWN;
}

/** Groups tokens into the longest phrases of the lexicon, left to right. */
export function tagTerms(tokens: readonly Token[]): Term[] {
  const lexicon = getLexicon();
  const terms: Term[] = [];
  let nextIndex = 0;
  tokens.forEach(({word, start, end}, index) => {
    if (index < nextIndex) {
      return;
    }
    const match = matchLongestPhrase(lexicon, tokens, index);
    nextIndex = index + (match?.tokenCount ?? 1);
    const meaning =
      match?.value ??
      (NUMERAL_PATTERN.test(word) ? readNumeral(word) : UNKNOWN);
    terms.push({
      ...(meaning.tags.nonClinical ? UNKNOWN : meaning),
      start,
      end: tokens[nextIndex - 1]?.end ?? end,
    });
  });
  return terms;
}
