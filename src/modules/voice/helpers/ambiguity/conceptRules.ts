import {retagTerm} from '../lexicon/createTerm';
import type {Term} from '../lexicon/types';
import {
  findNext,
  findPrevious,
  hasDoseUnit,
  isAmount,
  isDrug,
  isDrugOrFluid,
  isFinding,
  isModifier,
  isPlainFiller,
} from '../termQueries';
import type {AmbiguityRule} from './ambiguityRule';

/** "His tube feeds" is another noun, and "calcium glue something" may be another salt. */
const resolveUnknownCompound: AmbiguityRule = (term, index, terms) => {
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
  return isCompound ? retagTerm(term, 'unknown') : undefined;
};

/** In "chest rise with bagging" and "bagging is easy", the verb is a noun. */
const resolveGerund: AmbiguityRule = (term, index, terms) =>
  term.concept?.mood === 'progress' &&
  (terms[index - 1]?.tags.preposition ||
    terms[index - 1]?.tags.topic ||
    terms[index + 1]?.tags.copula)
    ? {...term, concept: {...term.concept, mood: undefined, standsAlone: false}}
    : undefined;

/** "IV pole" and "intubation kit" name equipment; "drill an IO" has a verb. */
const resolveEquipment: AmbiguityRule = (term, index, terms) =>
  term.concept &&
  !term.concept.mood &&
  terms[index + 1]?.tags.equipment &&
  !terms[index + 2]?.tags.article
    ? retagTerm(term, 'unknown')
    : undefined;

/** "Amio bolus" is a way to give the drug, not a fluid. */
const resolveBolus: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.bolus) {
    return undefined;
  }
  const isSkipped = (t: Term) => t.quantity || t.route || isPlainFiller(t);
  const isOfDrug =
    isDrug(findPrevious(terms, index, isSkipped)) ||
    isDrug(findNext(terms, index, isSkipped));
  return isOfDrug ? retagTerm(term, 'descriptor', 'bolus') : undefined;
};

/** A fluid that a drug is given in or through is no bolus. */
const resolveCarrier: AmbiguityRule = (term, index, terms) =>
  term.concept?.type === 'fluid' &&
  findPrevious(terms, index, t => t.quantity || t.tags.of || isModifier(t))
    ?.tags.routeMarker
    ? retagTerm(term, 'descriptor')
    : undefined;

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
  const hasOwnVerb = next?.tags.copula || next?.tags.in || next?.tags.place;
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
const resolveRoute: AmbiguityRule = (term, index, terms) => {
  if (term.concept?.mood || !(term.route || term.concept?.type === 'access')) {
    return undefined;
  }
  return isRoute(terms, index)
    ? {...retagTerm(term, 'filler'), route: term.route}
    : {...term, route: undefined};
};

/** "I've got a femoral" is a pulse, unless it says where a line is. */
const resolveArtery: AmbiguityRule = (term, index, terms) => {
  if (term.concept?.type !== 'pulse' || !term.site) {
    return undefined;
  }
  const isSkipped = (t: Term) => !t.concept && !t.tags.subject;
  const isSite = [findPrevious, findNext].some(
    find => find(terms, index, isSkipped)?.concept?.type === 'access',
  );
  return isSite ? {...term, concept: undefined} : undefined;
};

/** For a term with a concept, in order of precedence. */
export const CONCEPT_RULES = [
  resolveUnknownCompound,
  resolveGerund,
  resolveEquipment,
  resolveBolus,
  resolveCarrier,
  resolveRoute,
  resolveArtery,
];
