import type {LogEvent} from '../types';
import {isUnreviewedVoiceNote, isVoided} from './eventPredicates';

const LATEST_ROW_COUNT = 5;

export type LogRow = {
  /** Stable while a run of voice notes grows. */
  id: string;
  /** For a run of voice notes, the latest. */
  event: LogEvent;
  /** The other notes of the run, oldest first. Empty for any other row. */
  earlierNotes: LogEvent[];
};

/** Voice notes share a row, and so do those discarded in review. */
function isSameRun(first: LogEvent, second: LogEvent): boolean {
  return (
    isUnreviewedVoiceNote(first) &&
    isUnreviewedVoiceNote(second) &&
    isVoided(first) === isVoided(second)
  );
}

/** Builds rows from the end of `events`, newest first. */
function collectRows(
  events: readonly LogEvent[],
  maxRowCount: number,
  isShown: (event: LogEvent) => boolean,
): LogRow[] {
  const rows: LogRow[] = [];
  for (let index = events.length - 1; index >= 0; index -= 1) {
    const event = events[index];
    if (!event || !isShown(event)) {
      continue;
    }
    const row = rows.at(-1);
    if (row && isSameRun(row.event, event)) {
      row.id = event.id;
      row.earlierNotes.push(event);
    } else if (rows.length < maxRowCount) {
      rows.push({id: event.id, event, earlierNotes: []});
    } else {
      break;
    }
  }
  rows.forEach(row => row.earlierNotes.reverse());
  return rows;
}

/** Every row, oldest first, voided events included. */
export function getLogRows(events: readonly LogEvent[]): LogRow[] {
  return collectRows(events, Infinity, () => true).reverse();
}

/** The latest five rows, newest first, without voided events. */
export function getLatestRows(events: readonly LogEvent[]): LogRow[] {
  return collectRows(events, LATEST_ROW_COUNT, event => !isVoided(event));
}
