import {retagTerm} from '../lexicon/createTerm';
import {addTags} from '../lexicon/tags';
import type {Term} from '../lexicon/types';
import {isPlausibleQuantity} from '../matching/plausibility';
import {
  findNeighborIndex,
  findNext,
  findPrevious,
  isAmount,
  isDrugOrFluid,
  isModifier,
  isPlainFiller,
  MAX_DISTANCE,
} from '../termQueries';

const MAX_SAME_UNIT_RATIO = 50;

function isCorrectable(term: Term | undefined): boolean {
  return term !== undefined && (isAmount(term) || term.quantity?.unit === 'J');
}

function isPause({tags}: Term) {
  return tags.comma || tags.period || tags.discourseMarker;
}

/** Part of "no, sorry, it's" or "actually make it". */
function isMarkerPart(term: Term) {
  const {tags} = term;
  return (
    tags.correction ||
    isPause(term) ||
    tags.subject ||
    tags.copula ||
    isPlainFiller(term)
  );
}

function markCorrected(term: Term): Term {
  return {...term, tags: addTags(term.tags, ['corrected'])};
}

/** Returns where the marker that ends before `end` starts, or -1 if there is none. */
function findMarkerStart(terms: readonly Term[], end: number): number {
  const boundaryIndex = findNeighborIndex(terms, end, -1, isMarkerPart);
  const start = Math.max(boundaryIndex + 1, end - MAX_DISTANCE);
  return terms.slice(start, end).some(t => t.tags.correction) ? start : -1;
}

/** The number of "no, 100 of lidocaine" belongs to what follows; that of "sorry 300, tube's in" does not. */
function isAmountOfOther({quantity}: Term, next: Term, subject?: Term) {
  if (isDrugOrFluid(next)) {
    return subject !== undefined && subject.concept?.id !== next.concept?.id;
  }
  const fitsSubject =
    subject && quantity && isPlausibleQuantity(subject, quantity);
  return (
    !fitsSubject || (!next.concept?.mood && isPlausibleQuantity(next, quantity))
  );
}

/** "Amio one fifty, sorry, three hundred" keeps only the second number. */
function correctQuantity(output: Term[], term: Term, next?: Term): boolean {
  const markerStart = findMarkerStart(output, output.length);
  if (markerStart < 0) {
    return false;
  }
  const subject = findPrevious(output, markerStart, t => !t.concept);
  if (next?.concept && isAmountOfOther(term, next, subject)) {
    return false;
  }
  output.length = markerStart;
  const oldIndex = findNeighborIndex(output, markerStart, -1, t => !t.quantity);
  const old = output[oldIndex];
  const isSameSubject =
    subject === findPrevious(output, oldIndex, t => !t.concept) ||
    subject === findNext(output, oldIndex, t => t.tags.of) ||
    !subject;
  if (term.quantity && old && isCorrectable(old) && isSameSubject) {
    // "A liter, no, five hundred" changes the unit along with the number.
    const ratio = term.quantity.value / (old.quantity?.value ?? 1);
    const isSameScale =
      ratio < MAX_SAME_UNIT_RATIO && ratio > 1 / MAX_SAME_UNIT_RATIO;
    const unit =
      term.quantity.unit ?? (isSameScale ? old.quantity?.unit : undefined);
    output[oldIndex] = markCorrected({
      ...old,
      quantity: {...term.quantity, unit},
    });
  } else {
    output.push(markCorrected(term));
  }
  return true;
}

/** "300, not 150" and "not 150, 300" drop the negated number. */
function dropNegatedQuantity(output: Term[], following?: Term): boolean {
  const negationIndex = output.length - 1;
  const negation = output[negationIndex];
  if (!negation?.tags.negation || negation.tags.no) {
    return false;
  }
  const isSkipped = (t: Term) => isPause(t) || t.tags.of || isDrugOrFluid(t);
  const keptIndex = findNeighborIndex(output, negationIndex, -1, isSkipped);
  const kept = output[keptIndex];
  if (kept && isCorrectable(kept)) {
    output[keptIndex] = markCorrected(kept);
    output.pop();
    return true;
  }
  if (isCorrectable(following)) {
    output[negationIndex] = retagTerm(negation, 'correction');
    return true;
  }
  return false;
}

/** In "V-fib, no sorry, V-tach", marks the second name as replacing the first. */
function correctConcept(output: Term[], term: Term): boolean {
  const isLeadIn = (t: Term) =>
    isModifier(t) || t.quantity || t.tags.of || t.tags.order;
  const leadInStart =
    findNeighborIndex(output, output.length, -1, isLeadIn) + 1;
  const start = findMarkerStart(output, leadInStart);
  if (start < 0) {
    return false;
  }
  const marker = output[leadInStart - 1];
  // "Give epi, no amio" negates the second drug.
  const isNegation = marker?.tags.no && leadInStart === output.length;
  const replaced = findPrevious(output, start, t => !t.concept)?.concept;
  // "Correction, amio" replaces a name from an earlier utterance.
  const hasTarget = replaced
    ? replaced.type === term.concept?.type
    : output.slice(start, leadInStart).some(t => t.tags.replacement);
  if (!marker || isNegation || !hasTarget) {
    return false;
  }
  output.splice(start, leadInStart - start, retagTerm(marker, 'comma'));
  output.push(markCorrected(term));
  return true;
}

/** Applies the corrections that a speaker makes within one utterance. */
export function applySelfCorrections(terms: readonly Term[]): readonly Term[] {
  if (!terms.some(({tags}) => tags.correction || tags.negation)) {
    return terms;
  }
  const output: Term[] = [];
  terms.forEach((term, index) => {
    const isApplied = isCorrectable(term)
      ? dropNegatedQuantity(output, findNext(terms, index, isPause)) ||
        correctQuantity(
          output,
          term,
          findNext(terms, index, t => t.tags.of),
        )
      : term.concept && correctConcept(output, term);
    if (!isApplied) {
      output.push(term);
    }
  });
  return output;
}
