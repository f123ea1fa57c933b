import {findDrug} from '@modules/catalog/helpers/drugs';
import type {EventContent} from '../eventContent';
import type {CodeState, LogEvent, Mention} from '../types';
import {getEventsSince} from './eventHistory';
import {getActiveMentions, isStateContent, isVoided} from './eventPredicates';
import {isUncompletedOrder} from './getReviewReasons';
import {
  getDistanceMs,
  getMergeWindowMs,
  isWithinWindow,
  ORDER_WINDOW_MS,
} from './mergeWindows';
import {COMPRESSION_CYCLE_MS} from './timers';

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
      : distanceMs <= getMergeWindowMs(event);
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
