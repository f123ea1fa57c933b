import type {CodeState, LogEvent, StoredEvent} from '../types';
import {
  getDerivedFields,
  INITIAL_CODE_STATE,
  reduceCodeState,
} from './codeState';
import {findLast, findLastIndex} from './findLast';

/** Sorted events, and the state after each, so that a change refolds only what follows it. */
type EventHistory = {
  events: readonly LogEvent[];
  states: readonly CodeState[];
};

/** A point in the log's order. */
export type LogTime = Pick<StoredEvent, 'clockSegment' | 'occurredAt'>;

function compareTimes(first: LogTime, second: LogTime): number {
  return (
    first.clockSegment - second.clockSegment ||
    first.occurredAt.epochMs - second.occurredAt.epochMs
  );
}

function compareEvents(first: StoredEvent, second: StoredEvent): number {
  return compareTimes(first, second) || first.sequence - second.sequence;
}

function deriveEvent(state: CodeState, event: StoredEvent | LogEvent) {
  const fields = getDerivedFields(state, event);
  const isUnchanged =
    'ordinal' in event &&
    event.ordinal === fields.ordinal &&
    event.isRearrest === fields.isRearrest;
  return isUnchanged ? event : {...event, ...fields};
}

/** Keeps the first `keptCount` events of `history` and folds `tail` after them. */
function foldEvents(
  history: EventHistory,
  keptCount: number,
  tail: StoredEvent[],
): EventHistory {
  const events = history.events.slice(0, keptCount);
  const states = history.states.slice(0, keptCount);
  let state = states.at(-1) ?? INITIAL_CODE_STATE;
  for (const storedEvent of tail.sort(compareEvents)) {
    const event = deriveEvent(state, storedEvent);
    state = reduceCodeState(state, event);
    events.push(event);
    states.push(state);
  }
  return {events, states};
}

export function createHistory(events: readonly StoredEvent[]): EventHistory {
  return foldEvents({events: [], states: []}, 0, [...events]);
}

/** Removes `previous`, which `history` must contain, and inserts `next`. */
export function updateHistory(
  history: EventHistory,
  previous: StoredEvent | null,
  next: StoredEvent | null,
): EventHistory {
  const keptCount =
    findLastIndex(
      history.events,
      event =>
        (!previous || compareEvents(event, previous) < 0) &&
        (!next || compareEvents(event, next) < 0),
    ) + 1;
  const tail: StoredEvent[] = history.events
    .slice(keptCount)
    .filter(event => event.sequence !== previous?.sequence);
  return foldEvents(history, keptCount, next ? [...tail, next] : tail);
}

export function getLatestState(history: EventHistory): CodeState {
  return history.states.at(-1) ?? INITIAL_CODE_STATE;
}

/** The state after every event up to and including `time`. */
export function getStateAt(history: EventHistory, time: LogTime): CodeState {
  const index = findLastIndex(
    history.events,
    event => compareTimes(event, time) <= 0,
  );
  return history.states[index] ?? INITIAL_CODE_STATE;
}

/** The events of `clockSegment` from `sinceMs` on, found from the end of the log. */
export function getEventsSince(
  events: readonly LogEvent[],
  clockSegment: number,
  sinceMs: number,
): LogEvent[] {
  const olderIndex = findLastIndex(
    events,
    event =>
      event.clockSegment < clockSegment ||
      (event.clockSegment === clockSegment &&
        event.occurredAt.epochMs < sinceMs),
  );
  return events
    .slice(olderIndex + 1)
    .filter(event => event.clockSegment === clockSegment);
}

/** The clock segment of a time that a person picked. */
export function findClockSegment(
  events: readonly LogEvent[],
  timeMs: number,
): number {
  return (
    findLast(events, event => event.occurredAt.epochMs <= timeMs)
      ?.clockSegment ?? 0
  );
}
