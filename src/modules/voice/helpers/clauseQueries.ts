import type {Tag} from './lexicon/tags';
import type {Clause} from './lexicon/types';
import {isVerb} from './termQueries';

export function hasTag({terms}: Clause, tag: Tag): boolean {
  return terms.some(term => term.tags[tag]);
}

export function hasVerb({terms, head}: Clause): boolean {
  return head?.concept?.mood !== undefined || terms.some(isVerb);
}

export function isImperative(clause: Clause): boolean {
  return clause.head?.concept?.mood === 'order' || hasTag(clause, 'order');
}

export function isCompleted(clause: Clause): boolean {
  return (
    clause.head?.concept?.mood === 'completion' || hasTag(clause, 'completion')
  );
}

export function hasQuantity({terms}: Clause): boolean {
  return terms.some(term => term.quantity);
}

/** Ignores a phrase that only adds detail after the head: "AF with a wide QRS". */
export function countUnknownWords({terms, head}: Clause): number {
  const detailIndex = terms.findIndex(
    ({tags, start}) => head && start > head.start && tags.detail,
  );
  return terms.filter(
    (term, index) =>
      term.tags.unknown && (detailIndex < 0 || index < detailIndex),
  ).length;
}
