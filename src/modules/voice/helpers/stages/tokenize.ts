import contractionData from '@assets/voice/contractions.json';
import type {Token} from '../lexicon/types';

const TOKEN_PATTERN = new RegExp(
  [
    /(?:[a-z]\.){2,}(?:[a-z]\b)?|[a-z]\.[a-z]\b/, // initials: P.E.A.
    /\ba-line\b/, // the hyphen is all that tells it from "a line"
    /[a-zµμà-öø-ÿ]+(?:['’][a-z]+)?/, // a word, with its contraction
    /\d{1,2}:\d\d(?![\d,]\d|\d)/, // a clock time
    /[1-9]\d{0,2}(?:,\d{3})+(?!\d)/, // grouped thousands
    /\d*\.\d+|\d+,\d{1,2}(?![\d,])|0,\d+|\d+/, // a number
    /[.,;:!?%/#&½—]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);
const SUFFIX_PATTERN = /(n't|'[a-z]+)$/;
const CAPITAL_PATTERN = /^[A-Z]/;
const INITIALS_PATTERN = /^[a-z]\./;

const contractions = new Map(Object.entries(contractionData));

/** "don't" becomes "do", "not"; "P.E.A." becomes "pea". */
function normalizeWord(rawWord: string): string[] {
  const word = rawWord.toLowerCase().replace('’', "'");
  const expansion = contractions.get(word);
  if (expansion) {
    return expansion.split(' ');
  }
  if (word.includes("'")) {
    const suffix = SUFFIX_PATTERN.exec(word)?.[0] ?? '';
    const suffixWord = contractions.get(suffix);
    return suffixWord ? [word.slice(0, -suffix.length), suffixWord] : [word];
  }
  return [INITIALS_PATTERN.test(word) ? word.replace(/\./g, '') : word];
}

/**
 * Splits text into lowercase tokens. Hyphens separate words, and letters
 * separate from digits ("1mg"). The words of a contraction share its range.
 */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (
    let match = TOKEN_PATTERN.exec(text);
    match;
    match = TOKEN_PATTERN.exec(text)
  ) {
    const start = match.index;
    const end = start + match[0].length;
    const isCapitalized = CAPITAL_PATTERN.test(match[0]);
    for (const word of normalizeWord(match[0])) {
      tokens.push({word, start, end, isCapitalized});
    }
  }
  return tokens;
}
