import type {EventContent} from '../eventContent';
import type {LogEvent} from '../types';
import {isVoided} from './eventPredicates';
import {findLast} from './findLast';
import {isSameDrug} from './findMergeTarget';
import {MERGE_WINDOW_MS} from './mergeWindows';

/** True for a non-voided bolus of `drugId` or of another of its salts. */
export function isBolusOf(event: LogEvent, drugId: string): boolean {
  return (
    event.ordinal !== null &&
    !isVoided(event) &&
    isSameDrug(event, drugId, true)
  );
}

/** A bolus within the merge window of `occurredAtMs`, which `content` may duplicate. */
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
      isBolusOf(event, content.catalogId),
  );
}
