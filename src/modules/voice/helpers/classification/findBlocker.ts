import {hasTag, hasVerb, isImperative} from '../clauseQueries';
import type {Tag, Tags} from '../lexicon/tags';
import type {Blocker, Clause} from '../lexicon/types';
import {findNext, findPrevious, isModifier} from '../termQueries';
import {isHistory} from './isHistory';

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

/** Tags instances are shared, so there are few of them. */
const blockingIndexes = new Map<Tags, number>();

/** The first entry of `BLOCKING_TAGS` that `tags` has, or Infinity. */
function getBlockingIndex(tags: Tags): number {
  let index = blockingIndexes.get(tags);
  if (index === undefined) {
    const foundIndex = BLOCKING_TAGS.findIndex(([tag]) => tags[tag]);
    index = foundIndex < 0 ? Infinity : foundIndex;
    blockingIndexes.set(tags, index);
  }
  return index;
}

/** The blocker that a word of the clause states. */
export function findWordBlocker({terms}: Clause): Blocker | undefined {
  return BLOCKING_TAGS[
    Math.min(...terms.map(({tags}) => getBlockingIndex(tags)))
  ]?.[1];
}

/** The object of a preposition is talked about: "causes of PEA", "for the VF". */
function isTopic({terms, head}: Clause): boolean {
  if (!head || head.concept?.mood) {
    return false;
  }
  const headIndex = terms.indexOf(head);
  const preposition = findPrevious(terms, headIndex, isModifier);
  if (preposition?.tags.of) {
    // "For the first dose of amio".
    const ofIndex = terms.indexOf(preposition);
    const noun = terms[ofIndex - 1]?.tags;
    return Boolean(
      noun?.unknown ||
        (noun?.portion && findPrevious(terms, ofIndex, isModifier)?.tags.topic),
    );
  }
  // "Stop for a pulse check" orders the check.
  const isPurpose =
    head.concept?.type === 'pulseCheck' && terms.some(term => term.tags.stop);
  // "Thirty seconds to pulse check" counts down to it.
  const isAwaited =
    preposition?.tags.to &&
    terms[terms.indexOf(preposition) - 1]?.quantity?.unit === 'duration';
  return Boolean((preposition?.tags.topic && !isPurpose) || isAwaited);
}

/** "Press the button to deliver a shock" and "thanks for starting CPR" are about an action. */
function isNonFinite({terms}: Clause): boolean {
  return terms.some(({tags, concept}, index) => {
    const previous = terms[index - 1]?.tags;
    return tags.order || concept?.mood === 'order' || concept?.type === 'shock'
      ? previous?.to
      : tags.progress && previous?.topic;
  });
}

/** "Give the amio to Tom" and "put the tube on the table" move an object. */
function isHandover({terms, head}: Clause): boolean {
  const headIndex = head ? terms.indexOf(head) : -1;
  return Boolean(
    terms[headIndex - 1]?.tags.definite &&
      terms[headIndex + 1]?.tags.preposition &&
      findNext(terms, headIndex + 1, isModifier)?.tags.unknown &&
      terms.some(({tags}) =>
        tags.order
          ? tags.administer || tags.place
          : tags.active && terms[headIndex + 1]?.tags.to,
      ),
  );
}

/** "We give epi" states a practice; "we gave epi" and "let's give epi" do not. */
function isHabit(clause: Clause): boolean {
  const {terms} = clause;
  const subjectIndex = terms.findIndex(term => term.tags.we);
  const verb = subjectIndex < 0 ? undefined : findNext(terms, subjectIndex);
  return Boolean(
    verb?.tags.order &&
      !verb.tags.place &&
      !verb.tags.auxiliary &&
      !hasTag(clause, 'present'),
  );
}

/** "You gave the epi" and "you got a line" ask; "you give the epi" orders. */
function isAskedOfListener(clause: Clause): boolean {
  const {terms, head} = clause;
  return (
    head?.concept?.type !== 'rhythm' &&
    terms.some(({tags, start}) => tags.you && head && start < head.start) &&
    !isImperative(clause) &&
    hasVerb(clause)
  );
}

/** Finds why a clause, read alone, is neither a report nor an order. */
export function findBlocker(clause: Clause): Blocker | undefined {
  const blocker = findWordBlocker(clause);
  if (blocker) {
    return blocker;
  }
  if (isHistory(clause)) {
    return 'history';
  }
  if (isNonFinite(clause) || isHandover(clause)) {
    return 'preparation';
  }
  if (isAskedOfListener(clause)) {
    return 'question';
  }
  if (isHabit(clause)) {
    return 'doubt';
  }
  return isTopic(clause) ? 'topic' : undefined;
}
