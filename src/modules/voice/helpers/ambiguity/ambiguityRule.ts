import type {Term} from '../lexicon/types';

/** Returns the term with one meaning chosen, or undefined if the rule does not apply. */
export type AmbiguityRule = (
  term: Term,
  index: number,
  terms: Term[],
) => Term | undefined;
