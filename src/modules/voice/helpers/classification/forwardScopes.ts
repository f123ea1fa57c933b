import {
  hasQuantity,
  hasTag,
  hasVerb,
  isCompleted,
  isImperative,
} from '../clauseQueries';
import type {Blocker, ClassifiedClause, Clause} from '../lexicon/types';
import {isFinding} from '../termQueries';

/** Says whether the blocker of `source` also covers `target`. */
export type Scope = (
  source: ClassifiedClause,
  target: ClassifiedClause,
) => boolean;

/** "Epi is in" and "he's in VF" stand on their own. */
export function isPresentReport(clause: Clause): boolean {
  const isPresentTense =
    !hasTag(clause, 'past') &&
    (hasTag(clause, 'copula') || hasTag(clause, 'possess'));
  return isPresentTense || hasTag(clause, 'present');
}

/** A further item of a list: the amio of "draw up epi and amio". */
function isListItem(source: Clause, target: Clause): boolean {
  return (
    !hasVerb(target) &&
    !hasTag(target, 'subject') &&
    !hasTag(target, 'present') &&
    isFinding(source.head) === isFinding(target.head)
  );
}

function isCoordinated(target: Clause): boolean {
  return target.link === 'conjunction' && !hasTag(target, 'subject');
}

/** A list continues a clause that has an item, or one that ends on its verb. */
const coversListItem: Scope = (source, target) => {
  const isSameList = source.head
    ? target.link !== 'pause' ||
      source.head.concept?.type === target.head?.concept?.type
    : !hasTag(source, 'unknown') && !hasTag(source, 'readiness');
  return isSameList && isListItem(source, target);
};

/** The consequent of "if he's in VF, shock" runs to the end of the sentence. */
const coversConsequent: Scope = (source, target) => {
  if (hasTag(source, 'subordinate')) {
    return target.isContinuation === true;
  }
  const isReport = isCompleted(target) && !isImperative(target);
  if (hasTag(source, 'sequence') && (isFinding(target.head) || isReport)) {
    return false;
  }
  return !isReport || isFinding(target.head) || target.link === 'conjunction';
};

/** A narrative goes on until someone gives an order or speaks in the present. */
const coversNarrative: Scope = (source, target) =>
  !isImperative(target) &&
  !isPresentReport(target) &&
  target.head?.concept?.type !== 'pulseCheck' &&
  (source.head !== undefined ||
    hasTag(source, 'history') ||
    isCoordinated(target));

/** A question ends where its answer starts: "is the epi in, epi is in". */
const coversRestOfQuestion: Scope = (source, target) => {
  if (target.isContinuation) {
    return (
      !hasTag(target, 'copula') && !(hasQuantity(target) && isCompleted(target))
    );
  }
  const isFurtherOption =
    source.head !== undefined &&
    target.link === 'pause' &&
    isListItem(source, target) &&
    !hasQuantity(target);
  return isFurtherOption || isCoordinated(target);
};

/** "We'll shock and give epi" and "in two minutes, give epi". */
const coversRestOfPlan: Scope = (source, target) =>
  isCoordinated(target) ||
  (!source.head &&
    source.terms[0]?.tags.delay === true &&
    !isPresentReport(target)) ||
  coversListItem(source, target);

/** "No epi and amio" and "don't shock asystole", but not "no pulse, PEA". */
const coversNegatedObject: Scope = (source, target) => {
  if (target.link === 'conjunction') {
    return source.head !== undefined && isListItem(source, target);
  }
  return (
    target.isContinuation === true &&
    (hasTag(source, 'prohibition') ||
      (hasTag(source, 'denial') && source.head?.concept?.type === 'shock')) &&
    isFinding(target.head) &&
    !isFinding(source.head) &&
    !hasVerb(target)
  );
};

/** How far each blocker reaches into the clauses after its own. */
export const FORWARD_SCOPES: Record<Blocker, Scope> = {
  condition: coversConsequent,
  history: coversNarrative,
  question: coversRestOfQuestion,
  future: coversRestOfPlan,
  doubt: (source, target) =>
    (isCoordinated(target) && !isImperative(target)) ||
    coversListItem(source, target),
  preparation: coversListItem,
  negation: coversNegatedObject,
  topic: (source, target) =>
    target.link === 'conjunction' && isListItem(source, target),
};
