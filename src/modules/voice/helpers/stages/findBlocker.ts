import {hasQuantity, isCompleted} from '../clauseQueries';
import type {Blocker, Clause, Tag} from '../lexicon/types';
import {isPlausibleQuantity} from '../matching/plausibility';
import {findPrevious, isDrug, isModifier} from '../termQueries';

/** In order of precedence: "did we hold the epi" is a question, and cancels nothing. */
const BLOCKING_TAGS: readonly (readonly [Tag, Blocker])[] = [
  ['question', 'question'],
  ['questionMark', 'question'],
  ['condition', 'condition'],
  ['sequence', 'condition'],
  ['subordinate', 'condition'],
  ['history', 'history'],
  ['doubt', 'doubt'],
  ['future', 'future'],
  ['negation', 'negation'],
  ['retraction', 'negation'],
  ['failure', 'negation'],
  ['request', 'preparation'],
  ['readiness', 'preparation'],
];

/** The blocker that a word of the clause states. */
export function findWordBlocker({terms}: Clause): Blocker | undefined {
  return BLOCKING_TAGS.find(([tag]) => terms.some(term => term.tags[tag]))?.[1];
}

/** "Two rounds of epi", "three epis" and "shocked three times" count past events. */
function isTally({terms, head}: Clause): boolean {
  if (!head || !(isDrug(head) || head.concept?.type === 'shock')) {
    return false;
  }
  const count = terms[terms.indexOf(head) - 1]?.quantity;
  const isBareCount =
    count &&
    !count.unit &&
    count.value > 1 &&
    count.value < 10 &&
    !isPlausibleQuantity(head, count);
  return (
    isBareCount ||
    terms.some(({quantity}) => quantity?.unit === 'count' && quantity.value > 1)
  );
}

/** "He was in VF" is history; "epi was given" and "glucose was 45" are reports. */
function isPastState(clause: Clause): boolean {
  const {terms, head} = clause;
  const pastIndex = terms.findIndex(term => term.tags.past);
  if (!head || pastIndex < 0) {
    return false;
  }
  const isResult = head.concept?.type === 'diagnostic' && hasQuantity(clause);
  const isPassive =
    terms[pastIndex]?.tags.copula &&
    head.concept?.type !== 'rhythm' &&
    isCompleted(clause);
  return !isResult && !isPassive;
}

/** The object of a preposition is talked about: "causes of PEA", "for the VF". */
function isTopic({terms, head}: Clause): boolean {
  if (!head || head.concept?.mood) {
    return false;
  }
  const headIndex = terms.indexOf(head);
  const preposition = findPrevious(terms, headIndex, isModifier);
  if (preposition?.tags.of) {
    return terms[terms.indexOf(preposition) - 1]?.tags.unknown === true;
  }
  // "Stop for a pulse check" orders the check.
  const isPurpose =
    head.concept?.type === 'pulseCheck' && terms.some(term => term.tags.stop);
  return preposition?.tags.topic === true && !isPurpose;
}

/** Finds why a clause, read alone, is neither a report nor an order. */
export function findBlocker(clause: Clause): Blocker | undefined {
  const blocker = findWordBlocker(clause);
  if (blocker) {
    return blocker;
  }
  if (isTally(clause) || isPastState(clause)) {
    return 'history';
  }
  return isTopic(clause) ? 'topic' : undefined;
}
