import {minutesInHour} from 'date-fns/constants';
import {HOUR_MS} from '@helpers/timeUnits';
import type {
  ActivePlan,
  CrrtWindow,
  IoDirection,
  IoItem,
  ScheduledVolume,
} from '../types';

export type PullCalculation = {
  hoursLeft: number;
  /** `hoursLeft` less the downtime. */
  runningHours: number;
  inRateMlH: number;
  outRateMlH: number;
  scheduledMl: number;
  /** The balance at the end of the window with no pull. */
  unassistedBalanceMl: number;
  /** Negative if the patient ends below goal with no pull. */
  removalMl: number;
  /** Never negative. */
  pullMlH: number;
};

/** Without this, an exact 0 can display as 0.00000000000011 or as a warning. */
export function dropFloatError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

export function getHoursLeft(window: CrrtWindow): number {
  return (window.endsAt.epochMs - window.balanceRecordedAt.epochMs) / HOUR_MS;
}

export function sumIoRates(
  items: readonly IoItem[],
  direction: IoDirection,
): number {
  return items
    .filter(item => item.direction === direction)
    .reduce((totalMlH, item) => totalMlH + item.rateMlH, 0);
}

/** Overdue and given volumes count, since the balance does not include them yet. */
export function isVolumeCounted(
  {status, dueAt}: ScheduledVolume,
  window: CrrtWindow,
): boolean {
  return status === 'pending'
    ? dueAt.epochMs <= window.endsAt.epochMs
    : status === 'given';
}

/**
 * Evaluated at `balanceRecordedAt`, never at the current time: against the
 * clock, the pull would climb with nothing changed. Null if no running time is left.
 */
export function calculatePull(
  {window, ioItems, scheduledVolumes}: ActivePlan,
  dripRateMlH: number,
): PullCalculation | null {
  const hoursLeft = getHoursLeft(window);
  const runningHours = hoursLeft - window.downtimeMin / minutesInHour;
  if (dropFloatError(runningHours) <= 0) {
    return null;
  }
  const inRateMlH = sumIoRates(ioItems, 'in') + dripRateMlH;
  const outRateMlH = sumIoRates(ioItems, 'out');
  const scheduledMl = scheduledVolumes
    .filter(volume => isVolumeCounted(volume, window))
    .reduce((totalMl, volume) => totalMl + volume.volumeMl, 0);
  const unassistedBalanceMl = dropFloatError(
    window.balanceToDateMl + (inRateMlH - outRateMlH) * hoursLeft + scheduledMl,
  );
  const removalMl = dropFloatError(unassistedBalanceMl - window.goalNetMl);

  return {
    hoursLeft,
    runningHours,
    inRateMlH,
    outRateMlH,
    scheduledMl,
    unassistedBalanceMl,
    removalMl,
    pullMlH: Math.max(0, removalMl) / runningHours,
  };
}
