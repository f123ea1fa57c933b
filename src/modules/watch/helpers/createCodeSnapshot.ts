import {MINUTE_MS} from '@helpers/timeUnits';
import {
  COMPRESSION_CYCLE_MS,
  getLastEpinephrineMs,
} from '@modules/codes/helpers/timers';
import type {CodeLog} from '@modules/codes/types';
import type {CodeSnapshot} from '../types';

/** The watches decode times as integers. */
function roundTime(timeMs: number | null): number | null {
  return timeMs === null ? null : Math.round(timeMs);
}

export function createCodeSnapshot(
  {code, state}: CodeLog,
  epinephrineIntervalMin: number,
): CodeSnapshot {
  const {compressions, roscEvent} = state;
  return {
    id: code.id,
    startedAt: Math.round(code.startedAt.epochMs),
    compressionsDueAt:
      compressions.status === 'running'
        ? Math.round(compressions.sinceMs) + COMPRESSION_CYCLE_MS
        : null,
    compressionsPausedAt:
      compressions.status === 'paused'
        ? Math.round(compressions.sinceMs)
        : null,
    roscAt: roundTime(roscEvent?.occurredAt.epochMs ?? null),
    lastEpinephrineAt: roundTime(getLastEpinephrineMs(state)),
    epinephrineIntervalMs: epinephrineIntervalMin * MINUTE_MS,
  };
}
