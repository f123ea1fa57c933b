import type {Tags, Term} from '../lexicon/types';
import {
  findNeighborIndex,
  findNext,
  findPrevious,
  hasDoseUnit,
  isAmount,
  isDrug,
  isDrugOrFluid,
  isFinding,
  isModifier,
  isPlainFiller,
  isSeparator,
  isVerb,
} from '../termQueries';

/** Returns the term with one meaning chosen, or undefined if the rule does not apply. */
type Rule = (term: Term, index: number, terms: Term[]) => Term | undefined;

function retag({start, end}: Term, tags: Tags): Term {
  return {start, end, tags};
}

/** "Epi is in" is a completion; "in two minutes" and "in the drawer" are not. */
const resolveIn: Rule = (term, index, terms) => {
  if (!term.tags.pointer) {
    return undefined;
  }
  if (
    findNext(terms, index, t => t.tags.filler)?.quantity?.unit === 'duration'
  ) {
    return retag(term, {future: true});
  }
  const noun = terms[index + 2];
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
      noun?.unit);
  return isElsewhere
    ? retag(term, {readiness: true})
    : retag(term, {
        pointer: true,
        trailing: true,
        completion: true,
        administer: true,
        place: true,
      });
};

/** "IV pole" and "intubation kit" name equipment; "drill an IO" has a verb. */
const resolveEquipment: Rule = (term, index, terms) =>
  term.concept &&
  !term.concept.mood &&
  terms[index + 1]?.tags.equipment &&
  !terms[index + 2]?.tags.article
    ? retag(term, {unknown: true})
    : undefined;

/** "Amio bolus" is a way to give the drug, not a fluid. */
const resolveBolus: Rule = (term, index, terms) => {
  if (!term.tags.bolus) {
    return undefined;
  }
  const isSkipped = (t: Term) => t.quantity || t.route || isPlainFiller(t);
  const isOfDrug =
    isDrug(findPrevious(terms, index, isSkipped)) ||
    isDrug(findNext(terms, index, isSkipped));
  return isOfDrug ? retag(term, {descriptor: true, bolus: true}) : undefined;
};

function isRoute(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const next = terms[index + 1];
  if (findPrevious(terms, index, isModifier)?.tags.routeMarker) {
    return true;
  }
  if (isDrugOrFluid(previous) || hasDoseUnit(previous?.quantity)) {
    return true;
  }
  if (isDrug(next) && !previous?.tags.article) {
    return true;
  }
  const hasOwnVerb =
    next?.tags.copula || next?.tags.pointer || next?.tags.place;
  const isSkipped = (t: Term) =>
    t.tags.administer ||
    t.tags.infuse ||
    t.tags.copula ||
    t.tags.filler ||
    t.tags.alternative ||
    isModifier(t) ||
    isAmount(t) ||
    (t.route && !t.concept);
  return !hasOwnVerb && isDrugOrFluid(findPrevious(terms, index, isSkipped));
}

/** "IO is in" is access; in "epi IO" and "through the line" it is a route. */
const resolveRoute: Rule = (term, index, terms) => {
  if (term.concept?.mood || !(term.route || term.concept?.type === 'access')) {
    return undefined;
  }
  if (!term.concept) {
    return undefined;
  }
  return isRoute(terms, index)
    ? {...retag(term, {filler: true}), route: term.route}
    : {...term, route: undefined};
};

/** "I've got a femoral" is a pulse, unless it says where a line is. */
const resolveArtery: Rule = (term, index, terms) => {
  if (term.concept?.type !== 'pulse' || !term.site) {
    return undefined;
  }
  const isSkipped = (t: Term) => !t.concept && !t.tags.subject;
  const isSite = [findPrevious, findNext].some(
    find => find(terms, index, isSkipped)?.concept?.type === 'access',
  );
  return isSite ? {...term, concept: undefined} : undefined;
};

/** An auxiliary before its subject asks a question: "do we", "is the epi in". */
const resolveInversion: Rule = (term, index, terms) => {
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
    next.concept ||
    (isModifier(next) && !(term.tags.possess && next.tags.article));
  const isInverted =
    next.tags.subject ||
    (!term.tags.perform &&
      (next.tags.definite || (startsClause && isNounPhrase)));
  return isInverted
    ? retag(term, {question: true, auxiliary: true})
    : undefined;
};

/** "Get the epi" fetches it; "get the epi in" and "get CPR going" are orders. */
const resolveFetch: Rule = (term, index, terms) => {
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
    (verb.tags.pointer ||
      verb.tags.start ||
      verb.tags.infuse ||
      verb.tags.administer);
  return isCaused
    ? retag(term, {order: true, perform: true, fetch: true})
    : undefined;
};

/** "IV or IO" leaves no doubt about the drug. */
const resolveRouteChoice: Rule = (term, index, terms) =>
  term.tags.alternative && terms[index - 1]?.route && terms[index + 1]?.route
    ? retag(term, {filler: true})
    : undefined;

/** A final "right" or "correct" asks for confirmation. */
const resolveQuestionTag: Rule = (term, index, terms) => {
  const previous = terms[index - 1];
  const isFinal = !terms[index + 1] || terms[index + 1]?.tags.questionMark;
  return term.tags.questionTag && isFinal && previous && !isModifier(previous)
    ? retag(term, {questionTag: true, doubt: true})
    : undefined;
};

/** "Blood going everywhere": a particle before an unknown word is no verb. */
const resolveWeakVerb: Rule = (term, index, terms) =>
  term.tags.weak &&
  isVerb(term) &&
  findNext(terms, index, t => t.tags.determiner || t.tags.filler)?.tags.unknown
    ? retag(term, {unknown: true})
    : undefined;

const RULES = [
  resolveIn,
  resolveEquipment,
  resolveBolus,
  resolveRoute,
  resolveArtery,
  resolveInversion,
  resolveFetch,
  resolveRouteChoice,
  resolveQuestionTag,
  resolveWeakVerb,
];

/** Chooses one meaning for each word that has several, from left to right. */
export function resolveAmbiguities(input: readonly Term[]): Term[] {
  const terms = [...input];
  input.forEach((term, index) => {
    for (const rule of RULES) {
      const resolved = rule(term, index, terms);
      if (resolved) {
        terms[index] = resolved;
        return;
      }
    }
  });
  return terms;
}
