import {retagTerm} from '../lexicon/createTerm';
import {findNext, findPrevious, isModifier} from '../termQueries';
import type {AmbiguityRule} from './ambiguityRule';

const MAX_SHOCK_NUMBER = 12;
const IV_GAUGES = [14, 16, 18, 20, 22, 24];

/** "200 joules delivered" is a shock that is not named. */
const resolveEnergy: AmbiguityRule = (term, index, terms) => {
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

/** "Shock two" is the second shock. */
const resolveShockNumber: AmbiguityRule = (term, index, terms) => {
  const {quantity} = term;
  const isOrdinal =
    quantity &&
    !quantity.unit &&
    quantity.value <= MAX_SHOCK_NUMBER &&
    terms[index - 1]?.concept?.type === 'shock' &&
    !terms[index + 1]?.tags.of;
  return isOrdinal
    ? {...retagTerm(term, 'trailing'), ordinal: quantity.value}
    : undefined;
};

/** "An 18 in the left AC" names an IV by its gauge. */
const resolveGauge: AmbiguityRule = (term, index, terms) => {
  const {quantity} = term;
  const isGauge =
    quantity &&
    !quantity.unit &&
    IV_GAUGES.includes(quantity.value) &&
    terms[index + 1]?.tags.in &&
    !findPrevious(terms, index, isModifier)?.concept &&
    findNext(terms, index + 1, t => !t.site && isModifier(t))?.site;
  const concept = {type: 'access', id: 'iv', isGeneric: true} as const;
  return isGauge ? {...retagTerm(term), concept} : undefined;
};

/** "Shocked x3" counts. */
const resolveMultiplier: AmbiguityRule = (term, index, terms) =>
  term.quantity && !term.quantity.unit && terms[index - 1]?.tags.times
    ? {...term, quantity: {...term.quantity, unit: 'count'}}
    : undefined;

/** For a term with a quantity. */
export const QUANTITY_RULES = [
  resolveEnergy,
  resolveShockNumber,
  resolveGauge,
  resolveMultiplier,
];
