import type {Term} from '../lexicon/types';

/** A value, and the index of the first term after it. */
type NumberMatch = {value: number; nextIndex: number};

function getNumberWord(term: Term | undefined): number | undefined {
  return term?.tags.numeral ? undefined : term?.number;
}

/** "seven", "fifteen", "twenty five". */
function readBelowHundred(
  terms: readonly Term[],
  index: number,
): NumberMatch | undefined {
  const value = getNumberWord(terms[index]);
  if (value === undefined || value >= 100) {
    return undefined;
  }
  const ones = getNumberWord(terms[index + 1]) ?? 0;
  return value >= 20 && ones >= 1 && ones <= 9
    ? {value: value + ones, nextIndex: index + 2}
    : {value, nextIndex: index + 1};
}

/** True if the next number is one more: "twenty eight twenty nine". */
function startsCounting(terms: readonly Term[], match: NumberMatch): boolean {
  return readBelowHundred(terms, match.nextIndex)?.value === match.value + 1;
}

/** "three hundred",  "a hundred and fifty", "2 thousand five hundred". */
function readScaled(
  terms: readonly Term[],
  multiplier: NumberMatch,
): NumberMatch | undefined {
  const scale = getNumberWord(terms[multiplier.nextIndex]) ?? 0;
  if (scale < 100) {
    return undefined;
  }
  const value = multiplier.value * scale;
  const nextIndex = multiplier.nextIndex + 1;
  const hasAnd = terms[nextIndex]?.tags.and;
  const head = readBelowHundred(terms, hasAnd ? nextIndex + 1 : nextIndex);
  const rest = head && ((scale > 100 && readScaled(terms, head)) || head);
  // In "amio three hundred and one of epi", the small number starts a new dose.
  const isOwnNumber =
    rest &&
    (rest.value < 10 || rest.value >= scale || startsCounting(terms, rest));
  return rest && !isOwnNumber
    ? {value: value + rest.value, nextIndex: rest.nextIndex}
    : {value, nextIndex};
}

/** "one fifty", "three sixty", "three zero zero". */
function readElidedHundred(
  terms: readonly Term[],
  {value, nextIndex}: NumberMatch,
): NumberMatch | undefined {
  if (value < 1 || value > 9 || terms[nextIndex - 1]?.tags.numeral) {
    return undefined;
  }
  const rest = readBelowHundred(terms, nextIndex);
  if (!rest) {
    return undefined;
  }
  if (rest.value < 10) {
    return getNumberWord(terms[rest.nextIndex]) === 0
      ? {value: value * 100 + rest.value * 10, nextIndex: rest.nextIndex + 1}
      : undefined;
  }
  const isCounting = rest.value === value + 1 || startsCounting(terms, rest);
  return isCounting
    ? undefined
    : {value: value * 100 + rest.value, nextIndex: rest.nextIndex};
}

function readWhole(
  terms: readonly Term[],
  index: number,
): NumberMatch | undefined {
  const term = terms[index];
  if (term?.tags.article) {
    return readScaled(terms, {value: 1, nextIndex: index + 1});
  }
  if (term?.number === undefined) {
    return undefined;
  }
  if ((getNumberWord(term) ?? 0) >= 100) {
    return readScaled(terms, {value: 1, nextIndex: index});
  }
  const head = readBelowHundred(terms, index) ?? {
    value: term.number,
    nextIndex: index + 1,
  };
  return readScaled(terms, head) ?? readElidedHundred(terms, head) ?? head;
}

/** "point five", "point zero four", "point twenty five". */
function readDecimals(
  terms: readonly Term[],
  whole: NumberMatch,
): NumberMatch | undefined {
  if (!terms[whole.nextIndex]?.tags.point) {
    return undefined;
  }
  let digits = '';
  let nextIndex = whole.nextIndex + 1;
  while (digits.length < 2) {
    const term = terms[nextIndex];
    const part = readBelowHundred(terms, nextIndex);
    const value = term?.tags.zero ? 0 : part?.value ?? term?.number;
    if (value === undefined || !Number.isInteger(value)) {
      break;
    }
    // Two digits after the first belong to the next number: "point five fifty of".
    if (digits !== '' && value > 9) {
      break;
    }
    digits += value;
    nextIndex = part?.nextIndex ?? nextIndex + 1;
  }
  const value = Number(`${whole.value}.${digits}`);
  return digits === '' || Number.isNaN(value) ? undefined : {value, nextIndex};
}

/** The "and a half" of "one and a half" or "a litre and a half". */
export function readAddedHalf(
  terms: readonly Term[],
  {value, nextIndex}: NumberMatch,
): NumberMatch | undefined {
  return terms[nextIndex]?.tags.addedHalf
    ? {value: value + 0.5, nextIndex: nextIndex + 1}
    : undefined;
}

/** Reads the number, in words or digits, that starts at `terms[index]`. */
export function readNumber(
  terms: readonly Term[],
  index: number,
): NumberMatch | undefined {
  const tags = terms[index]?.tags;
  if (tags?.half || tags?.quarter) {
    return {value: tags.half ? 0.5 : 0.25, nextIndex: index + 1};
  }
  if (tags?.point) {
    return readDecimals(terms, {value: 0, nextIndex: index});
  }
  const whole = readWhole(terms, index);
  return (
    whole &&
    (readDecimals(terms, whole) ?? readAddedHalf(terms, whole) ?? whole)
  );
}
