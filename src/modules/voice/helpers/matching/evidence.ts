import type {
  EventContent,
  MentionCues,
  MentionKind,
} from '@modules/codes/eventContent';
import type {RecordCommand, VoiceCommand} from '../../types';
import {findWordBlocker} from '../classification/findBlocker';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {
  ClassifiedClause,
  Concept,
  Term,
  VerbFamily,
} from '../lexicon/types';
import {isVerb} from '../termQueries';

/** A clause that has a concept. */
export type Statement = ClassifiedClause & {
  head: Term;
  concept: Concept;
  /** A typed note is deliberate, so a name alone is enough. */
  isTyped: boolean;
};

/** Returns no command if the statement only talks about its concept. */
export type Matcher = (statement: Statement) => VoiceCommand[];

export function findVerbs(
  {verbs}: ClassifiedClause,
  families: readonly VerbFamily[],
): Term[] {
  return verbs.filter(verb => families.some(family => verb.tags[family]));
}

/** True if the concept is its own verb, or a verb of `families` governs it. */
export function hasVerbOf(
  statement: Statement,
  families: readonly VerbFamily[],
): boolean {
  return (
    statement.concept.mood !== undefined ||
    findVerbs(statement, families).length > 0
  );
}

export function isDefinite({terms, head}: Statement): boolean {
  return terms[terms.indexOf(head) - 1]?.tags.definite === true;
}

/** Only the name and its details: "second epi, IV", but not "the epi" or "epi works". */
export function isBareName({terms, head}: Statement): boolean {
  // "That's the third epi" is a report.
  const isOrdinalReport =
    terms.some(term => term.ordinal) &&
    !terms.some(({tags}) => tags.subject && !tags.pronoun);
  return terms.every(term => {
    const {tags} = term;
    const isSentencePart =
      term.start < head.start
        ? !isOrdinalReport && (tags.subject || tags.copula || tags.definite)
        : tags.subject || tags.copula;
    const isForeign =
      tags.unknown ||
      tags.equipment ||
      tags.topic ||
      (isVerb(term) && !tags.descriptor);
    return term === head || !(isSentencePart || isForeign);
  });
}

/** A bare name is a report if the vocabulary says so, or if it was typed. */
export function standsAlone(statement: Statement): boolean {
  return (
    (statement.concept.standsAlone === true || statement.isTyped) &&
    isBareName(statement)
  );
}

export function getMentionKind(clause: ClassifiedClause): MentionKind {
  const {verbs, head} = clause;
  const mood = head?.concept?.mood;
  const isOrder = mood === 'order' || verbs.some(verb => verb.tags.order);
  // The "in" of "push the epi in" and "get the epi in" is part of the order.
  const isCaused = isOrder && !hasTag(clause, 'copula');
  const isCompletion =
    mood === 'completion' ||
    (!hasTag(clause, 'fetch') &&
      verbs.some(
        ({tags}) =>
          tags.completion && !tags.progress && !(isCaused && tags.trailing),
      ));
  if (isCompletion) {
    return 'completion';
  }
  return isOrder ? 'order' : 'readBack';
}

/** "It's already in", but not "we already gave it earlier". */
export function isAlreadyGiven(clause: ClassifiedClause): boolean {
  const {blocker, terms} = clause;
  return (
    blocker === 'history' &&
    hasTag(clause, 'already') &&
    findVerbs(clause, ['administer']).some(({tags}) => !tags.order) &&
    !findWordBlocker({...clause, terms: terms.filter(t => !t.tags.already)}) &&
    countUnknownWords(clause) === 0
  );
}

function getCues(clause: ClassifiedClause): MentionCues {
  const ordinal = clause.terms.find(term => term.ordinal)?.ordinal;
  const kind = getMentionKind(clause);
  const isInProgress =
    kind === 'readBack' &&
    (clause.head?.concept?.mood === 'progress' ||
      clause.verbs.some(verb => verb.tags.progress));
  return {
    kind,
    ...(isInProgress && {isInProgress}),
    ...(hasTag(clause, 'repeat') && {isRepeat: true}),
    ...(ordinal !== undefined && {ordinal}),
  };
}

export function createRecord(
  clause: ClassifiedClause,
  content: EventContent,
  cues?: Partial<MentionCues>,
): RecordCommand {
  return {
    kind: 'record',
    content,
    cues: {...getCues(clause), ...cues},
    ...((hasTag(clause, 'past') || hasTag(clause, 'perfect')) && {
      isPastTense: true,
    }),
    ...(hasTag(clause, 'corrected') && {
      corrects: clause.head?.tags.corrected ? 'name' : 'quantity',
    }),
  };
}
