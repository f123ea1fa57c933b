import {SECOND_MS} from '@helpers/timeUnits';
import type {EventContent} from '../eventContent';
import type {CodeState, LogEvent, Mention} from '../types';
import {getActiveMentions, isCompletion} from './eventPredicates';
import {isUncompletedOrder} from './getReviewReasons';

export const MERGE_WINDOW_MS = 90 * SECOND_MS;
const SHOCK_MERGE_WINDOW_MS = 30 * SECOND_MS;
/** How long an order waits for its completion. */
export const ORDER_WINDOW_MS = 150 * SECOND_MS;

export function getMergeWindowMs({type}: EventContent): number {
  return type === 'shock' ? SHOCK_MERGE_WINDOW_MS : MERGE_WINDOW_MS;
}

export function getDistanceMs(
  event: LogEvent | Mention,
  mention: Mention,
): number {
  return Math.abs(mention.occurredAt.epochMs - event.occurredAt.epochMs);
}

/** A shock after the next rhythm check is the next cycle's shock. */
function hasLaterRhythmCheck(shock: LogEvent, state: CodeState): boolean {
  return [state.rhythmEvent, state.compressionsEvent].some(
    check =>
      check &&
      (check.type === 'rhythm' || check.isPulseCheck) &&
      check.occurredAt.epochMs >
        shock.occurredAt.epochMs + SHOCK_MERGE_WINDOW_MS,
  );
}

/** True if `mention`, although outside the merge window, is about the uncompleted `order`. */
function continuesOrder(order: LogEvent, mention: Mention): boolean {
  const mentions = getActiveMentions(order);
  const isBegun = mentions.some(({isInProgress}) => isInProgress);
  // Shocks are 2 min apart, and one that has begun takes seconds.
  const isFurtherShock =
    order.type === 'shock' &&
    getDistanceMs(order, mention) > MERGE_WINDOW_MS &&
    (isBegun || !isCompletion(mention));
  if (isFurtherShock) {
    return false;
  }
  if (isCompletion(mention)) {
    return true;
  }
  if (isBegun || mention.isRepeat) {
    return false;
  }
  // A leader who is still waiting gives the order again.
  return (
    mention.isInProgress === true ||
    (order.type === 'drug' &&
      mentions.some(
        earlier =>
          earlier.kind === 'order' &&
          getDistanceMs(earlier, mention) <= MERGE_WINDOW_MS,
      ))
  );
}

export function isWithinWindow(
  event: LogEvent,
  mention: Mention,
  state: CodeState,
) {
  const distanceMs = getDistanceMs(event, mention);
  if (distanceMs <= getMergeWindowMs(event)) {
    return true;
  }
  return (
    distanceMs <= ORDER_WINDOW_MS &&
    event.occurredAt.epochMs <= mention.occurredAt.epochMs &&
    isUncompletedOrder(event, getActiveMentions(event)) &&
    continuesOrder(event, mention) &&
    !(event.type === 'shock' && hasLaterRhythmCheck(event, state))
  );
}
