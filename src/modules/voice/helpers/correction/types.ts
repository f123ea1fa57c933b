import type {TextRange} from '../../types';
import type {Term, Token} from '../lexicon/types';

/** A text with its tokens, and its terms after quantities are read. */
export type Reading = {text: string; tokens: Token[]; terms: Term[]};

export type Edit = TextRange & {replacement: string};
