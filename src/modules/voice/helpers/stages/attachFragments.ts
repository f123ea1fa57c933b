import {findWordBlocker} from '../classification/findBlocker';
import {
  countUnknownWords,
  hasQuantity,
  hasTag,
  hasVerb,
  isCompleted,
} from '../clauseQueries';
import {retagTerm} from '../lexicon/createTerm';
import type {Clause, Term} from '../lexicon/types';
import {isFinding, isPlainFiller, isVerb} from '../termQueries';
import {resolvePronoun} from './resolvePronoun';

/** A longer clause is room talk; the bound also keeps parsing linear. */
const MAX_CLAUSE_LENGTH = 24;

/** Says whether `fragment` continues `clause`. */
type Rule = (clause: Clause, fragment: Clause) => boolean;

function isProForm(term: Term): boolean {
  const {tags} = term;
  return Boolean(
    isPlainFiller(term) ||
      tags.subject ||
      tags.auxiliary ||
      tags.negation ||
      tags.correction ||
      tags.questionMark ||
      tags.questionTag ||
      tags.administer ||
      tags.failure ||
      tags.stop,
  );
}

/** "Give epi, no wait, don't" and "I have a pulse, no, lost it". */
const isRetraction: Rule = (_clause, fragment) =>
  hasTag(fragment, 'retraction') ||
  (fragment.terms.every(isProForm) &&
    fragment.terms.some(({tags}) => tags.failure || tags.denial));

/** "That's VF, isn't it" and "epi's in, right?". */
const isQuestionTag: Rule = (_clause, fragment) =>
  fragment.terms.every(term => isProForm(term) && !isVerb(term)) &&
  fragment.terms.some(
    ({tags}) =>
      (tags.questionTag && tags.doubt) || (tags.question && tags.auxiliary),
  );

/** "Epi, one milligram, IV" and "give epi, it's in". */
const isDetail: Rule = (clause, fragment) => {
  const hasNewVerb = fragment.terms.some(t => t.tags.order || t.tags.stop);
  return (
    countUnknownWords(fragment) === 0 &&
    !findWordBlocker(fragment) &&
    !hasTag(fragment, 'inertNumber') &&
    !(hasNewVerb && (hasVerb(clause) || isFinding(clause.head))) &&
    !fragment.terms.some(
      term => term.quantity?.unit === 'J' && !isElectrical(clause),
    )
  );
};

function isElectrical({head}: Clause): boolean {
  return head?.concept?.type === 'shock' || head?.concept?.type === 'charge';
}

/** "Amio 300, drawing it up" and "the amio he got at home". */
const isPredicate: Rule = (clause, fragment) => {
  const blocker = findWordBlocker(fragment);
  if (hasVerb(clause) || fragment.link === 'conjunction') {
    return false;
  }
  if (isFinding(clause.head) || clause.head?.concept?.type === 'diagnostic') {
    return (
      (blocker === 'history' || blocker === 'doubt') &&
      countUnknownWords(fragment) === 0
    );
  }
  if (fragment.link === 'none' && !hasQuantity(clause)) {
    return clause.head?.concept?.type !== 'pulseCheck';
  }
  return (
    blocker !== undefined &&
    blocker !== 'question' &&
    !hasTag(fragment, 'no') &&
    countUnknownWords(fragment) === 0
  );
};

/** "Give epi every three minutes" and "epi given, last night". */
const isTimeAdverbial: Rule = (clause, fragment) => {
  const blocker = findWordBlocker(fragment);
  if (fragment.link === 'sentence' || fragment.link === 'conjunction') {
    return false;
  }
  if (fragment.link === 'none' && fragment.terms[0]?.tags.frequency) {
    return true;
  }
  const isPhrase = !hasTag(fragment, 'subject') && !hasTag(fragment, 'copula');
  if (blocker === 'future') {
    return isPhrase && !isCompleted(clause) && !isFinding(clause.head);
  }
  return isPhrase && blocker === 'history' && !hasTag(clause, 'order');
};

const RULES = [
  isRetraction,
  isQuestionTag,
  isDetail,
  isPredicate,
  isTimeAdverbial,
];

/** "No" and "wait" between a clause and its continuation. */
function isInterjection({terms}: Clause): boolean {
  return terms.every(({tags}) => tags.correction && !tags.retraction);
}

function appendTerms(clause: Clause, terms: readonly Term[]): Clause {
  return {...clause, terms: [...clause.terms, ...terms]};
}

/** Joins each fragment (a clause with no concept) to the clause that it continues. */
export function attachFragments(clauses: readonly Clause[]): Clause[] {
  const result: Clause[] = [];
  for (const clause of clauses) {
    const previous = result[result.length - 1];
    if (!clause.head && isInterjection(clause)) {
      // Nothing replaced what "no, wait" takes back.
      const reversal = clause.terms.find(term => term.tags.reversal);
      if (reversal && previous?.head) {
        result[result.length - 1] = appendTerms(previous, [
          retagTerm(reversal, 'retraction'),
        ]);
      }
      continue;
    }
    const resolved =
      !clause.head && previous && resolvePronoun(previous, clause);
    if (resolved) {
      result.push(resolved);
      continue;
    }
    const isAttached =
      !clause.head &&
      previous?.head &&
      previous.terms.length < MAX_CLAUSE_LENGTH &&
      !hasTag(previous, 'questionMark') &&
      RULES.some(rule => rule(previous, clause));
    if (isAttached) {
      result[result.length - 1] = appendTerms(previous, clause.terms);
    } else {
      result.push(clause);
    }
  }
  return result;
}
