import type {Clause, Link, Term} from '../lexicon/types';
import {
  findNext,
  findPrevious,
  isFinding,
  isModifier,
  isPlainFiller,
  isSeparator,
} from '../termQueries';
import {isSpeakerChange} from './speakerChanges';
import {splitAtConcepts} from './splitAtConcepts';

const LINK_STRENGTHS: Record<Link, number> = {
  none: 0,
  pause: 1,
  conjunction: 2,
  sentence: 3,
};

function getLink({tags}: Term): Link {
  if (tags.period || tags.questionMark) {
    return 'sentence';
  }
  return tags.conjunction ? 'conjunction' : 'pause';
}

/** A clause cannot end on "we", "don't", "if" or "going to". */
function expectsComplement({tags}: Term): boolean {
  return Boolean(
    tags.subject ||
      tags.auxiliary ||
      tags.copula ||
      tags.embedding ||
      tags.question ||
      tags.condition ||
      tags.sequence ||
      tags.subordinate ||
      tags.doubt ||
      tags.determiner ||
      tags.topic ||
      tags.request ||
      tags.narrator ||
      (tags.order && !tags.trailing),
  );
}

/** "It" opens "it's VF", but is an object in "push it". */
function isSubjectOfVerb(terms: readonly Term[], index: number): boolean {
  const next = findNext(terms, index);
  return (
    next !== undefined &&
    (terms[index]?.tags.possess ||
      !(
        next.quantity ||
        next.tags.in ||
        isModifier(next) ||
        isSeparator(next) ||
        (next.concept && !next.concept.mood)
      ))
  );
}

/** "VF not VT" has two clauses; "epi not given" has one. */
function isContrast(terms: readonly Term[], index: number): boolean {
  const next = findNext(terms, index, isModifier);
  return (
    (next?.concept !== undefined && !next.concept.mood) ||
    (next?.tags.unknown === true && isFinding(terms[index - 1]))
  );
}

function isOpener(terms: readonly Term[], term: Term, index: number): boolean {
  const {tags, concept} = term;
  const mood = concept?.mood;
  const isLeadingVerb = !tags.trailing && (tags.order || tags.progress);
  return Boolean(
    tags.opener ||
      tags.question ||
      tags.condition ||
      tags.sequence ||
      tags.subordinate ||
      tags.request ||
      tags.retraction ||
      (tags.narrator &&
        !terms[index - 1]?.tags.preposition &&
        !terms[index - 1]?.tags.topic) ||
      isLeadingVerb ||
      mood === 'order' ||
      mood === 'progress' ||
      concept?.type === 'charge' ||
      (tags.subject && isSubjectOfVerb(terms, index)) ||
      (tags.negation && isContrast(terms, index)),
  );
}

/** "Don't, it's too early" and "don't restart, we have a pulse" leave the verb without an object. */
function interruptsOrder(previous: Term, subject: Term, next?: Term) {
  return previous.tags.denial
    ? next?.tags.copula
    : previous.tags.order &&
        !previous.tags.auxiliary &&
        !subject.tags.pronoun &&
        next?.tags.auxiliary;
}

/** Recognizers omit punctuation, so a word that usually starts a clause starts one. */
function opensClause(terms: readonly Term[], term: Term, index: number) {
  if (!isOpener(terms, term, index)) {
    return false;
  }
  const previous = findPrevious(
    terms,
    index,
    t => isPlainFiller(t) && !t.tags.object,
  );
  if (!previous || term.tags.question || term.tags.condition) {
    return !previous?.tags.question && !previous?.tags.embedding;
  }
  if (term.tags.subject && interruptsOrder(previous, term, terms[index + 1])) {
    return true;
  }
  // In "no shocking" and "no pushing epi", the negation governs the verb.
  const isNegated =
    previous.tags.no &&
    (term.tags.progress || term.concept?.mood === 'progress');
  const isObject = term.tags.no && previous.tags.possess;
  return !expectsComplement(previous) && !isNegated && !isObject;
}

/** Splits terms into clauses that each have at most one concept. */
export function splitClauses(terms: readonly Term[]): Clause[] {
  const segments: Clause[] = [];
  let pendingLink: Link | undefined = 'sentence';
  terms.forEach((term, index) => {
    const current = segments[segments.length - 1];
    if (isSeparator(term)) {
      if (term.tags.questionMark) {
        current?.terms.push(term);
      }
      const link = getLink(term);
      if (LINK_STRENGTHS[link] >= LINK_STRENGTHS[pendingLink ?? 'none']) {
        pendingLink = link;
      }
    } else if (
      !current ||
      pendingLink ||
      opensClause(terms, term, index) ||
      isSpeakerChange(terms, index, current)
    ) {
      segments.push({terms: [term], link: pendingLink ?? 'none'});
      pendingLink = undefined;
    } else {
      current.terms.push(term);
    }
  });
  return segments.flatMap(splitAtConcepts);
}
