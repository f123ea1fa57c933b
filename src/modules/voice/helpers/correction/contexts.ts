import type corrections from '@assets/voice/corrections.json';
import {isEnergy} from '../matching/plausibility';
import {
  findNeighborIndex,
  findNext,
  findPrevious,
  isModifier,
  isPlainFiller,
  isSeparator,
} from '../termQueries';
import {
  followsNumber,
  isContainerContext,
  isDosedDrugContext,
  isDrugContext,
  isNumberContext,
  isUnitContext,
} from './drugContexts';
import {
  endsPhrase,
  getAfterIndex,
  getBefore,
  isAboutPerson,
  isFollowedByVerb,
  type Span,
} from './span';

export type ContextName = keyof typeof corrections;

/** "Shark at 200", "clear, shark" and "chalk delivered". */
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

/** "Still in the tach" and "monitor shows a sister". */
function isRhythmContext(span: Span): boolean {
  const {terms, first, last} = span;
  const previous = terms[first - 1];
  const isIntroduced =
    previous?.tags.rhythmLead ||
    (previous?.tags.in && findPrevious(terms, first - 1)?.tags.copula) ||
    (previous?.tags.in && terms[first - 2]?.tags.present) ||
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

/** "Ivy placed" and "I owe in the left tibia". */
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

/** "Start impressions". */
function isCompressionsContext(span: Span): boolean {
  const tags = getBefore(span)?.tags;
  const isChest = span.terms[span.first - 1]?.concept?.type === 'compressions';
  return Boolean(isChest || tags?.start || tags?.resume || tags?.stop);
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
