import {createTerm} from '../lexicon/createTerm';
import {getLexicon} from '../lexicon/getLexicon';
import {matchLongestPhrase} from '../lexicon/phraseTrie';
import {createTags, NO_TAGS} from '../lexicon/tags';
import type {Meaning, Term, Token} from '../lexicon/types';

const UNKNOWN: Meaning = {tags: createTags('unknown')};
const NAME: Meaning = {tags: createTags('unknown', 'name')};
const NUMERAL_PATTERN = /^\.?\d/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
/** Recognizers write "one fifty" and "three sixty" as the times 1:50 and 3:60. */
const DOSE_AS_TIME_PATTERN = /^(1:(20|25|50|75)|2:50|3:(24|25|60))$/;

function readNumeral(word: string): Meaning {
  if (word.includes(':')) {
    return DOSE_AS_TIME_PATTERN.test(word)
      ? {tags: NO_TAGS, number: Number(word.replace(':', ''))}
      : {tags: createTags('inertNumber')};
  }
  const digits = GROUPED_PATTERN.test(word)
    ? word.replace(/,/g, '')
    : word.replace(',', '.');
  const number = Number(digits);
  return number < Number.MAX_SAFE_INTEGER
    ? {tags: createTags('numeral'), number}
    : UNKNOWN;
}

function readUnlistedToken({word, isCapitalized}: Token): Meaning {
  if (NUMERAL_PATTERN.test(word)) {
    return readNumeral(word);
  }
  return isCapitalized ? NAME : UNKNOWN;
}

/** A phrase never takes the start of a quantity: "no one" in "no one hundred". */
function matchPhrase(tokens: readonly Token[], index: number) {
  const lexicon = getLexicon();
  const match = matchLongestPhrase(lexicon, tokens, index);
  if (!match || match.tokenCount === 1) {
    return match;
  }
  const [last, next] = [match.tokenCount - 1, match.tokenCount].map(
    offset => matchLongestPhrase(lexicon, tokens, index + offset, 1)?.value,
  );
  const splitsQuantity =
    (last?.number ?? Infinity) < 10 &&
    ((next?.number ?? 0) >= 20 || next?.unit || next?.tags.point);
  return splitsQuantity
    ? matchLongestPhrase(lexicon, tokens, index, match.tokenCount - 1)
    : match;
}

/** Groups tokens into the longest phrases of the lexicon, left to right. */
export function tagTerms(tokens: readonly Token[]): Term[] {
  const terms: Term[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) {
      return;
    }
    const match = matchPhrase(tokens, index);
    nextIndex = index + (match?.tokenCount ?? 1);
    const meaning = match?.value ?? readUnlistedToken(token);
    const range = {
      start: token.start,
      end: (tokens[nextIndex - 1] ?? token).end,
    };
    terms.push(createTerm(range, meaning.tags.nonClinical ? UNKNOWN : meaning));
  });
  return terms;
}
