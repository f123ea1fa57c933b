import {
  createAccessContent,
  createAirwayContent,
  createCompressionsContent,
  createFluidContent,
  createProcedureContent,
  createPulseCheckContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {findLast} from '@modules/codes/helpers/findLast';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {Clause} from '../lexicon/types';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  isBareName,
  isDefinite,
  standsAlone,
  type Matcher,
  type Statement,
} from './evidence';
import {getVolumeMl, isEnergy, isVolume, MIN_FLUID_ML} from './plausibility';

/** A smaller bare number counts bags or units: "two of saline". */
const MIN_FLUSH_ML = 5;

export function findEnergy({terms}: Clause): number | undefined {
  return findLast(
    terms,
    ({quantity}) => quantity !== undefined && isEnergy(quantity),
  )?.quantity?.value;
}

export function createShockRecord(statement: Statement) {
  const isSynchronized = statement.concept.id === 'cardioversion';
  const content = createShockContent(findEnergy(statement), {isSynchronized});
  return createRecord(statement, content);
}

export const matchShock: Matcher = statement => {
  const isAtEnergy =
    findEnergy(statement) !== undefined &&
    countUnknownWords(statement) <= 1 &&
    statement.verbs.length === 0;
  // "Shock him" and "shock the patient" use the noun as a verb.
  const isImperative =
    statement.terms[0] === statement.head &&
    statement.terms.every(
      term =>
        term === statement.head ||
        term.tags.filler ||
        term.tags.subject ||
        term.tags.determiner ||
        term.tags.repeat,
    );
  const isEvent =
    hasVerbOf(statement, ['administer', 'perform']) ||
    isAtEnergy ||
    isImperative ||
    standsAlone(statement);
  return isEvent && findVerbs(statement, ['stop']).length === 0
    ? [createShockRecord(statement)]
    : [];
};

export const matchCharge: Matcher = statement => {
  const energyJ = findEnergy(statement);
  return energyJ === undefined ? [] : [{kind: 'charge', energyJ}];
};

export const matchFluid: Matcher = statement => {
  const volume = statement.terms.find(
    ({quantity}) => quantity && isVolume(quantity),
  )?.quantity;
  const volumeMl = volume && getVolumeMl(volume);
  const isFlush = volume
    ? getVolumeMl(volume) < MIN_FLUID_ML
    : statement.terms.some(
        ({quantity}, index) =>
          quantity &&
          !quantity.unit &&
          quantity.value >= MIN_FLUSH_ML &&
          statement.terms[index + 1]?.tags.of,
      );
  const hasAmount = statement.terms.some(
    ({quantity}) =>
      quantity && (quantity === volume || quantity.unit === 'units'),
  );
  const isEvent =
    hasVerbOf(statement, ['administer', 'start', 'infuse', 'perform']) ||
    (hasAmount && isBareName(statement)) ||
    standsAlone(statement);
  return isEvent && !isFlush && findVerbs(statement, ['stop']).length === 0
    ? [
        createRecord(
          statement,
          createFluidContent(statement.concept.id, volumeMl),
        ),
      ]
    : [];
};

export const matchCompressions: Matcher = statement => {
  const {id} = statement.concept;
  const [verb] = findVerbs(statement, ['start', 'resume', 'stop']);
  const isDevice = id === 'mechanicalCpr';
  const isOrdered = findVerbs(statement, ['perform']).some(v => v.tags.order);
  const isDeviceOn =
    isDevice &&
    (hasVerbOf(statement, ['place', 'infuse']) || hasTag(statement, 'on'));
  // "The chest" stands for compressions only in "back on the chest".
  if (
    id === 'chest' &&
    !verb?.tags.resume &&
    !(verb && hasTag(statement, 'on'))
  ) {
    return [];
  }
  if (id === 'pause' || verb?.tags.stop) {
    return [createRecord(statement, createCompressionsContent('pause'))];
  }
  if (!(id === 'start' || verb || isOrdered || isDeviceOn)) {
    return [];
  }
  const start = createRecord(statement, createCompressionsContent('start'));
  return isDevice && !verb?.tags.resume
    ? [createRecord(statement, createProcedureContent(id)), start]
    : [start];
};

export const matchPulseCheck: Matcher = statement => {
  const isEvent =
    hasVerbOf(statement, ['perform', 'start']) ||
    (hasVerbOf(statement, ['stop']) && hasTag(statement, 'topic')) ||
    (!hasVerbOf(statement, ['stop']) &&
      !isDefinite(statement) &&
      countUnknownWords(statement) <= 1);
  const isOver = statement.verbs.some(
    verb => verb.tags.completion && verb.start > statement.head.start,
  );
  return isEvent && !isOver
    ? [createRecord(statement, createPulseCheckContent())]
    : [];
};

/** "Right tibia". */
function findSite({terms}: Clause): string | null {
  const site = terms.find(term => term.site)?.site;
  const side = findLast(terms, term => term.side !== undefined)?.side;
  const text = site && (side ? `${side} ${site}` : site);
  return text ? text.charAt(0).toUpperCase() + text.slice(1) : null;
}

/** "IO right tibia" needs no verb. */
function isAtSite(statement: Statement): boolean {
  return findSite(statement) !== null && countUnknownWords(statement) === 0;
}

export const matchAccess: Matcher = statement => {
  // "I've got an IO" reports one; "I've got the IO" holds the kit.
  const isPossessed =
    hasVerbOf(statement, ['possess']) && !isDefinite(statement);
  const isEvent =
    hasVerbOf(statement, ['place', 'start', 'perform']) ||
    isPossessed ||
    isAtSite(statement) ||
    standsAlone(statement);
  const content = createAccessContent(
    statement.concept.id,
    findSite(statement),
  );
  return isEvent ? [createRecord(statement, content)] : [];
};

export const matchAirway: Matcher = statement => {
  const isEvent =
    hasVerbOf(statement, ['place', 'start', 'perform']) ||
    standsAlone(statement);
  return isEvent && findVerbs(statement, ['stop']).length === 0
    ? [createRecord(statement, createAirwayContent(statement.concept.id))]
    : [];
};

export const matchProcedure: Matcher = statement => {
  const {id} = statement.concept;
  if (findVerbs(statement, ['stop']).length > 0) {
    return id === 'pacingStarted'
      ? [createRecord(statement, createProcedureContent('pacingStopped'))]
      : [];
  }
  const isEvent =
    hasVerbOf(statement, ['place', 'start', 'resume', 'perform']) ||
    (id === 'pacingCapture' && hasVerbOf(statement, ['possess', 'palpate'])) ||
    (id === 'pacingStarted' && hasTag(statement, 'on')) ||
    standsAlone(statement);
  return isEvent ? [createRecord(statement, createProcedureContent(id))] : [];
};
