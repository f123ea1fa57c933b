import type {RecordCommand, VoiceCommand} from '../../types';
import {countUnknownWords, hasTag} from '../clauseQueries';
import type {ClassifiedClause, ConceptType} from '../lexicon/types';
import {
  findVerbs,
  hasVerbOf,
  isAlreadyGiven,
  type Matcher,
  type Statement,
} from './evidence';
import {matchCompressions, matchPulseCheck} from './matchCompressions';
import {createDrugRecord, matchDrug} from './matchDrug';
import {
  matchDiagnostic,
  matchObservation,
  matchPulse,
  matchRhythm,
  matchRosc,
} from './matchFindings';
import {matchFluid} from './matchFluid';
import {matchFragment} from './matchFragment';
import {matchAccess, matchAirway, matchProcedure} from './matchProcedures';
import {createShockRecord, matchCharge, matchShock} from './matchShock';

const matchNothing: Matcher = () => [];

const matchTimer: Matcher = statement => {
  const [verb] = findVerbs(statement, ['start', 'stop']);
  const action = verb?.tags.stop ? 'stop' : 'start';
  const label = statement.concept.id || null;
  return verb ? [{kind: 'timer', action, label}] : [];
};

const MATCHERS: Record<ConceptType, Matcher> = {
  drug: matchDrug,
  otherDrug: matchNothing,
  shock: matchShock,
  charge: matchCharge,
  rhythm: matchRhythm,
  pulse: matchPulse,
  rosc: matchRosc,
  lostPulse: () => [{kind: 'lostPulse'}],
  compressions: matchCompressions,
  pulseCheck: matchPulseCheck,
  airway: matchAirway,
  access: matchAccess,
  fluid: matchFluid,
  diagnostic: matchDiagnostic,
  procedure: matchProcedure,
  observation: matchObservation,
  timer: matchTimer,
  flush: matchNothing,
};

function createCancellableRecord(statement: Statement): RecordCommand | null {
  switch (statement.concept.type) {
    case 'drug':
      return createDrugRecord(statement);
    case 'shock':
      return createShockRecord(statement);
    default:
      return null;
  }
}

/** "Hold the epi", "don't shock", "I didn't give the epi" and "scratch that epi". */
function matchCancellation(statement: Statement): VoiceCommand[] {
  const {blocker, terms, head, verbs} = statement;
  const isStopped = hasVerbOf(statement, ['stop']) && !statement.concept.mood;
  const isProhibited =
    terms[0]?.tags.prohibition === true &&
    verbs.every(verb => verb.tags.administer && verb.tags.order) &&
    countUnknownWords(statement) === 0;
  const isOmitted =
    hasTag(statement, 'omission') && !hasTag(statement, 'questionTag');
  const isScratched = terms[0]?.tags.undo === true && terms[0] !== head;
  const isCancelled = blocker
    ? blocker === 'negation' && (isProhibited || isScratched || isOmitted)
    : isStopped;
  // "Don't give another" leaves the earlier order in place.
  const record =
    isCancelled &&
    !hasTag(statement, 'repeat') &&
    createCancellableRecord(statement);
  if (!record) {
    return [];
  }
  const {content, cues} = record;
  return [
    isScratched
      ? {kind: 'scratch', content}
      : {kind: 'cancelOrder', content, cues},
  ];
}

/** Turns one classified clause into commands. */
export function matchClause(
  clause: ClassifiedClause,
  isTyped: boolean,
): VoiceCommand[] {
  const {head, blocker} = clause;
  if (!head?.concept) {
    return matchFragment(clause);
  }
  const {concept} = head;
  const statement = {...clause, head, concept, isTyped};
  if (concept.type === 'drug' && isAlreadyGiven(clause)) {
    const {content} = createDrugRecord(statement);
    return [{kind: 'complete', content}];
  }
  const cancellation = matchCancellation(statement);
  // Charging is preparation, and its energy is wanted all the same.
  const isAllowed =
    !blocker ||
    (concept.type === 'charge' &&
      (blocker === 'preparation' ||
        blocker === 'future' ||
        (blocker === 'negation' && hasTag(clause, 'failure'))));
  return cancellation.length === 0 && isAllowed
    ? MATCHERS[concept.type](statement)
    : cancellation;
}
