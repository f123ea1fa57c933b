import {findWordBlocker} from '../classification/findBlocker';
import type {Term} from '../lexicon/types';
import {isDrug, isSeparator} from '../termQueries';
import {isDrugContext} from './drugContexts';
import {findSimilarDrug} from './findSimilarDrug';
import type {Edit, Reading} from './types';

/** Recognizers split an unfamiliar drug name into this many words at most. */
const MAX_WORD_COUNT = 5;
const MAX_SHORT_WORD_LENGTH = 4;

/** An unknown word, a shorter drug name ("calcium glue Kuwait"), or a short word. */
function canStartName(term: Term): boolean {
  const isShortWord =
    term.end - term.start <= MAX_SHORT_WORD_LENGTH &&
    !term.tags.no &&
    canContinueName(term);
  return term.tags.unknown === true || isDrug(term) || isShortWord;
}

/** Absorbing a word that blocks logging would turn a note into an event. */
function canContinueName(term: Term): boolean {
  return (
    !term.concept &&
    !term.quantity &&
    !isSeparator(term) &&
    (term.tags.no === true || !findWordBlocker({terms: [term], link: 'none'}))
  );
}

/** Finds the closest match among the phrases that start at `terms[first]`. */
function findEditAt(text: string, terms: readonly Term[], first: number) {
  let best: {edit: Edit; last: number; cost: number} | undefined;
  const start = terms[first]?.start ?? 0;
  let hasUnknownWord = false;
  for (let last = first; last < first + MAX_WORD_COUNT; last += 1) {
    const term = terms[last];
    if (!term || !(last === first ? canStartName : canContinueName)(term)) {
      break;
    }
    hasUnknownWord ||= term.tags.unknown === true;
    const match =
      hasUnknownWord &&
      isDrugContext({terms, first, last}) &&
      findSimilarDrug(text.slice(start, term.end));
    if (match && match.cost < (best?.cost ?? Infinity)) {
      const edit = {start, end: term.end, replacement: match.name};
      best = {edit, last, cost: match.cost};
    }
  }
  return best;
}

/** Finds the unknown words that stand where a drug would, and resemble exactly one. */
export function findSimilarityEdits({text, terms}: Reading): Edit[] {
  const edits: Edit[] = [];
  if (!terms.some(term => term.tags.unknown)) {
    return edits;
  }
  for (let first = 0; first < terms.length; first += 1) {
    const match = findEditAt(text, terms, first);
    if (match) {
      edits.push(match.edit);
      first = match.last;
    }
  }
  return edits;
}
