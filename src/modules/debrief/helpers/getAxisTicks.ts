import {formatQuantity} from '@helpers/formatNumber';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';

const SCALES = [
  {unit: 's', unitMs: SECOND_MS, steps: [5, 15, 30]},
  {unit: 'min', unitMs: MINUTE_MS, steps: [1, 2, 5, 10, 15, 30]},
  {unit: 'h', unitMs: HOUR_MS, steps: [1, 2, 6, 12]},
].flatMap(({steps, ...scale}) => steps.map(step => ({...scale, step})));

/** Round times from 0 to `durationMs`, at least `minStepMs` apart. */
export function getAxisTicks(durationMs: number, minStepMs: number) {
  const {unit, unitMs, step} = SCALES.find(
    scale => scale.step * scale.unitMs >= minStepMs,
  ) ?? {unit: 'd', unitMs: DAY_MS, step: Math.ceil(minStepMs / DAY_MS)};
  const stepMs = step * unitMs;
  return Array.from(
    {length: Math.floor(durationMs / stepMs) + 1},
    (_, index) => ({
      offsetMs: index * stepMs,
      label: index === 0 ? '0' : formatQuantity(index * step, unit),
    }),
  );
}
