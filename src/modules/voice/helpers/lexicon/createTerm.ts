import type {TextRange} from '../../types';
import {createTags, NO_TAGS, type Tag} from './tags';
import type {Meaning, Term} from './types';

/** Sets every field, so that all terms share one object shape (see `Tags`). */
export function createTerm(
  {start, end}: TextRange,
  meaning: Partial<Meaning>,
): Term {
  return {
    start,
    end,
    tags: meaning.tags ?? NO_TAGS,
    concept: meaning.concept,
    number: meaning.number,
    ordinal: meaning.ordinal,
    unit: meaning.unit,
    quantity: meaning.quantity,
    route: meaning.route,
    side: meaning.side,
    site: meaning.site,
  };
}

/** Returns a term over the same text whose only meaning is `tags`. */
export function retagTerm(term: Term, ...tags: Tag[]): Term {
  return createTerm(term, {tags: createTags(...tags)});
}
