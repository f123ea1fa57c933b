import {findWordBlocker} from '../classification/findBlocker';
import type {Clause, Term} from '../lexicon/types';
import {
  findNeighborIndex,
  findNext,
  hasDoseUnit,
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

/** A noun, an object or an adverb of time, after which a sentence can end. */
function canEndSentence({tags, concept, quantity}: Term): boolean {
  const isTimeAdverb = tags.history && !tags.opener && !tags.narrator;
  return Boolean(
    !tags.embedding &&
      !tags.question &&
      (tags.unknown ||
        tags.object ||
        tags.readiness ||
        tags.in ||
        isTimeAdverb ||
        quantity?.unit === 'duration' ||
        (concept && !concept.mood)),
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
  // Without a copula, the report could be an object: "I don't recall epi given".
  const hasEvidence =
    !terms[index - 1]?.tags.unknown ||
    terms[headIndex]?.concept?.type === 'shock' ||
    terms.slice(index, verbIndex).some(term => hasDoseUnit(term.quantity));
  return verb !== undefined && isDone(verb) && !verb.tags.in && hasEvidence;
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
  return (
    previous !== undefined &&
    !isEarlierDose &&
    current.terms.length >= MIN_SENTENCE_LENGTH &&
    canEndSentence(previous) &&
    isReport(terms, index) &&
    findWordBlocker({...current, terms: getLastTerms(current)}) !== undefined
  );
}

/** True if a remark with its own subject starts at `index`, after a report: "IV is in my phone is dead". */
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
