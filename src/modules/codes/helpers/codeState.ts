import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import {isShockableRhythm} from '@modules/catalog/helpers/rhythms';
import type {
  CodeCounts,
  CodeState,
  CompressionState,
  EventOfType,
  LogEvent,
  StoredEvent,
} from '../types';
import {
  getActiveMentions,
  isArrestSign,
  isDefibrillation,
  isEntryToReview,
  isUnreviewedVoiceNote,
  isVoided,
} from './eventPredicates';

export const INITIAL_CODE_STATE: CodeState = {
  compressions: {status: 'notStarted'},
  compressionsEvent: null,
  isPulseCheckPending: false,
  roscEvent: null,
  hasArrestSignInRosc: false,
  rhythmEvent: null,
  shockCount: 0,
  lastEnergyJ: null,
  lastDoses: {},
  eventCount: 0,
  reviewCount: 0,
  latestEntry: null,
};

const PULSE_FOUND = {isPulseCheckPending: false, compressionsEvent: null};

/** The number of boluses of `drugId`. */
export function getDoseCount(state: CodeState, drugId: string): number {
  return state.lastDoses[drugId]?.ordinal ?? 0;
}

export function getCodeCounts(state: CodeState): CodeCounts {
  return {
    eventCount: state.eventCount,
    shockCount: state.shockCount,
    epinephrineCount: getDoseCount(state, EPINEPHRINE_ID),
    reviewCount: state.reviewCount,
  };
}

/** The values of `event` that depend on `state`, the state before it. */
export function getDerivedFields(
  state: CodeState,
  event: StoredEvent,
): Pick<LogEvent, 'ordinal' | 'isRearrest'> {
  if (isVoided(event)) {
    return {ordinal: null, isRearrest: false};
  }
  if (event.type === 'drug' && !event.isInfusion) {
    const ordinal = getDoseCount(state, event.catalogId) + 1;
    return {ordinal, isRearrest: false};
  }
  return {
    ordinal: isDefibrillation(event) ? state.shockCount + 1 : null,
    isRearrest:
      event.type === 'compressions' &&
      event.action === 'start' &&
      state.roscEvent !== null,
  };
}

function getCycleNumber(compressions: CompressionState): number {
  return compressions.status === 'notStarted' ? 0 : compressions.cycleNumber;
}

function pauseCompressions(
  {compressions}: CodeState,
  event: LogEvent,
): CompressionState {
  return compressions.status === 'paused'
    ? compressions
    : {
        status: 'paused',
        cycleNumber: getCycleNumber(compressions),
        sinceMs: event.occurredAt.epochMs,
      };
}

function getCompressionsChanges(
  state: CodeState,
  event: EventOfType<'compressions'>,
): Partial<CodeState> {
  const timeMs = event.occurredAt.epochMs;
  if (event.action === 'start') {
    const cycleNumber = getCycleNumber(state.compressions) + 1;
    return {
      compressions: {status: 'running', cycleNumber, sinceMs: timeMs},
      compressionsEvent: event,
      isPulseCheckPending: false,
      roscEvent: null,
      hasArrestSignInRosc: false,
    };
  }
  // "Still has a pulse" merges into the earlier ROSC event, so it is found there.
  const isPulseConfirmed =
    state.roscEvent !== null &&
    getActiveMentions(state.roscEvent)
      .slice(1)
      .some(mention => mention.occurredAt.epochMs >= timeMs);
  return {
    compressions: pauseCompressions(state, event),
    compressionsEvent: event,
    ...(event.isPulseCheck && {isPulseCheckPending: true, rhythmEvent: null}),
    ...(isPulseConfirmed && PULSE_FOUND),
  };
}

/** During ROSC, a perfusing rhythm or a cardioversion answers a pulse check. */
function getRoscChanges(state: CodeState, event: LogEvent): Partial<CodeState> {
  if (state.roscEvent === null) {
    return {};
  }
  if (isArrestSign(event)) {
    return {hasArrestSignInRosc: true};
  }
  const isPulseUnknown =
    event.type === 'rhythm' && isShockableRhythm(event.rhythm);
  return isPulseUnknown ? {} : PULSE_FOUND;
}

function getClinicalChanges(
  state: CodeState,
  event: LogEvent,
): Partial<CodeState> {
  switch (event.type) {
    case 'compressions':
      return getCompressionsChanges(state, event);
    case 'rosc':
      return {
        ...PULSE_FOUND,
        compressions: pauseCompressions(state, event),
        roscEvent: event,
        hasArrestSignInRosc: false,
        rhythmEvent: null,
      };
    case 'rhythm':
      return {...getRoscChanges(state, event), rhythmEvent: event};
    case 'shock':
      return {
        ...getRoscChanges(state, event),
        rhythmEvent: null,
        ...(isDefibrillation(event) && {
          shockCount: state.shockCount + 1,
          lastEnergyJ: event.energyJ ?? state.lastEnergyJ,
        }),
      };
    case 'drug':
      return event.isInfusion
        ? {}
        : {lastDoses: {...state.lastDoses, [event.catalogId]: event}};
    default:
      return {};
  }
}

function isUndoable(event: LogEvent): boolean {
  return (
    event.impliedByMentionId === null &&
    event.type !== 'voiceGap' &&
    !isUnreviewedVoiceNote(event)
  );
}

/** The state after `event`, given the state before it. */
export function reduceCodeState(state: CodeState, event: LogEvent): CodeState {
  if (isVoided(event)) {
    return state;
  }
  const isLatestEntry =
    isUndoable(event) && event.sequence > (state.latestEntry?.sequence ?? -1);
  return {
    ...state,
    ...getClinicalChanges(state, event),
    eventCount: state.eventCount + 1,
    reviewCount: state.reviewCount + (isEntryToReview(event) ? 1 : 0),
    latestEntry: isLatestEntry ? event : state.latestEntry,
  };
}
