import {createTerm, retagTerm} from '../lexicon/createTerm';
import type {Term} from '../lexicon/types';
import {
  findNeighborIndex,
  isDrug,
  isSeparator,
  isVerb,
  MAX_DISTANCE,
} from '../termQueries';

/** The app runs these timers itself: "the epi timer", "a two minute timer". */
function isBuiltInTimerName(term: Term): boolean {
  return (
    isDrug(term) ||
    term.concept?.type === 'compressions' ||
    term.quantity !== undefined
  );
}

function isNamePart(term: Term): boolean {
  const {tags} = term;
  return (
    tags.determiner === true ||
    !(isSeparator(term) || isVerb(term) || tags.subject || tags.filler)
  );
}

function getLabel(nameTerms: readonly Term[], text: string): string {
  const words = nameTerms.filter(term => !term.tags.determiner);
  const label = text.slice(words[0]?.start ?? 0, words.at(-1)?.end ?? 0);
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** The terms after "timer for". */
function findTrailingName(terms: readonly Term[], timerIndex: number): Term[] {
  if (!terms[timerIndex + 1]?.tags.topic) {
    return [];
  }
  const following = terms.slice(timerIndex + 2, timerIndex + MAX_DISTANCE);
  const end = following.findIndex(term => !isNamePart(term));
  return end < 0 ? following : following.slice(0, end);
}

/**
 * Joins "the intubation timer" or "timer for the chest tube" into one term
 * whose concept id is the timer's name, so that the name logs no event.
 */
export function joinTimerPhrases(terms: readonly Term[], text: string): Term[] {
  const result: Term[] = [];
  let nextIndex = 0;
  terms.forEach((term, index) => {
    if (index < nextIndex) {
      return;
    }
    if (term.concept?.type !== 'timer') {
      result.push(term);
      return;
    }
    const boundary = findNeighborIndex(result, result.length, -1, isNamePart);
    const leading = result.splice(
      Math.max(boundary + 1, result.length - MAX_DISTANCE),
    );
    const trailing = findTrailingName(terms, index);
    const nameTerms = trailing.length > 0 ? trailing : leading;
    const id = getLabel(nameTerms, text);
    nextIndex = index + 1 + (trailing.length > 0 ? trailing.length + 1 : 0);
    const timer = createTerm(
      {start: (leading[0] ?? term).start, end: (trailing.at(-1) ?? term).end},
      {concept: {type: 'timer', id}},
    );
    const isBuiltIn = [...leading, ...trailing].some(isBuiltInTimerName);
    result.push(isBuiltIn ? retagTerm(timer, 'unknown') : timer);
  });
  return result;
}
