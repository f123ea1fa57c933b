import {
  createAccessContent,
  createAirwayContent,
  createProcedureContent,
} from '@modules/codes/helpers/createContent';
import {findLast} from '@modules/codes/helpers/findLast';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {Clause} from '../lexicon/types';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  isDefinite,
  standsAlone,
  type Matcher,
  type Statement,
} from './evidence';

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
