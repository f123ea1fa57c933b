import {retagTerm} from '../lexicon/createTerm';
import type {Term} from '../lexicon/types';
import {
  findNeighborIndex,
  findNext,
  findPrevious,
  isDrug,
  isDrugOrFluid,
  isFinding,
  isModifier,
  isPlainFiller,
  isSeparator,
  isVerb,
  MAX_DISTANCE,
} from '../termQueries';
import type {AmbiguityRule} from './ambiguityRule';

/** The "in" of "amio 150 in 100 mL of saline" names the diluent. */
const resolveDiluent: AmbiguityRule = (term, index, terms) => {
  const isDiluent =
    term.tags.in &&
    (isDrug(terms[index - 1]) || isDrug(terms[index - 2])) &&
    findPrevious(terms, index, t => isDrug(t) || t.tags.of)?.quantity &&
    terms[index + 1]?.quantity &&
    findNext(terms, index + 1, t => t.tags.of)?.concept?.type === 'fluid';
  return isDiluent ? retagTerm(term, 'routeMarker') : undefined;
};

/** "Epi is in" is a completion; "in two minutes" and "in the drawer" are not. */
const resolveIn: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.in) {
    return undefined;
  }
  if (
    findNext(terms, index, t => t.tags.filler)?.quantity?.unit === 'duration'
  ) {
    return retagTerm(term, 'future', 'delay');
  }
  const noun = findNext(terms, index, t => isModifier(t) && !t.site && !t.side);
  const subject = findPrevious(
    terms,
    index,
    t => t.tags.copula || t.quantity || isPlainFiller(t),
  );
  const isElsewhere =
    subject?.concept &&
    !isFinding(subject) &&
    terms[index + 1]?.tags.determiner &&
    !noun?.site &&
    (noun?.tags.unknown ||
      noun?.tags.equipment ||
      noun?.tags.request ||
      (noun?.concept?.type === 'airway' && subject.concept.type === 'fluid') ||
      noun?.unit);
  return isElsewhere
    ? retagTerm(term, 'readiness')
    : retagTerm(term, 'in', 'trailing', 'completion', 'administer', 'place');
};

/** "Can you push epi, please" is an order in the form of a question. */
const resolvePoliteOrder: AmbiguityRule = (term, index, terms) => {
  const isOrder =
    term.tags.modal &&
    terms[index + 1]?.tags.you &&
    findNext(terms, index + 1)?.tags.order &&
    terms.slice(index, index + MAX_DISTANCE + 2).some(t => t.tags.courtesy);
  return isOrder ? retagTerm(term, 'opener') : undefined;
};

/** "Amio 300 is the first dose" explains a dose. */
const resolveDefinition: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.copula || !terms[index + 1]?.tags.definite) {
    return undefined;
  }
  const previous = terms[index - 1];
  const noun = findNext(
    terms,
    index + 1,
    t => !t.tags.portion && (isModifier(t) || t.tags.unknown),
  );
  return (previous?.quantity || isDrug(previous)) && noun?.tags.portion
    ? retagTerm(term, 'doubt', 'copula')
    : undefined;
};

/** An auxiliary before its subject asks a question: "do we", "is the epi in". */
const resolveInversion: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.auxiliary) {
    return undefined;
  }
  const previous = findPrevious(terms, index);
  const next = findNext(terms, index, t => t.tags.negation && !t.tags.no);
  if (!next || previous?.tags.subject || previous?.tags.auxiliary) {
    return undefined;
  }
  const startsClause =
    !previous ||
    isSeparator(previous) ||
    previous.tags.completion ||
    (previous.tags.unknown && isDrug(next));
  const isNounPhrase =
    (next.quantity && term.tags.copula && !previous?.tags.completion) ||
    (next.concept && !next.concept.mood) ||
    (isModifier(next) && !(term.tags.possess && next.tags.article));
  const isInverted =
    next.tags.subject ||
    (!term.tags.perform &&
      (next.tags.definite || (startsClause && isNounPhrase)));
  return isInverted ? retagTerm(term, 'question', 'auxiliary') : undefined;
};

/** "Get the epi" fetches it; "get the epi in" and "get CPR going" are orders. */
const resolveFetch: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.fetch) {
    return undefined;
  }
  const isSkipped = (t: Term) =>
    isModifier(t) || t.quantity || t.route || t.tags.of;
  const objectIndex = findNeighborIndex(
    terms,
    index,
    1,
    t => !t.concept && isSkipped(t),
  );
  const object = terms[objectIndex];
  const verb = findNext(terms, objectIndex, isSkipped);
  const isCaused =
    (isDrugOrFluid(object) || object?.concept?.type === 'compressions') &&
    verb &&
    !verb.tags.order &&
    (verb.tags.in ||
      verb.tags.start ||
      verb.tags.infuse ||
      verb.tags.administer);
  return isCaused ? retagTerm(term, 'order', 'perform', 'fetch') : undefined;
};

/** "Drawing up epi" has its object after it; "amio drawing up" has it before. */
const resolveDrawingUp: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.request || !term.tags.readiness) {
    return undefined;
  }
  const next = findNext(terms, index, isModifier);
  const hasObject = isDrugOrFluid(next) || next?.quantity;
  return retagTerm(term, hasObject ? 'request' : 'readiness');
};

/** "Blood going everywhere": a particle before an unknown word is no verb. */
const resolveWeakVerb: AmbiguityRule = (term, index, terms) =>
  term.tags.weak &&
  isVerb(term) &&
  findNext(terms, index, t => t.tags.determiner || t.tags.filler)?.tags.unknown
    ? retagTerm(term, 'unknown')
    : undefined;

/** For words that can be a verb or a part of one. */
export const VERB_RULES = [
  resolveDiluent,
  resolveIn,
  resolvePoliteOrder,
  resolveDefinition,
  resolveInversion,
  resolveFetch,
  resolveDrawingUp,
  resolveWeakVerb,
];
