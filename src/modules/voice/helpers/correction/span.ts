import type {Term} from '../lexicon/types';
import {
  findNext,
  findPrevious,
  isDrug,
  isModifier,
  isSeparator,
} from '../termQueries';

/** A possible mishearing covers `terms[first]` to `terms[last]`. */
export type Span = {terms: readonly Term[]; first: number; last: number};

export function getBefore({terms, first}: Span): Term | undefined {
  return findPrevious(
    terms,
    first,
    t => t.tags.of || (isModifier(t) && !t.tags.repeat),
  );
}

export function getAfterIndex({terms, last}: Span): number {
  return terms[last + 1]?.tags.copula ? last + 2 : last + 1;
}

/** True if nothing follows `index` that could be the object of a verb. */
export function endsPhrase(terms: readonly Term[], index: number): boolean {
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
export function isDoseOfDrug(terms: readonly Term[], index: number): boolean {
  return (
    terms[index]?.quantity !== undefined &&
    isDrug(findNext(terms, index, t => t.tags.of))
  );
}

/** "Happy is in" and "shark delivered", but not "Abby gave it" or "happy given the odds". */
export function isFollowedByVerb(
  span: Span,
  family: 'administer' | 'place',
): boolean {
  const index = getAfterIndex(span);
  const tags = span.terms[index]?.tags;
  const isPassive =
    tags?.in ||
    (tags?.[family] && (tags.trailing || (tags.completion && !tags.active)));
  return isPassive === true && endsPhrase(span.terms, index);
}

/** "I'm happy" and "Dr. Ross" are about people. */
export function isAboutPerson({terms, first}: Span): boolean {
  const previous = terms[first - 1];
  const isTitle =
    previous?.tags.title ||
    (previous?.tags.period && terms[first - 2]?.tags.title);
  return isTitle === true;
}
