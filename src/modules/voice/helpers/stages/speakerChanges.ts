import {findWordBlocker} from '../classification/findBlocker';
import type {Clause, Term} from '../lexicon/types';
import {
  findNeighborIndex,
  findNext,
  isAmount,
  isModifier,
  isVerb,
  MAX_DISTANCE,
} from '../termQueries';

/** Fewer terms only introduce what follows: "at home, Narcan given". */
const MIN_SENTENCE_LENGTH = 3;

function getLastTerms({terms}: Clause): Term[] {
  return terms.slice(-2 * MAX_DISTANCE);
}

/** True for a noun, an object or an adverb of time, after which a sentence can end. */
function canEndSentence(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  if (!term || term.tags.embedding || term.tags.question) {
    return false;
  }
  const {tags, concept, quantity} = term;
  // Any other unknown word may be a verb that embeds the report: "did you hear epi is in".
  const before = terms[index - 1]?.tags;
  const isNoun =
    tags.unknown && (before?.determiner || (before?.preposition && !before.to));
  const isTimeAdverb = tags.history && !tags.opener && !tags.narrator;
  return Boolean(
    isNoun ||
      isTimeAdverb ||
      tags.object ||
      tags.readiness ||
      tags.in ||
      quantity?.unit === 'duration' ||
      (concept && !concept.mood),
  );
}

function isDone({tags}: Term): boolean {
  return (
    !tags.order &&
    (tags.administer ||
      tags.place ||
      tags.start ||
      tags.infuse ||
      tags.perform) &&
    (tags.completion || tags.trailing)
  );
}

/** "Epi is in" and "1 mg of epi given" from `index` on. */
function isReport(terms: readonly Term[], index: number): boolean {
  const headIndex = findNeighborIndex(
    terms,
    index - 1,
    1,
    term =>
      !term.concept && (isModifier(term) || isAmount(term) || term.tags.of),
  );
  if (!terms[headIndex]?.concept || terms[index]?.tags.of) {
    return false;
  }
  const verbIndex = findNeighborIndex(
    terms,
    headIndex,
    1,
    term => isAmount(term) || term.route,
  );
  const verb = terms[verbIndex];
  if (verb?.tags.copula && verb.tags.auxiliary) {
    const predicate = findNext(
      terms,
      verbIndex,
      t => t.tags.present || t.tags.perfect,
    );
    return (
      !verb.tags.past &&
      !verb.tags.question &&
      Boolean(predicate?.quantity || (predicate && isDone(predicate)))
    );
  }
  return verb !== undefined && isDone(verb) && !verb.tags.in;
}

/**
 * True if a second speaker's report starts at `index`, directly after a
 * question or a remark: "can somebody call the family epi is in".
 */
function opensReport(
  terms: readonly Term[],
  index: number,
  current: Clause,
): boolean {
  const previous = terms[index - 1];
  // In "fentanyl 50 mcg Versed given", the dose belongs to the first drug.
  const isEarlierDose =
    previous?.concept && terms[index]?.quantity && !terms[index + 1]?.tags.of;
  const isCandidate =
    !isEarlierDose &&
    current.terms.length >= MIN_SENTENCE_LENGTH &&
    canEndSentence(terms, index - 1) &&
    isReport(terms, index);
  // A condition goes on to its consequent: "before we arrived epi given".
  const blocker =
    isCandidate && findWordBlocker({...current, terms: getLastTerms(current)});
  return Boolean(blocker) && blocker !== 'condition';
}

/** True if a remark with its own subject starts at `index`, after a report: "epi given pharmacy is coming". */
function opensRemark(
  terms: readonly Term[],
  index: number,
  current: Clause,
): boolean {
  const previous = terms[index - 1];
  const nounIndex = terms[index]?.tags.determiner ? index + 1 : index;
  const verb = terms[nounIndex + 1];
  const isSubject =
    terms[nounIndex]?.tags.unknown &&
    verb?.tags.auxiliary &&
    !verb.tags.question;
  const isAfterReport =
    previous && (previous.concept || previous.quantity || isDone(previous));
  if (!isSubject || !isAfterReport) {
    return false;
  }
  const lastTerms = getLastTerms(current);
  return (
    lastTerms.some(term => term.concept) &&
    lastTerms.some(term => isVerb(term) || term.concept?.mood)
  );
}

/** Recognizers merge speakers without a mark. True if a new sentence starts at `index`. */
export function isSpeakerChange(
  terms: readonly Term[],
  index: number,
  current: Clause,
): boolean {
  return (
    opensReport(terms, index, current) || opensRemark(terms, index, current)
  );
}
