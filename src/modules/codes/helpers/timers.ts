import {MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';
import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import type {CodeState, CompressionState, ProcedureTimer} from '../types';
import {getDoseCount} from './codeState';

export const COMPRESSION_CYCLE_MS = 2 * MINUTE_MS;
/** The time left in a cycle at which "charge" is cued. */
export const CHARGE_CUE_MS = 15 * SECOND_MS;
export const LONG_PAUSE_MS = 10 * SECOND_MS;

type CompressionTimer =
  | {status: 'notStarted'}
  | {
      status: 'running';
      cycleNumber: number;
      phase: 'counting' | 'charge' | 'overdue';
      remainingMs: number;
      overdueMs: number;
    }
  | {
      status: 'paused';
      cycleNumber: number;
      pausedMs: number;
      isLongPause: boolean;
    };

type EpinephrineTimer = {
  doseCount: number;
  lastDoseAtMs: number;
  dueAtMs: number;
  elapsedMs: number;
  /** False during ROSC. */
  isDue: boolean;
};

/** Never negative, also after the device clock moves back. */
export function getElapsedMs(sinceMs: number, nowMs: number): number {
  return Math.max(0, nowMs - sinceMs);
}

export function getProcedureElapsedMs(
  timer: ProcedureTimer,
  nowMs: number,
): number {
  return getElapsedMs(
    timer.startedAt.epochMs,
    timer.pausedAt?.epochMs ?? nowMs,
  );
}

export function getCompressionTimer(
  compressions: CompressionState,
  nowMs: number,
): CompressionTimer {
  if (compressions.status === 'notStarted') {
    return compressions;
  }
  const {status, cycleNumber, sinceMs} = compressions;
  const elapsedMs = getElapsedMs(sinceMs, nowMs);
  if (status === 'paused') {
    const isLongPause = elapsedMs >= LONG_PAUSE_MS;
    return {status, cycleNumber, pausedMs: elapsedMs, isLongPause};
  }
  const remainingMs = Math.max(0, COMPRESSION_CYCLE_MS - elapsedMs);
  const countdownPhase = remainingMs <= CHARGE_CUE_MS ? 'charge' : 'counting';
  return {
    status,
    cycleNumber,
    phase: remainingMs === 0 ? 'overdue' : countdownPhase,
    remainingMs,
    overdueMs: Math.max(0, elapsedMs - COMPRESSION_CYCLE_MS),
  };
}

/** The time of the latest epinephrine bolus, or null before the first. */
export function getLastEpinephrineMs(state: CodeState): number | null {
  return state.lastDoses[EPINEPHRINE_ID]?.occurredAt.epochMs ?? null;
}

/** Null before the first bolus. */
export function getEpinephrineTimer(
  state: CodeState,
  intervalMin: number,
  nowMs: number,
): EpinephrineTimer | null {
  const lastDoseAtMs = getLastEpinephrineMs(state);
  if (lastDoseAtMs === null) {
    return null;
  }
  const dueAtMs = lastDoseAtMs + intervalMin * MINUTE_MS;
  return {
    doseCount: getDoseCount(state, EPINEPHRINE_ID),
    lastDoseAtMs,
    dueAtMs,
    elapsedMs: getElapsedMs(lastDoseAtMs, nowMs),
    isDue: state.roscEvent === null && nowMs >= dueAtMs,
  };
}
