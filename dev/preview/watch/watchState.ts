import {
  MAX_EVENTS_PER_REQUEST,
  PROTOCOL_VERSION,
  type CodeSnapshot,
  type StateMessage,
  type SyncRequest,
  type WatchAction,
  type WatchEvent,
} from '@modules/watch/types';

// The reference for WatchState.swift and WatchState.kt. `nowMs` is on the watch's clock.

const MAX_ROUND_TRIP_MS = 2000;

/** What a watch keeps on disk. */
export type WatchState = {
  revision: number;
  /** The phone's clock minus the watch's. */
  clockOffsetMs: number;
  code: CodeSnapshot | null;
  /** Unacknowledged taps, oldest first. */
  queue: readonly WatchEvent[];
};

export const INITIAL_WATCH_STATE: WatchState = {
  revision: 0,
  clockOffsetMs: 0,
  code: null,
  queue: [],
};

/** Keeps the current offset unless the round trip disproves it, so timers do not jitter. */
function estimateClockOffsetMs(
  {clockOffsetMs}: WatchState,
  {sentAt, requestSentAt}: StateMessage,
  nowMs: number,
): number {
  if (requestSentAt === null) {
    return clockOffsetMs;
  }
  const roundTripMs = nowMs - requestSentAt;
  const minOffsetMs = sentAt - nowMs;
  const isUsable = roundTripMs >= 0 && roundTripMs <= MAX_ROUND_TRIP_MS;
  const isConsistent =
    clockOffsetMs >= minOffsetMs && clockOffsetMs <= minOffsetMs + roundTripMs;
  return isUsable && !isConsistent
    ? minOffsetMs + Math.floor(roundTripMs / 2)
    : clockOffsetMs;
}

/** Acknowledgements apply in any order; the code only from a higher revision. */
export function applyMessage(
  state: WatchState,
  message: StateMessage,
  nowMs: number,
): WatchState {
  const queue = state.queue.filter(
    ({id}) => !message.acknowledgedIds.includes(id),
  );
  if (message.revision <= state.revision) {
    return {...state, queue};
  }
  return {
    revision: message.revision,
    clockOffsetMs: estimateClockOffsetMs(state, message, nowMs),
    code: message.code,
    queue,
  };
}

export function enqueueTap(
  state: WatchState,
  {id, action}: {id: string; action: WatchAction},
  nowMs: number,
): WatchState {
  if (!state.code) {
    return state;
  }
  const occurredAt = nowMs + state.clockOffsetMs;
  const event = {id, codeId: state.code.id, action, occurredAt};
  return {...state, queue: [...state.queue, event]};
}

export function createRequest(state: WatchState, nowMs: number): SyncRequest {
  return {
    version: PROTOCOL_VERSION,
    type: 'sync',
    sentAt: nowMs,
    revision: state.revision,
    events: state.queue.slice(0, MAX_EVENTS_PER_REQUEST),
  };
}

/** Counts queued taps, so that a dose given while disconnected is not prompted again. */
export function getLastEpinephrineAt({code, queue}: WatchState): number | null {
  const times = queue
    .filter(event => event.codeId === code?.id)
    .filter(event => event.action === 'epinephrine')
    .map(event => event.occurredAt)
    .concat(code?.lastEpinephrineAt ?? []);
  return times.length > 0 ? Math.max(...times) : null;
}

/** Null before the first dose and during ROSC. */
export function getEpinephrineDueAt(state: WatchState): number | null {
  const {code} = state;
  const lastDoseAt = getLastEpinephrineAt(state);
  return code && code.roscAt === null && lastDoseAt !== null
    ? lastDoseAt + code.epinephrineIntervalMs
    : null;
}
