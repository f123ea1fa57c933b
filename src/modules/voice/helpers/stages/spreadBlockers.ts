import {
  hasQuantity,
  hasTag,
  hasVerb,
  isCompleted,
  isImperative,
} from '../clauseQueries';
import type {Blocker, ClassifiedClause as Clause} from '../lexicon/types';
import {isFinding} from '../termQueries';

/** Says whether the blocker of `source` also covers `target`. */
type Scope = (source: Clause, target: Clause) => boolean;

/** "Epi is in" and "he's in VF" stand on their own. */
function isPresentReport(clause: Clause): boolean {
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

const FORWARD_SCOPES: Record<Blocker, Scope> = {
  condition: coversConsequent,
  history: (source, target) =>
    !isImperative(target) &&
    !isPresentReport(target) &&
    target.head?.concept?.type !== 'pulseCheck' &&
    (source.head !== undefined ||
      hasTag(source, 'history') ||
      isCoordinated(target)),
  question: (source, target) =>
    isCoordinated(target) ||
    (target.isContinuation === true &&
      !hasTag(target, 'copula') &&
      !(hasQuantity(target) && isCompleted(target))) ||
    (source.head !== undefined &&
      target.link === 'pause' &&
      isListItem(source, target) &&
      !hasQuantity(target)),
  future: (source, target) =>
    isCoordinated(target) ||
    // "In two minutes, give epi".
    (!source.head &&
      source.terms[0]?.tags.delay === true &&
      !isPresentReport(target)) ||
    (isListItem(source, target) && isSameList(source, target)),
  doubt: (source, target) =>
    (isCoordinated(target) && !isImperative(target)) ||
    (isListItem(source, target) && isSameList(source, target)),
  preparation: (source, target) =>
    isListItem(source, target) && isSameList(source, target),
  negation: (source, target) =>
    source.head !== undefined &&
    (target.link === 'conjunction'
      ? isListItem(source, target)
      : // "Don't shock asystole".
        target.isContinuation === true &&
        hasTag(source, 'prohibition') &&
        isFinding(target.head) &&
        !isFinding(source.head) &&
        !hasVerb(target)),
  topic: (source, target) =>
    target.link === 'conjunction' && isListItem(source, target),
};

/** A list continues a clause that has an item, or one that ends on its verb. */
function isSameList(source: Clause, target: Clause): boolean {
  if (source.head) {
    return (
      target.link !== 'pause' ||
      source.head.concept?.type === target.head?.concept?.type
    );
  }
  return !hasTag(source, 'unknown') && !hasTag(source, 'readiness');
}

/** Says whether the blocker of `source` covers the clause before it. */
function coversPrevious(source: Clause, target: Clause): boolean {
  if (source.link === 'sentence') {
    return false;
  }
  // "VF or artifact".
  if (source.terms[0]?.tags.alternative) {
    return true;
  }
  // "Started CPR before we arrived".
  const isAdverbial =
    hasTag(source, 'subordinate') ||
    (!source.head && !target.head && source.link === 'none');
  const isEarlier =
    hasTag(source, 'history') ||
    (hasTag(source, 'earlier') &&
      source.link === 'none' &&
      isCompleted(target));
  if (isAdverbial && isEarlier) {
    return !isImperative(target) && !isPresentReport(target);
  }
  const isListed =
    (source.link === 'conjunction' ||
      source.isContinuation ||
      source.isListed) &&
    source.head !== undefined &&
    !source.terms[0]?.tags.opener &&
    !hasTag(source, 'subject') &&
    !hasTag(source, 'request') &&
    !hasTag(source, 'question');
  switch (source.blocker) {
    // "Give amio if it's still VF".
    case 'condition':
      return (
        source.link === 'none' &&
        !hasTag(source, 'subordinate') &&
        (hasTag(source, 'condition') || hasTag(source, 'sequence')) &&
        !isCompleted(target) &&
        !isFinding(target.head)
      );
    // "Shocked and intubated by the medics".
    case 'history':
      return (
        Boolean(isListed) &&
        !isImperative(target) &&
        !isPresentReport(target) &&
        (source.link === 'conjunction' || !hasVerb(target))
      );
    case 'topic':
      return false;
    // "Epi and amio are ready".
    default:
      return (
        (Boolean(isListed) ||
          (hasTag(source, 'questionMark') && source.isContinuation === true)) &&
        !hasVerb(target) &&
        isFinding(source.head) === isFinding(target.head) &&
        !(source.blocker === 'negation' && source.link !== 'conjunction')
      );
  }
}

/** Extends each blocker to the other clauses of its sentence that it governs. */
export function spreadBlockers(input: readonly Clause[]): Clause[] {
  const clauses = [...input];
  let source: Clause | undefined;
  input.forEach((clause, index) => {
    if (
      clause.link === 'sentence' &&
      !(source?.blocker === 'history' && !source.head)
    ) {
      source = undefined;
    }
    const isCovered =
      source?.blocker && FORWARD_SCOPES[source.blocker](source, clause);
    if (isCovered && source?.blocker) {
      // A wide scope outlasts the narrow blockers inside it.
      if (
        clause.blocker === 'condition' ||
        (clause.blocker &&
          source.blocker !== 'condition' &&
          source.blocker !== 'history')
      ) {
        source = clause;
      } else {
        clauses[index] = {...clause, blocker: source.blocker};
      }
    } else {
      source = clause.blocker ? clause : undefined;
    }
  });
  for (let index = input.length - 1; index > 0; index -= 1) {
    const later = input[index]?.blocker ? input[index] : clauses[index];
    const earlier = clauses[index - 1];
    if (
      later?.blocker &&
      earlier &&
      !earlier.blocker &&
      coversPrevious(later, earlier)
    ) {
      clauses[index - 1] = {
        ...earlier,
        blocker: later.blocker,
        isListed: later.link === 'conjunction' || later.isListed,
      };
    }
  }
  return clauses;
}
