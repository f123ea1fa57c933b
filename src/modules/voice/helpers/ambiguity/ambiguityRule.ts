import type {Tags, Term} from '../lexicon/types';

/** Returns the term with one meaning chosen, or undefined if the rule does not apply. */
export type AmbiguityRule = (
  term: Term,
  index: number,
  terms: Term[],
) => Term | undefined;

export function retag({start, end}: Term, tags: Tags): Term {
  return {start, end, tags};
}
