import {set} from 'date-fns/set';
import {subDays} from 'date-fns/subDays';
import type {Stores} from '@app/createStores';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';
import type {Outcome} from '@modules/codes/types';
import type {FakeClock} from '../fakes/createFakeClock';
import {
  ASYSTOLE_ARREST,
  VF_ARREST,
  VT_ARREST,
  type Step,
} from './sampleCodeScripts';

type SampleCode = {
  startedAtMs: number;
  steps: readonly Step[];
  durationMin: number;
  outcome: Outcome;
};

/** Writes three ended codes: two from three days ago, and one from an hour ago. */
export function writeSampleCodes({codeStore}: Stores, clock: FakeClock) {
  const nowMs = clock.getNowMs();
  const getEarlierDayMs = (hours: number, minutes: number) =>
    set(subDays(nowMs, 3), {hours, minutes}).getTime();

  function writeCode({startedAtMs, steps, durationMin, outcome}: SampleCode) {
    clock.setTime(startedAtMs);
    const store = codeStore.startCode();
    [...steps]
      .sort(([first], [second]) => first - second)
      .forEach(([offsetSeconds, runStep]) => {
        clock.setTime(startedAtMs + offsetSeconds * SECOND_MS);
        runStep(store);
      });
    clock.setTime(startedAtMs + durationMin * MINUTE_MS);
    store.endCode(outcome);
  }

  writeCode({
    startedAtMs: getEarlierDayMs(14, 5),
    steps: VT_ARREST,
    durationMin: 9,
    outcome: 'transferred',
  });
  writeCode({
    startedAtMs: getEarlierDayMs(21, 47),
    steps: ASYSTOLE_ARREST,
    durationMin: 34,
    outcome: 'death',
  });
  writeCode({
    startedAtMs: nowMs - HOUR_MS,
    steps: VF_ARREST,
    durationMin: 18,
    outcome: 'rosc',
  });
}
