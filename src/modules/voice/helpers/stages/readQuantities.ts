import {createTerm, retagTerm} from '../lexicon/createTerm';
import {createTags, NO_TAGS} from '../lexicon/tags';
import type {Quantity, Term} from '../lexicon/types';
import {readAddedHalf, readNumber} from './readNumber';

type QuantityMatch = {quantity: Quantity; nextIndex: number};

/** Consumes "per kilo", "per minute", "/kg/min" and "a minute". */
function readRate(terms: readonly Term[], match: QuantityMatch): QuantityMatch {
  const per = terms[match.nextIndex + 1]?.unit;
  const isRate =
    terms[match.nextIndex]?.tags.per &&
    (per === 'duration' || per === 'weight') &&
    match.quantity.per !== 'duration' &&
    match.quantity.per !== per;
  return isRate
    ? readRate(terms, {
        quantity: {...match.quantity, per},
        nextIndex: match.nextIndex + 2,
      })
    : match;
}

/** "120 over 80" is a pair and "1/2" a fraction, but "150 over 10 minutes" is neither. */
function readPair(terms: readonly Term[], match: QuantityMatch): QuantityMatch {
  const second =
    terms[match.nextIndex]?.tags.over && readNumber(terms, match.nextIndex + 1);
  if (!second || terms[second.nextIndex]?.unit === 'duration') {
    return match;
  }
  const {value} = match.quantity;
  const isFraction = value < second.value && second.value <= 4;
  return {
    quantity: isFraction
      ? {value: value / second.value}
      : {value, denominator: second.value},
    nextIndex: second.nextIndex,
  };
}

function readUnit(terms: readonly Term[], match: QuantityMatch): QuantityMatch {
  const unit = terms[match.nextIndex]?.unit;
  if (!unit) {
    return match;
  }
  const number = {value: match.quantity.value, nextIndex: match.nextIndex + 1};
  const {value, nextIndex} = readAddedHalf(terms, number) ?? number;
  return {quantity: {...match.quantity, value, unit}, nextIndex};
}

function readQuantity(
  terms: readonly Term[],
  index: number,
): QuantityMatch | undefined {
  const tags = terms[index]?.tags;
  // "A milligram" and "another gram" are one unit.
  const isOneUnit = (tags?.article || tags?.repeat) && terms[index + 1]?.unit;
  // So is "gram of mag", whose article the recognizer dropped.
  const isUnitAlone =
    tags?.singularUnit &&
    terms[index + 1]?.tags.of &&
    !terms[index - 1]?.ordinal;
  const number =
    isOneUnit || isUnitAlone
      ? {value: 1, nextIndex: isOneUnit ? index + 1 : index}
      : readNumber(terms, index);
  if (!number) {
    return undefined;
  }
  const match = {quantity: {value: number.value}, nextIndex: number.nextIndex};
  return readRate(terms, readUnit(terms, readPair(terms, match)));
}

function getBareValue(term: Term | undefined): number {
  return term?.quantity && !term.quantity.unit ? term.quantity.value : NaN;
}

/** True if a neighbor is one more or less: "28 29 30", "one and two and". */
function isCounting(terms: readonly Term[], index: number): boolean {
  const value = getBareValue(terms[index]);
  if (Number.isNaN(value) || terms[index + 1]?.tags.of) {
    return false;
  }
  return [-1, 1].some(step => {
    const neighbor = terms[index + step];
    const isSeparator = neighbor?.tags.and || neighbor?.tags.comma;
    const other = isSeparator ? terms[index + 2 * step] : neighbor;
    return Math.abs(getBareValue(other) - value) === 1;
  });
}

function classifyNumber(term: Term, index: number, terms: Term[]): Term {
  const {quantity} = term;
  if (!quantity) {
    return term;
  }
  if (terms[index - 1]?.tags.ordinalMarker && !quantity.unit) {
    return {...retagTerm(term, 'trailing'), ordinal: quantity.value};
  }
  return isCounting(terms, index) ? retagTerm(term, 'inertNumber') : term;
}

/** Replaces each number and its unit with one quantity term. */
export function readQuantities(terms: readonly Term[]): Term[] {
  const result: Term[] = [];
  let nextIndex = 0;
  terms.forEach((term, index) => {
    if (index < nextIndex) {
      return;
    }
    const match = readQuantity(terms, index);
    if (!match) {
      result.push(term);
      return;
    }
    nextIndex = match.nextIndex;
    const range = {start: term.start, end: (terms[nextIndex - 1] ?? term).end};
    const tags = term.tags.repeat ? createTags('repeat') : NO_TAGS;
    result.push(createTerm(range, {tags, quantity: match.quantity}));
  });
  return result.map(classifyNumber);
}
