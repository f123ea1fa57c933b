import {MINUTE_MS} from '@helpers/timeUnits';
import type {ActivePlan, CrrtPlan, CrrtWindow} from '../types';
import {
  calculatePull,
  dropFloatError,
  type PullCalculation,
} from './calculatePull';

export const BALANCE_LIFETIME_MS = 60 * MINUTE_MS;
/** Allows for the corrections of a network-set clock. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

type WindowPhase = 'fresh' | 'stale' | 'ended';

export type PullResult =
  | {status: 'windowEnded' | 'noRunningTime' | 'dripsChanged' | 'editedStale'}
  | {status: 'ready'; calculation: PullCalculation};

export function isPlanActive(plan: CrrtPlan): plan is ActivePlan {
  return plan.window !== null;
}

/** A balance from the future is stale too: the clock was set back, so its age is unknown. */
export function getWindowPhase(window: CrrtWindow, nowMs: number): WindowPhase {
  if (nowMs >= window.endsAt.epochMs) {
    return 'ended';
  }
  const ageMs = nowMs - window.balanceRecordedAt.epochMs;
  return ageMs >= BALANCE_LIFETIME_MS || ageMs < -CLOCK_TOLERANCE_MS
    ? 'stale'
    : 'fresh';
}

/**
 * Under a stale balance only an unchanged plan has a pull. A drip cannot wait
 * for a balance as an edit does, so a changed drip intake withholds the pull.
 */
export function getPullResult(
  plan: ActivePlan,
  dripRateMlH: number,
  nowMs: number,
  isEdited = false,
): PullResult {
  const phase = getWindowPhase(plan.window, nowMs);
  if (phase === 'ended') {
    return {status: 'windowEnded'};
  }
  if (phase === 'stale' && isEdited) {
    return {status: 'editedStale'};
  }
  const calculation = calculatePull(plan, dripRateMlH);
  if (calculation === null) {
    return {status: 'noRunningTime'};
  }
  const haveDripsChanged =
    dropFloatError(dripRateMlH - plan.savedDripRateMlH) !== 0;
  return phase === 'stale' && haveDripsChanged
    ? {status: 'dripsChanged'}
    : {status: 'ready', calculation};
}
