import type {EventContent} from '../eventContent';
import type {LogEvent} from '../types';
import {isVoided} from './eventPredicates';
import {findLast} from './findLast';
import {isSameDrug, MERGE_WINDOW_MS} from './findMergeTarget';

/** A logged bolus that a bolus `content` at `occurredAtMs` may duplicate: the same drug or another salt, within the merge window. */
export function findNearbyDose(
  events: readonly LogEvent[],
  content: EventContent,
  occurredAtMs: number,
): LogEvent | undefined {
  if (content.type !== 'drug' || content.isInfusion) {
    return undefined;
  }
  return findLast(
    events,
    event =>
      Math.abs(event.occurredAt.epochMs - occurredAtMs) <= MERGE_WINDOW_MS &&
      event.ordinal !== null &&
      !isVoided(event) &&
      isSameDrug(event, content.catalogId, true),
  );
}
