import {createTimestamp} from '@helpers/timestamp';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';
import type {Result, TimeBounds} from '../types';
import {clampToBounds, formatBoundsError} from './timeBounds';

type PickedTime = {hour: number; minute: number; second: number};

/** The instants within a day of `referenceMs` at which a clock at `utcOffsetMin` reads `picked`. */
function getCandidates(
  {hour, minute, second}: PickedTime,
  utcOffsetMin: number,
  referenceMs: number,
): number[] {
  const timeOfDayMs =
    hour * HOUR_MS + (minute - utcOffsetMin) * MINUTE_MS + second * SECOND_MS;
  const previousMs =
    timeOfDayMs + Math.floor((referenceMs - timeOfDayMs) / DAY_MS) * DAY_MS;
  return [previousMs, previousMs + DAY_MS];
}

/**
 * Resolves a wall-clock time to the epoch milliseconds inside `bounds`. A time
 * in the first or last minute clamps to the bound. If several instants match
 * (a repeated daylight-saving hour, a code of several days), the nearest to
 * `referenceMs` wins: pass the event's own time when editing.
 */
export function resolvePickedTime(
  picked: PickedTime,
  bounds: TimeBounds,
  referenceMs = bounds.latest.epochMs,
): Result<number> {
  const offsetsMin = new Set([
    bounds.earliest.utcOffsetMin,
    bounds.latest.utcOffsetMin,
  ]);
  const [nearestMs] = [...offsetsMin]
    .flatMap(offsetMin =>
      getCandidates(picked, offsetMin, referenceMs).filter(
        timeMs =>
          offsetsMin.size === 1 ||
          createTimestamp(timeMs).utcOffsetMin === offsetMin,
      ),
    )
    .flatMap(timeMs => clampToBounds(timeMs, bounds, MINUTE_MS) ?? [])
    .sort(
      (first, second) =>
        Math.abs(first - referenceMs) - Math.abs(second - referenceMs),
    );
  return nearestMs === undefined
    ? {error: formatBoundsError(bounds)}
    : {value: nearestMs};
}
