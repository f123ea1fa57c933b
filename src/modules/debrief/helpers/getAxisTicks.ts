import {formatDuration} from '@helpers/formatDuration';
import {formatQuantity} from '@helpers/formatNumber';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';

const STEPS_MS = [
  ...[5, 15, 30].map(seconds => seconds * SECOND_MS),
  ...[1, 2, 5, 10, 15, 30].map(minutes => minutes * MINUTE_MS),
  ...[1, 2, 6, 12].map(hours => hours * HOUR_MS),
];

function formatTick(offsetMs: number, stepMs: number): string {
  if (stepMs < MINUTE_MS) {
    return formatDuration(offsetMs);
  }
  return stepMs < HOUR_MS
    ? formatQuantity(offsetMs / MINUTE_MS, 'min')
    : formatQuantity(offsetMs / HOUR_MS, 'h');
}

/** Round times from 0 to `durationMs`, at least `minStepMs` apart. */
export function getAxisTicks(durationMs: number, minStepMs: number) {
  const stepMs =
    STEPS_MS.find(candidateMs => candidateMs >= minStepMs) ??
    Math.ceil(minStepMs / DAY_MS) * DAY_MS;
  return Array.from(
    {length: Math.floor(durationMs / stepMs) + 1},
    (_, index) => ({
      offsetMs: index * stepMs,
      label: formatTick(index * stepMs, stepMs),
    }),
  );
}
