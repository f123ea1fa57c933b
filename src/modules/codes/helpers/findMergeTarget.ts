import {SECOND_MS} from '@helpers/timeUnits';
import {findDrug} from '@modules/catalog/helpers/drugs';
import type {EventContent} from '../eventContent';
import type {CodeState, LogEvent, Mention} from '../types';
import {getEventsSince} from './eventHistory';
import {
  getActiveMentions,
  isCompletion,
  isStateContent,
  isVoided,
} from './eventPredicates';
import {isUncompletedOrder} from './getReviewReasons';
import {COMPRESSION_CYCLE_MS} from './timers';

export const MERGE_WINDOW_MS = 90 * SECOND_MS;
export const SHOCK_MERGE_WINDOW_MS = 30 * SECOND_MS;
/** How long an order waits for its completion. */
export const ORDER_WINDOW_MS = 150 * SECOND_MS;

export function getMergeWindowMs({type}: EventContent): number {
  return type === 'shock' ? SHOCK_MERGE_WINDOW_MS : MERGE_WINDOW_MS;
}

function getDistanceMs(event: LogEvent | Mention, mention: Mention): number {
  return Math.abs(mention.occurredAt.epochMs - event.occurredAt.epochMs);
}

/** True if `event` is `drugId`, or a salt that a bare word such as "calcium" also names. */
export function isSameDrug(
  event: LogEvent,
  drugId: string,
  isSaltUnspecified = false,
): boolean {
  if (event.type !== 'drug') {
    return false;
  }
  if (event.catalogId === drugId) {
    return true;
  }
  const mergeGroup = findDrug(drugId)?.mergeGroup;
  return (
    mergeGroup !== undefined &&
    mergeGroup === findDrug(event.catalogId)?.mergeGroup &&
    (isSaltUnspecified ||
      getActiveMentions(event).every(mention => mention.isSaltUnspecified))
  );
}

/** "tibia" and "right tibia" are one site; "left tibia" and "right tibia" are two. */
function isCompatibleSite(first: string | null, second: string | null) {
  if (first === null || second === null) {
    return true;
  }
  const [firstSite, secondSite] = [first.toLowerCase(), second.toLowerCase()];
  return firstSite.includes(secondSite) || secondSite.includes(firstSite);
}

function isSameSubject(event: LogEvent, mention: Mention): boolean {
  const {content} = mention;
  switch (content.type) {
    case 'drug':
      return (
        event.type === 'drug' &&
        event.isInfusion === content.isInfusion &&
        isSameDrug(event, content.catalogId, mention.isSaltUnspecified)
      );
    case 'shock':
      return (
        event.type === 'shock' &&
        (event.isSynchronized === content.isSynchronized ||
          // "Shock delivered" also completes a cardioversion.
          (event.isSynchronized && mention.source === 'voice'))
      );
    case 'access':
      return (
        event.type === 'access' &&
        event.catalogId === content.catalogId &&
        isCompatibleSite(event.site, content.site)
      );
    case 'airway':
    case 'fluid':
      return (
        event.type === content.type && event.catalogId === content.catalogId
      );
    case 'diagnostic':
    case 'procedure':
      return (
        event.type === content.type &&
        event.label === content.label &&
        isUncompletedOrder(event, getActiveMentions(event))
      );
    default:
      return false;
  }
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

function isWithinWindow(event: LogEvent, mention: Mention, state: CodeState) {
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

function findRepeatedState(state: CodeState, content: EventContent) {
  const {rhythmEvent, compressionsEvent} = state;
  if (content.type === 'rhythm' && content.rhythm === rhythmEvent?.rhythm) {
    return rhythmEvent;
  }
  if (
    content.type === 'compressions' &&
    content.action === compressionsEvent?.action
  ) {
    return compressionsEvent;
  }
  return content.type === 'rosc' ? state.roscEvent : null;
}

function findStateTarget(
  state: CodeState,
  mention: Mention,
  clockSegment: number,
) {
  const event = findRepeatedState(state, mention.content);
  // ROSC cannot begin twice, so its repeat merges for as long as it lasts.
  if (event?.type === 'rosc') {
    return state.hasArrestSignInRosc ? null : event;
  }
  if (event?.clockSegment !== clockSegment) {
    return null;
  }
  const distanceMs = getDistanceMs(event, mention);
  // "Continue compressions" while charging must not postpone the 2:00 alert.
  const isRepeat =
    event.type === 'compressions' && event.action === 'start'
      ? distanceMs < COMPRESSION_CYCLE_MS
      : distanceMs <= MERGE_WINDOW_MS;
  return isRepeat ? event : null;
}

/**
 * The nearest event that `mention` may be about, before `startsNewEvent` is
 * applied. `state` is the state at the mention's time.
 */
export function findMergeTarget(
  events: readonly LogEvent[],
  state: CodeState,
  mention: Mention,
  clockSegment: number,
): LogEvent | null {
  if (isStateContent(mention.content)) {
    return findStateTarget(state, mention, clockSegment);
  }
  const sinceMs = mention.occurredAt.epochMs - ORDER_WINDOW_MS;
  return getEventsSince(events, clockSegment, sinceMs)
    .filter(
      event =>
        !isVoided(event) &&
        isSameSubject(event, mention) &&
        isWithinWindow(event, mention, state),
    )
    .reduce<LogEvent | null>(
      (nearest, event) =>
        nearest &&
        getDistanceMs(nearest, mention) < getDistanceMs(event, mention)
          ? nearest
          : event,
      null,
    );
}
