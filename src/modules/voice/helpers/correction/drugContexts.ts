import type {Term} from '../lexicon/types';
import {findNext, hasDoseUnit, isAmount, isDrug} from '../termQueries';
import {
  endsPhrase,
  getBefore,
  isAboutPerson,
  isDoseOfDrug,
  isFollowedByVerb,
  type Span,
} from './span';

/** A person, a predicate ("he's heavy") or a word beside a real drug name is no drug. */
function canBeDrug(span: Span): boolean {
  const before = getBefore(span);
  return !(
    isAboutPerson(span) ||
    before?.tags.copula ||
    isDrug(before) ||
    isDrug(span.terms[span.last + 1])
  );
}

/** "300 of Amy", "Amy 300 mg", "push Amy 300" and "Amy 300 is in". */
export function isDosedDrugContext(span: Span): boolean {
  const {terms, first, last} = span;
  const before = getBefore(span);
  const after = terms[last + 1];
  const isDoseBefore =
    before &&
    isAmount(before) &&
    (terms[first - 1]?.tags.of || before.quantity?.unit !== undefined);
  const isDoseAfter =
    after &&
    isAmount(after) &&
    !isDoseOfDrug(terms, last + 1) &&
    (hasDoseUnit(after.quantity) ||
      (before?.tags.administer && endsPhrase(terms, last + 1)) ||
      isFollowedByVerb({terms, first, last: last + 1}, 'administer'));
  return Boolean(isDoseBefore || isDoseAfter) && canBeDrug(span);
}

/** A dose, or "give happy", "another round of happy", "happy drip", "happy is in". */
export function isDrugContext(span: Span): boolean {
  const {terms, first, last} = span;
  const before = getBefore(span);
  const isOrdered =
    (before?.tags.administer || before?.tags.repeat) &&
    !before.tags.trailing &&
    endsPhrase(terms, last);
  const isGiven =
    isOrdered ||
    (terms[first - 1]?.tags.of && terms[first - 2]?.tags.portion) ||
    terms[last + 1]?.tags.infusion ||
    isFollowedByVerb(span, 'administer');
  return isGiven ? canBeDrug(span) : isDosedDrugContext(span);
}

export function followsNumber({terms, first}: Span): boolean {
  const previous = terms[first - 1];
  return previous?.quantity !== undefined && !previous.quantity.unit;
}

/** "A leader of saline" and "50 Mike's fentanyl", but not "we need a leader". */
export function isUnitContext(span: Span): boolean {
  const {terms, first, last} = span;
  const isCounted = followsNumber(span) || terms[first - 1]?.tags.article;
  const isSubstance = (term: Term | undefined) =>
    isDrug(term) || term?.concept?.type === 'fluid';
  return Boolean(
    isCounted &&
      (isSubstance(findNext(terms, last, t => t.tags.of)) ||
        (followsNumber(span) && isSubstance(terms[first - 2]))),
  );
}

/** "To grams" and "for of Versed". */
export function isNumberContext({terms, first, last}: Span): boolean {
  const next = terms[last + 1];
  const isBeforeUnit =
    next?.unit === 'container' ||
    (next?.unit !== undefined && hasDoseUnit({value: 1, unit: next.unit}));
  return (
    !terms[first - 1]?.quantity &&
    (isBeforeUnit || (next?.tags.of === true && isDrug(terms[last + 2])))
  );
}

/** "An amp of the 50". */
export function isContainerContext({terms, first}: Span): boolean {
  return (
    terms[first - 1]?.tags.of === true &&
    terms[first - 2]?.quantity?.unit === 'container' &&
    !isDrug(findNext(terms, first, t => t.quantity || t.tags.of))
  );
}
