import type {MentionCues} from '@modules/codes/eventContent';
import {createShockContent} from '@modules/codes/helpers/createContent';
import {findLast} from '@modules/codes/helpers/findLast';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {Clause} from '../lexicon/types';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  standsAlone,
  type Matcher,
  type Statement,
} from './evidence';
import {isEnergy} from './plausibility';

function findEnergy({terms}: Clause): number | undefined {
  return findLast(
    terms,
    ({quantity}) => quantity !== undefined && isEnergy(quantity),
  )?.quantity?.value;
}

export function createShockRecord(
  statement: Statement,
  cues?: Partial<MentionCues>,
) {
  const isSynchronized = statement.concept.id === 'cardioversion';
  const content = createShockContent(findEnergy(statement), {isSynchronized});
  return createRecord(statement, content, cues);
}

export const matchShock: Matcher = statement => {
  const isAtEnergy =
    findEnergy(statement) !== undefined &&
    countUnknownWords(statement) <= 1 &&
    statement.verbs.length === 0;
  // "Shock him" and "shock the patient" use the noun as a verb.
  const isOrder =
    statement.terms[0] === statement.head &&
    !statement.concept.mood &&
    statement.verbs.length === 0 &&
    statement.terms.every(
      term =>
        term === statement.head ||
        term.tags.filler ||
        term.tags.subject ||
        term.tags.determiner ||
        (term.quantity && isEnergy(term.quantity)) ||
        term.tags.repeat,
    );
  const isEvent =
    hasVerbOf(statement, ['administer', 'perform']) ||
    isAtEnergy ||
    isOrder ||
    standsAlone(statement);
  return isEvent && findVerbs(statement, ['stop']).length === 0
    ? [createShockRecord(statement, isOrder ? {kind: 'order'} : {})]
    : [];
};

export const matchCharge: Matcher = statement => {
  if (hasTag(statement, 'failure')) {
    return [{kind: 'charge', energyJ: null}];
  }
  const energyJ = findEnergy(statement);
  return energyJ === undefined ? [] : [{kind: 'charge', energyJ}];
};
