import type {Clause, Term} from '../lexicon/types';
import {isPlausibleQuantity} from '../matching/plausibility';
import {isModifier, isPlainFiller, isVerb} from '../termQueries';

/** "20 of etomidate 100 of roc" and "ketamine 100 sux 100" differ in who owns the 100. */
function belongsToNext(
  terms: readonly Term[],
  index: number,
  first: Term,
  second: Term,
  firstStart: number,
): boolean {
  const quantity = terms[index]?.quantity;
  if (!quantity || terms[index + 1]?.tags.of) {
    return true;
  }
  // "SVT at 180", and the first of two numbers in a row.
  const following = terms[index + 1]?.quantity;
  if (
    terms[index - 1]?.tags.at ||
    (following && following.unit !== 'percent')
  ) {
    return false;
  }
  const isFirstComplete = terms
    .slice(firstStart, index)
    .some(term => term.quantity && isPlausibleQuantity(first, term.quantity));
  if (isFirstComplete || !isPlausibleQuantity(first, quantity)) {
    return true;
  }
  const hasOwnQuantity = terms[terms.indexOf(second, index) + 1]?.quantity;
  const followsCompletion = terms[index - 1]?.tags.completion;
  return Boolean(
    followsCompletion &&
      !hasOwnQuantity &&
      isPlausibleQuantity(second, quantity),
  );
}

/** Words that qualify what follows them rather than what precedes them. */
function isLeading(term: Term): boolean {
  const {tags} = term;
  return Boolean(
    (isModifier(term) && !term.site && !term.side && !tags.trailing) ||
      isPlainFiller(term) ||
      tags.topic ||
      tags.embedding ||
      tags.alternative ||
      tags.negation ||
      tags.request ||
      tags.doubt ||
      (tags.future && tags.embedding) ||
      tags.auxiliary ||
      tags.copula ||
      tags.possess ||
      (tags.observe && !tags.place && !tags.trailing),
  );
}

function findBoundary(
  terms: readonly Term[],
  firstStart: number,
  firstIndex: number,
  secondIndex: number,
): number {
  const first = terms[firstIndex];
  const second = terms[secondIndex];
  let boundary = secondIndex;
  for (; first && second && boundary > firstIndex + 1; boundary -= 1) {
    const term = terms[boundary - 1];
    // In "epi is in gave bicarb", the first clause already has its verb.
    const isSecondVerb =
      term &&
      isVerb(term) &&
      !term.tags.trailing &&
      (first.concept?.mood ||
        terms.slice(firstStart, boundary - 1).some(isVerb));
    // In "bicarb is 12 on the gas", the copula stays with its subject.
    if (
      boundary === firstIndex + 2 &&
      term?.tags.copula &&
      !term.tags.question &&
      terms[boundary]?.quantity
    ) {
      break;
    }
    const isSecondPart = term?.quantity
      ? belongsToNext(terms, boundary - 1, first, second, firstStart)
      : term && (isLeading(term) || isSecondVerb);
    if (!isSecondPart) {
      break;
    }
  }
  return boundary;
}

/** Splits a segment between each two of its concepts. */
export function splitAtConcepts({terms, link}: Clause): Clause[] {
  const clauses: Clause[] = [];
  let start = 0;
  let headIndex = -1;

  function addClause(end: number) {
    const isContinuation = clauses.length > 0;
    clauses.push({
      terms: terms.slice(start, end),
      link: isContinuation ? 'none' : link,
      head: terms[headIndex],
      isContinuation,
    });
    start = end;
  }

  terms.forEach((term, index) => {
    if (term.concept) {
      if (headIndex >= 0) {
        addClause(findBoundary(terms, start, headIndex, index));
      }
      headIndex = index;
    }
  });
  addClause(terms.length);
  return clauses;
}
