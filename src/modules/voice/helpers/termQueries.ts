import {doseUnitSchema, type DoseUnit} from '@modules/catalog/types';
import type {ConceptType, Quantity, Term, Unit} from './lexicon/types';

/** Bounds every search around a term, which keeps parsing linear in length. */
export const MAX_DISTANCE = 8;

const DOSE_UNITS = doseUnitSchema.options;

/** Types that describe the patient, as opposed to something that the team does. */
const FINDING_TYPES: ReadonlySet<ConceptType> = new Set([
  'rhythm',
  'pulse',
  'rosc',
  'lostPulse',
  'observation',
]);

type TermPredicate = (term: Term) => unknown;

/** Returns the index of the nearest term in direction `step` that `isSkipped` rejects, or -1. */
export function findNeighborIndex(
  terms: readonly Term[],
  index: number,
  step: 1 | -1,
  isSkipped: TermPredicate,
): number {
  for (let distance = 1; distance <= MAX_DISTANCE; distance += 1) {
    const term = terms[index + step * distance];
    if (!term) {
      break;
    }
    if (!isSkipped(term)) {
      return index + step * distance;
    }
  }
  return -1;
}

export function findPrevious(
  terms: readonly Term[],
  index: number,
  isSkipped: TermPredicate = isPlainFiller,
): Term | undefined {
  return terms[findNeighborIndex(terms, index, -1, isSkipped)];
}

export function findNext(
  terms: readonly Term[],
  index: number,
  isSkipped: TermPredicate = isPlainFiller,
): Term | undefined {
  return terms[findNeighborIndex(terms, index, 1, isSkipped)];
}

export function isVerb({tags}: Term): boolean {
  return Boolean(tags.order || tags.progress || tags.completion);
}

export function isPlainFiller({tags}: Term): boolean {
  return Boolean(
    tags.filler && !tags.embedding && !tags.topic && !tags.subject,
  );
}

/** A word that qualifies a noun: "the", "second", "left", "coarse". */
export function isModifier({tags, concept, ordinal, side, site}: Term) {
  const qualifies = tags.determiner || tags.descriptor || tags.repeat;
  return Boolean(!concept && (qualifies || ordinal || side || site));
}

/** Punctuation, or a word that separates clauses and belongs to neither. */
export function isSeparator({tags}: Term): boolean {
  return Boolean(
    tags.comma ||
      tags.period ||
      tags.questionMark ||
      tags.conjunction ||
      tags.discourseMarker,
  );
}

export function getDoseUnit(unit: Unit | undefined): DoseUnit | undefined {
  return unit && DOSE_UNITS.find(doseUnit => doseUnit === unit);
}

export function hasDoseUnit(quantity: Quantity | undefined): boolean {
  return quantity?.unit === 'L' || getDoseUnit(quantity?.unit) !== undefined;
}

/** A bare number, or an amount of a drug or fluid. */
export function isAmount({quantity}: Term): boolean {
  return (
    quantity !== undefined &&
    (!quantity.unit || quantity.unit === 'container' || hasDoseUnit(quantity))
  );
}

export function isDrug(term: Term | undefined): boolean {
  return term?.concept?.type === 'drug' || term?.concept?.type === 'otherDrug';
}

export function isDrugOrFluid(term: Term | undefined): boolean {
  return isDrug(term) || term?.concept?.type === 'fluid';
}

export function isFinding(term: Term | undefined): boolean {
  return term?.concept !== undefined && FINDING_TYPES.has(term.concept.type);
}
