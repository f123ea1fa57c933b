import {FLUID_ORDERS, SHIFT_DURATION_MIN} from './shiftScript';
import {simulateApp} from './simulateApp';
import {simulateReference} from './simulateReference';

const BAG_WARNING_MIN = 30;
const referenceStates = simulateReference();

/** The largest difference between two series of states, in the values that `select` returns. */
function getMaxError(actualStates, expectedStates, select) {
  const expectedValues = expectedStates.flatMap(select);
  return actualStates
    .flatMap(select)
    .map((value, index) => Math.abs(value - expectedValues[index]))
    .reduce((maxError, error) => Math.max(maxError, error));
}

const selectHourly = states =>
  states.filter(
    (_, minute) => minute % 60 === 0 && minute < SHIFT_DURATION_MIN,
  );

test('the reference model starts from the pull of the orders', () => {
  // (150 + 1200 + (40 + 30 + 9 + 9.6 - 25) * 12 + 300 + 320) / 11.25
  expect(referenceStates[0].pullMlH).toBeCloseTo(242.951);
});

test('the reference model ends at the goal', () => {
  expect(referenceStates.at(-1).balanceMl).toBeCloseTo(FLUID_ORDERS.goalNetMl);
});

describe.each([
  // At minute 340 a new 250 mL bag runs at 45 mL/h for 333 min 20 s.
  ['starts', '2027-03-13T19:00:00-05:00', 'Empty at 07:13'],
  ['ends', '2027-11-06T19:00:00-04:00', 'Empty at 05:13'],
])('the night that daylight saving %s', (_, startTime, expectedFinishText) => {
  const appStates = simulateApp(startTime, referenceStates);

  test('each dose gives the expected rate', () => {
    expect(
      getMaxError(appStates, referenceStates, state => state.ratesMlH),
    ).toBeCloseTo(0, 6);
  });

  test('each bag holds the expected volume at each minute', () => {
    expect(
      getMaxError(appStates, referenceStates, state => state.volumesMl),
    ).toBeCloseTo(0, 6);
  });

  test('each running bag alerts 30 min before it finishes', () => {
    const startMs = Date.parse(startTime);
    const expectedStates = referenceStates.map(
      ({volumesMl, ratesMlH}, minute) => ({
        alertTimesMs: ratesMlH.map((rateMlH, index) => {
          const finishMin = minute + (60 * volumesMl[index]) / rateMlH;
          return rateMlH === 0
            ? undefined
            : startMs + (finishMin - BAG_WARNING_MIN) * 60_000;
        }),
      }),
    );
    const selectAlertTimes = state =>
      state.alertTimesMs.map(fireAtMs => fireAtMs ?? 0);

    expect(
      getMaxError(appStates, expectedStates, selectAlertTimes),
    ).toBeLessThan(1);
  });

  test('an empty time beyond the clock change is in the new local time', () => {
    expect(appStates[340].finishTexts[0]).toBe(expectedFinishText);
  });

  test('each hourly balance gives the expected pull', () => {
    expect(
      selectHourly(appStates).map(state => state.result.calculation.pullMlH),
    ).toEqual(
      selectHourly(referenceStates).map(state =>
        expect.closeTo(state.pullMlH, 4),
      ),
    );
  });

  test('the window ends after 12 elapsed hours', () => {
    expect(appStates.findIndex(state => state.result.status !== 'ready')).toBe(
      SHIFT_DURATION_MIN,
    );
  });
});
