import {hasTag, hasVerb, isCompleted, isImperative} from '../clauseQueries';
import type {ClassifiedClause} from '../lexicon/types';
import {isFinding} from '../termQueries';
import {isPresentReport, type Scope} from './forwardScopes';

/** The end of a list, whose predicate applies to every item. */
function isListEnd(source: ClassifiedClause): boolean {
  return Boolean(
    source.head &&
      (source.link === 'conjunction' ||
        source.isContinuation ||
        source.isListed) &&
      !source.terms[0]?.tags.opener &&
      !hasTag(source, 'subject') &&
      !hasTag(source, 'request') &&
      !hasTag(source, 'question'),
  );
}

/** "VF or artifact". */
const coversAlternative: Scope = source =>
  source.terms[0]?.tags.alternative === true;

/** "Give amio if it's still VF". */
const coversConditionalOrder: Scope = (source, target) =>
  source.link === 'none' &&
  !hasTag(source, 'subordinate') &&
  (hasTag(source, 'condition') || hasTag(source, 'sequence')) &&
  !isCompleted(target) &&
  !isFinding(target.head);

/** "Started CPR before we arrived", "two liters in so far", "shocked and intubated by EMS". */
const coversPastEvent: Scope = (source, target) => {
  const isAdjoined = source.link === 'none';
  const isDated = hasTag(source, 'history')
    ? hasTag(source, 'subordinate') ||
      (isAdjoined && !source.head && !target.head)
    : hasTag(source, 'before') && isAdjoined && isCompleted(target);
  const isListed =
    source.blocker === 'history' &&
    isListEnd(source) &&
    (source.link === 'conjunction' || !hasVerb(target));
  return (
    (isDated || isListed) && !isImperative(target) && !isPresentReport(target)
  );
};

/** "Epi and amio are ready". */
const coversEarlierItem: Scope = (source, target) => {
  const {blocker, link, isContinuation} = source;
  const isShared =
    blocker === 'preparation' ||
    blocker === 'future' ||
    blocker === 'doubt' ||
    blocker === 'question' ||
    (blocker === 'negation' && link === 'conjunction');
  return (
    isShared &&
    (isListEnd(source) ||
      (isContinuation === true && hasTag(source, 'questionMark'))) &&
    !hasVerb(target) &&
    isFinding(source.head) === isFinding(target.head)
  );
};

/** The ways in which a blocker reaches the clause before its own. */
export const BACKWARD_SCOPES: readonly Scope[] = [
  coversAlternative,
  coversConditionalOrder,
  coversPastEvent,
  coversEarlierItem,
];
