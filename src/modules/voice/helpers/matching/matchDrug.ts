import {createDrugContent} from '@modules/codes/helpers/createContent';
import type {RecordCommand} from '../../types';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {Quantity, Term, VerbFamily} from '../lexicon/types';
import {findNext, findPrevious, getDoseUnit, hasDoseUnit} from '../termQueries';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  isBareName,
  isDefinite,
  type Matcher,
  type Statement,
} from './evidence';
import {isPlausibleDose, STATED_DOSE_TOLERANCE} from './plausibility';

const VERB_FAMILIES: readonly VerbFamily[] = [
  'administer',
  'start',
  'infuse',
  'perform',
];
/** How far outside its range a number that merely stands near the drug is a dose. */
const NEARBY_DOSE_TOLERANCE = 1.5;

function isDose(statement: Statement, term: Term, index: number): boolean {
  const {quantity} = term;
  if (!quantity || quantity.per || quantity.value <= 0) {
    return false;
  }
  if (quantity.unit) {
    return getDoseUnit(quantity.unit) !== undefined;
  }
  const {terms, concept} = statement;
  const isStated = terms[index + 1]?.tags.of || term.tags.corrected;
  // "At 14" is a time or a rate.
  const isExcluded = terms[index - 1]?.tags.at || quantity.denominator;
  const tolerance = isStated ? STATED_DOSE_TOLERANCE : NEARBY_DOSE_TOLERANCE;
  return !isExcluded && isPlausibleDose(concept.id, quantity, tolerance);
}

/** A corrected number outranks the others, and a mass outranks a volume. */
function findDose(statement: Statement): Quantity | undefined {
  const {terms, head} = statement;
  const doses = terms.filter((term, index) => isDose(statement, term, index));
  const isBesideHead = (term: Term) =>
    [findPrevious, findNext].some(
      find =>
        find(
          terms,
          terms.indexOf(term),
          t =>
            t.tags.of ||
            t.route ||
            t.tags.inertNumber ||
            t.quantity?.unit === 'percent',
        ) === head,
    );
  return (
    doses.find(term => term.tags.corrected) ??
    doses.find(({quantity}) => quantity?.unit && quantity.unit !== 'mL') ??
    doses.find(isBesideHead) ??
    // A volume elsewhere in the clause is the flush or the diluent.
    doses.find(({quantity}) => !quantity?.unit)
  )?.quantity;
}

/** "Two amps", "half an amp", "1 mg per kilo", or a number that cannot be the dose. */
function hasUnconvertedAmount({terms, head}: Statement): boolean {
  const headIndex = terms.indexOf(head);
  return terms.some(({quantity, unit}, index) => {
    if (!quantity || quantity.per) {
      // A unit alone means that its number was not heard.
      return quantity !== undefined || getDoseUnit(unit) !== undefined;
    }
    const isBesideHead =
      Math.abs(index - headIndex) === 1 || terms[index + 1]?.tags.of;
    const isAmount = quantity.unit
      ? quantity.unit === 'container' || quantity.unit === 'mmol'
      : isBesideHead;
    return isAmount && quantity.value !== 1;
  });
}

function isInfusion(statement: Statement, dose: Quantity | undefined): boolean {
  const {terms, concept} = statement;
  if (
    hasTag(statement, 'infusion') ||
    terms.some(term => term.quantity?.per === 'duration')
  ) {
    return true;
  }
  const infusionVerbs = findVerbs(statement, ['start', 'infuse']);
  // "Start levo at 5 mics" leaves out "per minute".
  const hasRate =
    infusionVerbs.length > 0 &&
    terms.some(
      (term, index) => hasDoseUnit(term.quantity) && terms[index - 1]?.tags.at,
    );
  const isSustained = infusionVerbs.some(
    ({tags}) => !tags.weak && (tags.infuse || !tags.order),
  );
  if (concept.isInfusion) {
    const isBolus =
      hasTag(statement, 'bolus') ||
      (dose !== undefined && hasVerbOf(statement, ['administer']));
    return isSustained || !isBolus;
  }
  const isBolusDose = dose && isPlausibleDose(concept.id, dose);
  return (
    concept.isInfusible === true && (hasRate || (isSustained && !isBolusDose))
  );
}

export function createDrugRecord(statement: Statement): RecordCommand {
  const {terms, concept} = statement;
  const dose = findDose(statement);
  const content = createDrugContent(concept.id, {
    dose: dose?.value,
    unit: getDoseUnit(dose?.unit),
    route: terms.find(term => term.route)?.route,
    isInfusion: isInfusion(statement, dose),
  });
  return createRecord(statement, content, {
    ...(!dose &&
      hasUnconvertedAmount(statement) && {hasUnconvertedAmount: true}),
    ...(concept.isGeneric && {isSaltUnspecified: true}),
  });
}

/** "Sarah 1 mg epi" is an order, but "the dose of epi is 1 mg" and "calcium is 1.1" are not. */
function isDoseReadBack(statement: Statement): boolean {
  const {terms, head} = statement;
  const headIndex = terms.indexOf(head);
  const hasAmount =
    findDose(statement) !== undefined ||
    terms.some(({quantity}) => quantity?.per || quantity?.unit === 'container');
  return (
    hasAmount &&
    countUnknownWords(statement) <= 1 &&
    !terms.some(
      (term, index) =>
        term.tags.copula &&
        (index > headIndex
          ? !terms[index - 1]?.tags.subject
          : terms[index - 1]?.tags.portion),
    ) &&
    !hasVerbOf(statement, ['possess', 'result', 'resume', 'observe'])
  );
}

export const matchDrug: Matcher = statement => {
  // "There's amio in the line" says where a drug is.
  const isExistential =
    statement.terms.some(({tags}) => tags.subject && tags.possess) &&
    !isDefinite(statement) &&
    !hasTag(statement, 'progress');
  if (isExistential || hasVerbOf(statement, ['stop'])) {
    return [];
  }
  const isEvent =
    hasVerbOf(statement, VERB_FAMILIES) ||
    isDoseReadBack(statement) ||
    isBareName(statement);
  return isEvent ? [createDrugRecord(statement)] : [];
};
