import type corrections from '@assets/voice/corrections.json';
import type {Term} from '../lexicon/types';
import {isEnergy} from '../matching/plausibility';
import {
  findNeighborIndex,
  findNext,
  findPrevious,
  hasDoseUnit,
  isAmount,
  isDrug,
  isModifier,
  isPlainFiller,
  isSeparator,
} from '../termQueries';

export type ContextName = keyof typeof corrections;

/** A possible mishearing covers `terms[first]` to `terms[last]`. */
export type Span = {terms: readonly Term[]; first: number; last: number};

function getBefore({terms, first}: Span): Term | undefined {
  return findPrevious(
    terms,
    first,
    t => t.tags.of || (isModifier(t) && !t.tags.repeat),
  );
}

function getAfterIndex({terms, last}: Span): number {
  return terms[last + 1]?.tags.copula ? last + 2 : last + 1;
}

/** True if nothing follows `index` that could be the object of a verb. */
function endsPhrase(terms: readonly Term[], index: number): boolean {
  const next = terms[index + 1];
  return (
    !next ||
    isSeparator(next) ||
    !(
      next.tags.unknown ||
      next.tags.determiner ||
      next.tags.topic ||
      next.quantity?.unit === 'duration' ||
      (next.concept?.type === 'charge' &&
        !findNext(terms, index + 1, t => t.tags.filler)?.quantity) ||
      isDrug(next) ||
      isDoseOfDrug(terms, index + 1)
    )
  );
}

/** In "Amy 1 mg of epi", the dose has its own drug. */
function isDoseOfDrug(terms: readonly Term[], index: number): boolean {
  return (
    terms[index]?.quantity !== undefined &&
    isDrug(findNext(terms, index, t => t.tags.of))
  );
}

/** "Happy is in" and "shark delivered", but not "Abby gave it" or "happy given the odds". */
function isFollowedByVerb(span: Span, family: 'administer' | 'place'): boolean {
  const index = getAfterIndex(span);
  const tags = span.terms[index]?.tags;
  const isPassive =
    tags?.pointer ||
    (tags?.[family] && (tags.trailing || (tags.completion && !tags.active)));
  return isPassive === true && endsPhrase(span.terms, index);
}

/** "I'm happy" and "Dr. Ross" are about people. */
function isAboutPerson({terms, first}: Span): boolean {
  const previous = terms[first - 1];
  const isTitle =
    previous?.tags.title ||
    (previous?.tags.period && terms[first - 2]?.tags.title);
  return isTitle === true;
}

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
function isDosedDrugContext(span: Span): boolean {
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
function isDrugContext(span: Span): boolean {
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

function isShockContext(span: Span): boolean {
  const {terms, first, last} = span;
  const afterIndex = findNeighborIndex(
    terms,
    last,
    1,
    t => isPlainFiller(t) || t.tags.administer,
  );
  const after = terms[afterIndex];
  const isAtEnergy =
    after?.quantity !== undefined &&
    isEnergy(after.quantity) &&
    (after.quantity.unit === 'J' ||
      (terms[afterIndex - 1]?.tags.at &&
        (first === 0 ||
          terms[first - 1]?.ordinal ||
          terms[first - 1]?.concept)));
  const isAfterClear = findPrevious(
    terms,
    first,
    t => t.tags.comma || t.tags.period,
  )?.tags.clearance;
  return Boolean(
    isAtEnergy ||
      (isAfterClear && endsPhrase(terms, last)) ||
      (terms[getAfterIndex(span)]?.tags.shockVerb &&
        !terms[first - 1]?.quantity &&
        !terms[getAfterIndex(span) + 1]?.tags.definite) ||
      (getBefore(span)?.tags.shockVerb && endsPhrase(terms, last)),
  );
}

function followsNumber({terms, first}: Span): boolean {
  const previous = terms[first - 1];
  return previous?.quantity !== undefined && !previous.quantity.unit;
}

/** "A leader of saline" and "50 Mike's fentanyl", but not "we need a leader". */
function isUnitContext(span: Span): boolean {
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

function isRhythmContext(span: Span): boolean {
  const {terms, first, last} = span;
  const previous = terms[first - 1];
  const isIntroduced =
    previous?.tags.rhythmLead ||
    (previous?.tags.pointer && findPrevious(terms, first - 1)?.tags.copula) ||
    (previous?.tags.pointer && terms[first - 2]?.tags.present) ||
    (previous?.tags.copula && terms[first - 2]?.tags.rhythmLead);
  return Boolean(
    (isIntroduced && endsPhrase(terms, last)) ||
      terms[last + 1]?.tags.rhythmLead,
  );
}

/** "We've got Ross" and "Ross achieved", but not "we have Ross on the phone". */
function isRoscContext(span: Span): boolean {
  const {terms, last} = span;
  const next = terms[last + 1];
  const isFinal =
    !next ||
    isSeparator(next) ||
    next.tags.at ||
    next.tags.order ||
    next.tags.present;
  const before = getBefore(span);
  return Boolean(
    !isAboutPerson(span) &&
      ((isFinal && (before?.tags.possess || before?.tags.achievement)) ||
        terms[getAfterIndex(span)]?.tags.achievement),
  );
}

function isAccessContext(span: Span): boolean {
  const {terms, first, last} = span;
  const hasSite = findNext(
    terms,
    last,
    t =>
      !t.site &&
      (isPlainFiller(t) || isModifier(t) || t.tags.copula || t.tags.place),
  )?.site;
  const isPlaced =
    getBefore(span)?.tags.place && terms[first - 1]?.tags.article;
  return Boolean(
    !isAboutPerson(span) &&
      (hasSite ||
        isPlaced ||
        terms[last + 1]?.concept?.type === 'access' ||
        isFollowedByVerb(span, 'place')),
  );
}

function isCompressionsContext(span: Span): boolean {
  const tags = getBefore(span)?.tags;
  const isChest = span.terms[span.first - 1]?.concept?.type === 'compressions';
  return Boolean(isChest || tags?.start || tags?.resume || tags?.stop);
}

/** "To grams" and "for of Versed". */
function isNumberContext({terms, first, last}: Span): boolean {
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
function isContainerContext({terms, first}: Span): boolean {
  return (
    terms[first - 1]?.tags.of === true &&
    terms[first - 2]?.quantity?.unit === 'container' &&
    !isDrug(findNext(terms, first, t => t.quantity || t.tags.of))
  );
}

/** For each group of corrections.json, the neighbors that make its phrases clinical. */
export const CONTEXTS: Record<ContextName, (span: Span) => boolean> = {
  always: () => true,
  number: isNumberContext,
  container: isContainerContext,
  energy: followsNumber,
  unit: isUnitContext,
  drug: isDrugContext,
  dosedDrug: isDosedDrugContext,
  shock: isShockContext,
  rhythm: isRhythmContext,
  rosc: isRoscContext,
  access: isAccessContext,
  compressions: isCompressionsContext,
};
