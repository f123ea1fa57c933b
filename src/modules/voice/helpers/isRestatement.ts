import {MINUTE_MS} from '@helpers/timeUnits';
import {getAmount, isDifferentAmount} from '@modules/codes/helpers/amounts';
import {
  isUnconfirmedOrder,
  isVoided,
} from '@modules/codes/helpers/eventPredicates';
import {findLast} from '@modules/codes/helpers/findLast';
import {getMergeWindowMs} from '@modules/codes/helpers/mergeWindows';
import {getHighestOrdinal} from '@modules/codes/helpers/startsNewEvent';
import type {LogEvent} from '@modules/codes/types';
import type {RecordCommand} from '../types';
import {
  FOLLOW_UP_WINDOW_MS,
  isRecent,
  RECENT_EVENT_COUNT,
  REFERENCE_WINDOW_MS,
  type PendingContext,
} from './followUps';

/** The shortest usual interval between two doses of a drug. */
const DOSE_INTERVAL_MS = 3 * MINUTE_MS;

/** "Yes, it's in" after "is the epi in". */
function isAnswer(
  {content}: RecordCommand,
  {question}: PendingContext,
  nowMs: number,
): boolean {
  return (
    content.type === 'drug' &&
    question !== undefined &&
    isRecent(question.spokenAtMs, nowMs, FOLLOW_UP_WINDOW_MS) &&
    question.drugIds.includes(content.catalogId)
  );
}

/**
 * True if `command` tells again of a logged dose or shock, too late to merge
 * with it: "that was the third shock", "second epi is in", "amio's been given".
 */
export function isRestatement(
  command: RecordCommand,
  events: readonly LogEvent[],
  pending: PendingContext,
  nowMs: number,
): boolean {
  const {content, cues} = command;
  const latest = findLast(
    events.slice(-RECENT_EVENT_COUNT),
    event =>
      event.label === content.label &&
      event.ordinal !== null &&
      !isVoided(event),
  );
  if (!latest || cues.kind === 'order') {
    return false;
  }
  const ageMs = nowMs - latest.occurredAt.epochMs;
  if (cues.kind === 'readBack') {
    return (
      cues.ordinal === getHighestOrdinal(latest) &&
      ageMs > REFERENCE_WINDOW_MS &&
      !(cues.isInProgress && isUnconfirmedOrder(latest))
    );
  }
  const couldBeSameEvent =
    ageMs > getMergeWindowMs(latest) &&
    ageMs < DOSE_INTERVAL_MS &&
    !isUnconfirmedOrder(latest) &&
    !cues.isRepeat &&
    !(content.type === 'drug' && content.isInfusion) &&
    !isDifferentAmount(getAmount(content), getAmount(latest));
  const refersBack =
    cues.ordinal === undefined
      ? content.type === 'drug' &&
        (command.isPastTense === true || isAnswer(command, pending, nowMs))
      : cues.ordinal <= getHighestOrdinal(latest);
  return couldBeSameEvent && refersBack;
}
