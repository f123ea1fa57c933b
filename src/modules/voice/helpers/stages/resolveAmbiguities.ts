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

const MAX_SHOCK_NUMBER = 12;
const IV_GAUGES = [14, 16, 18, 20, 22, 24];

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
    return retag(term, {future: true, delay: true});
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
  const isObject =
    previous?.tags.determiner || previous?.tags.possess || previous?.tags.place;
  if (isDrug(next) && terms[index]?.route && !isObject) {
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
  return term.tags.questionTag &&
    isFinal &&
    previous &&
    !isModifier(previous) &&
    !previous.tags.negation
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

/** "Two minutes, then a rhythm check" postpones the check. */
const resolveThen: Rule = (term, index, terms) =>
  term.tags.then &&
  findPrevious(terms, index, t => t.tags.comma)?.quantity?.unit === 'duration'
    ? retag(term, {future: true, opener: true, embedding: true})
    : undefined;

/** "An 18 in the left AC" names an IV by its gauge. */
const resolveGauge: Rule = (term, index, terms) => {
  const {quantity} = term;
  const isGauge =
    quantity &&
    !quantity.unit &&
    IV_GAUGES.includes(quantity.value) &&
    terms[index + 1]?.tags.pointer &&
    !findPrevious(terms, index, isModifier)?.concept &&
    findNext(terms, index + 1, t => !t.site && isModifier(t))?.site;
  const concept = {type: 'access', id: 'iv', isGeneric: true} as const;
  return isGauge ? {...retag(term, {}), concept} : undefined;
};

/** "Shocked once" counts; "once he's shocked" is a condition. */
const resolveOnce: Rule = (term, index, terms) => {
  const previous = findPrevious(terms, index);
  const next = terms[index + 1];
  const isCount =
    term.tags.once &&
    (previous?.concept?.mood === 'completion' || previous?.tags.completion) &&
    (!next || isSeparator(next) || next.tags.filler);
  return isCount ? retag(term, {history: true}) : undefined;
};

/** In "chest rise with bagging" and "bagging is easy", the verb is a noun. */
const resolveGerund: Rule = (term, index, terms) =>
  term.concept?.mood === 'progress' &&
  (terms[index - 1]?.tags.preposition ||
    terms[index - 1]?.tags.topic ||
    terms[index + 1]?.tags.copula)
    ? {...term, concept: {...term.concept, mood: undefined, standsAlone: false}}
    : undefined;

/** "Next epi is in" reports a dose; "next epi is in two minutes" plans one. */
const resolveNext: Rule = (term, index, terms) => {
  if (!term.tags.next) {
    return undefined;
  }
  const isSkipped = (t: Term) =>
    t.concept ||
    t.tags.descriptor ||
    t.tags.of ||
    t.tags.copula ||
    hasDoseUnit(t.quantity);
  const verbIndex = findNeighborIndex(terms, index, 1, isSkipped);
  const verb = terms[verbIndex];
  const after = terms[verbIndex + 1];
  const isReported =
    (verb?.tags.pointer || (verb?.tags.administer && !verb.tags.order)) &&
    (!after || isSeparator(after) || after.tags.present);
  const isOrderedNow = terms[index - 1]?.tags.administer && verb?.tags.present;
  return isReported || isOrderedNow
    ? retag(term, {opener: true, repeat: true})
    : undefined;
};

/** "Shock two" is the second shock. */
const resolveShockNumber: Rule = (term, index, terms) => {
  const {quantity} = term;
  const isOrdinal =
    quantity &&
    !quantity.unit &&
    quantity.value <= MAX_SHOCK_NUMBER &&
    terms[index - 1]?.concept?.type === 'shock' &&
    !terms[index + 1]?.tags.of;
  return isOrdinal
    ? {...retag(term, {trailing: true}), ordinal: quantity.value}
    : undefined;
};

/** "His tube feeds" is another noun, and "calcium glue something" may be another salt. */
const resolveUnknownCompound: Rule = (term, index, terms) => {
  const {concept} = term;
  if (!concept || concept.mood || !terms[index + 1]?.tags.unknown) {
    return undefined;
  }
  const previous = terms[index - 1];
  const isCompound = isDrug(term)
    ? concept.isGeneric && findNext(terms, index, t => t.tags.unknown)?.quantity
    : !isFinding(term) &&
      !terms[index + 1]?.tags.name &&
      previous?.tags.determiner &&
      !previous.tags.article &&
      !previous.tags.repeat;
  return isCompound ? retag(term, {unknown: true}) : undefined;
};

/** "200 joules delivered" is a shock that is not named. */
const resolveEnergy: Rule = (term, index, terms) => {
  if (term.quantity?.unit !== 'J') {
    return undefined;
  }
  const verb = findNext(terms, index, t => t.tags.descriptor || t.tags.copula);
  const isUnnamed = !findPrevious(
    terms,
    index,
    t => t.tags.filler || t.tags.descriptor,
  )?.concept;
  return verb?.tags.administer && !verb.tags.order && isUnnamed
    ? {...term, concept: {type: 'shock', id: 'defibrillation'}}
    : undefined;
};

/** "Drawing up epi" has its object after it; "amio drawing up" has it before. */
const resolveDrawingUp: Rule = (term, index, terms) => {
  if (!term.tags.request || !term.tags.readiness) {
    return undefined;
  }
  const next = findNext(terms, index, isModifier);
  const hasObject = isDrugOrFluid(next) || next?.quantity;
  return retag(term, hasObject ? {request: true} : {readiness: true});
};

const RULES = [
  resolveDrawingUp,
  resolveEnergy,
  resolveUnknownCompound,
  resolveNext,
  resolveShockNumber,
  resolveOnce,
  resolveGerund,
  resolveThen,
  resolveGauge,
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
