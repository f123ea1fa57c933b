import {rhythmSchema} from '@modules/catalog/types';
import {
  createDiagnosticContent,
  createObservationContent,
  createRhythmContent,
  createRoscContent,
} from '@modules/codes/helpers/createContent';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {Quantity} from '../lexicon/types';
import {findNext, findPrevious, hasDoseUnit, isModifier} from '../termQueries';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  isDefinite,
  standsAlone,
  type Matcher,
  type Statement,
} from './evidence';

/** A finding is observed, never ordered. */
const OBSERVED = {kind: 'completion'} as const;
/** These chart a number; a panel such as a blood gas has none. */
const MEASURED_IDS = new Set(['etco2', 'glucose', 'potassium', 'lactate']);
/** A lower glucose is probably in mmol/L. */
const MIN_GLUCOSE_MG_DL = 20;
const MAX_CELSIUS = 45;

/** "That's VF", "he's in VF" and "VF", but not "VF is a shockable rhythm". */
function isStated(statement: Statement): boolean {
  const {terms, head} = statement;
  const headIndex = terms.indexOf(head);
  const complement = terms[headIndex + 1]?.tags.copula
    ? terms[headIndex + 2]
    : undefined;
  const isDefinition = complement?.tags.article || complement?.tags.descriptor;
  const before = findPrevious(
    terms,
    headIndex,
    t => isModifier(t) && !t.tags.subject,
  );
  const isPredicate =
    before?.tags.copula ||
    (before?.tags.in && before !== terms[0]) ||
    before?.tags.present;
  return (
    !isDefinition &&
    !hasDoseUnit(terms[headIndex + 1]?.quantity) &&
    (countUnknownWords(statement) === 0 ||
      (isPredicate === true && !terms[headIndex + 1]?.tags.equipment))
  );
}

export const matchRhythm: Matcher = statement => {
  const isEvent =
    hasVerbOf(statement, ['observe', 'possess']) || isStated(statement);
  const content = createRhythmContent(rhythmSchema.parse(statement.concept.id));
  return isEvent ? [createRecord(statement, content, OBSERVED)] : [];
};

export const matchPulse: Matcher = statement => {
  // A pulse during compressions is not spontaneous.
  const isEvent =
    (hasVerbOf(statement, ['palpate']) ||
      (hasVerbOf(statement, ['possess']) && !isDefinite(statement))) &&
    !statement.verbs.some(({tags}) => tags.observe && !tags.palpate) &&
    !hasTag(statement, 'duringCpr');
  return isEvent
    ? [createRecord(statement, createRoscContent(), OBSERVED)]
    : [];
};

export const matchRosc: Matcher = statement =>
  hasVerbOf(statement, ['possess', 'palpate']) ||
  (isStated(statement) &&
    findVerbs(statement, ['perform', 'start']).length === 0)
    ? [createRecord(statement, createRoscContent(), OBSERVED)]
    : [];

/** The number that follows the name: "glucose is 112", "lactate came back at 11". */
function findReading({terms, head}: Statement): Quantity | undefined {
  const quantity = findNext(
    terms,
    terms.indexOf(head),
    term =>
      term.tags.filler ||
      term.tags.copula ||
      term.tags.descriptor ||
      term.tags.completion,
  )?.quantity;
  return quantity?.unit === 'duration' ? undefined : quantity;
}

export const matchDiagnostic: Matcher = statement => {
  const {id} = statement.concept;
  const reading = findReading(statement);
  const isPerformed =
    statement.concept.mood !== undefined ||
    findVerbs(statement, ['result', 'perform']).some(verb => !verb.tags.order);
  if (!reading && !isPerformed && !standsAlone(statement)) {
    return [];
  }
  const isOtherUnit =
    id === 'glucose' &&
    (reading?.unit === 'mmol' || (reading?.value ?? 0) < MIN_GLUCOSE_MG_DL);
  const content = createDiagnosticContent(
    id,
    MEASURED_IDS.has(id) ? reading?.value : null,
  );
  // The unit was not spoken, so none is charted where it is in doubt.
  const unit = isOtherUnit ? null : content.unit;
  return [createRecord(statement, {...content, unit}, OBSERVED)];
};

export const matchObservation: Matcher = statement => {
  const {id} = statement.concept;
  const reading = findReading(statement);
  if (!reading || (id === 'bloodPressure' && !reading.denominator)) {
    return [];
  }
  const {value, denominator} = reading;
  const text = denominator ? `${value}/${denominator}` : String(value);
  const content = createObservationContent(id, text);
  const isFahrenheit = id === 'temperature' && value > MAX_CELSIUS;
  return [
    createRecord(
      statement,
      isFahrenheit ? {...content, unit: 'F'} : content,
      OBSERVED,
    ),
  ];
};
