import fc from 'fast-check';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {calculatePull} from '@modules/crrt/helpers/calculatePull';
import {findPullWarning} from '@modules/crrt/helpers/describePull';
import {getPullResult} from '@modules/crrt/helpers/getPullResult';
import {
  applyPlanForm,
  createPlanFormValues,
  planFormSchema,
} from '@modules/crrt/helpers/planForm';
import {
  applyBalanceUpdate,
  applyNextWindow,
} from '@modules/crrt/helpers/planTransitions';
import {createIoItem, createPlan, createVolume, START_MS} from './factories';

const getPull = (overrides, dripRateMlH = 0) =>
  calculatePull(createPlan(overrides), dripRateMlH)?.pullMlH;

describe('calculatePull', () => {
  test.each([
    ['the default plan', {}, 100],
    ['a positive balance', {balanceToDateMl: 400}, 120],
    ['a negative balance', {balanceToDateMl: -400}, 80],
    ['an even goal', {goalNetMl: 0}, 50],
    ['a goal to gain', {goalNetMl: 500}, 25],
    ['downtime', {downtimeMin: 240}, 125],
  ])('%s', (_, overrides, expectedMlH) => {
    expect(getPull(overrides)).toBe(expectedMlH);
  });

  test('adds the drips to the intake', () => {
    expect(getPull({}, 30)).toBe(130);
  });

  test.each([
    ['due in the window', {}, 115],
    ['due at the end of the window', {dueInHours: 20}, 115],
    ['overdue', {dueInHours: -3}, 115],
    ['given', {status: 'given'}, 115],
    ['given ahead of a later window', {status: 'given', dueInHours: 22}, 115],
    ['due after the window', {dueInHours: 21}, 100],
    ['in the balance', {status: 'inBalance'}, 100],
  ])('a volume that is %s', (_, volume, expectedMlH) => {
    expect(getPull({scheduledVolumes: [createVolume(volume)]})).toBe(
      expectedMlH,
    );
  });

  test.each([
    {hoursLeft: 0},
    {hoursLeft: 1, downtimeMin: 60},
    {hoursLeft: 0.1, downtimeMin: 6},
    {hoursLeft: 1, downtimeMin: 90},
  ])('has no result without running time: %j', overrides => {
    expect(calculatePull(createPlan(overrides), 0)).toBeNull();
  });

  test('is exactly 0 when decimal rates cancel', () => {
    const ioItems = [createIoItem('in', 0.1), createIoItem('out', 0.3)];
    expect(getPull({goalNetMl: 0, ioItems}, 0.2)).toBe(0);
  });
});

describe('findPullWarning', () => {
  const findWarning = (overrides, weightKg) =>
    findPullWarning(calculatePull(createPlan(overrides), 0), weightKg, 1.75);

  test('gives the figures of a negative result', () => {
    expect(findWarning({balanceToDateMl: -2500}, null)).toEqual({
      title: 'Net positive expected',
      detail:
        'Even with no pull, the balance ends at −1,500 mL, 500 mL below goal.',
    });
  });

  test('warns above the limit', () => {
    expect(findWarning({}, 50).title).toBe(
      'Above the 1.75 mL/kg/h limit (87 mL/h)',
    );
  });

  test('does not warn at the limit', () => {
    expect(findWarning({goalNetMl: -1800}, 80)).toBeNull();
  });
});

describe('getPullResult', () => {
  const getResult = (elapsedMin, dripRateMlH = 0) =>
    getPullResult(createPlan(), dripRateMlH, START_MS + elapsedMin * MINUTE_MS);

  test('the pull does not change with the clock', () => {
    expect(getResult(19 * 60)).toEqual(getResult(0));
  });

  test('there is no pull from the end of the window', () => {
    expect(getResult(20 * 60).status).toBe('windowEnded');
  });

  test('a titration applies under a fresh balance', () => {
    expect(getResult(59, 20).calculation.pullMlH).toBe(120);
  });

  test('a titration withholds the pull under a stale balance', () => {
    expect(getResult(60, 20).status).toBe('dripsChanged');
  });

  test('a balance from the future is stale', () => {
    expect(getResult(-30, 20).status).toBe('dripsChanged');
  });
});

test('the next window keeps the rates and the volumes that no balance includes', () => {
  const plan = createPlan({
    scheduledVolumes: [
      createVolume({id: 'counted', status: 'inBalance'}),
      createVolume({id: 'given', status: 'given'}),
      createVolume({id: 'later', dueInHours: 22}),
    ],
  });
  const nextPlan = applyNextWindow(
    plan,
    {
      goalNetMl: -900,
      balanceToDateMl: 0,
      windowHours: 12,
      downtimeMin: 0,
      includedVolumeIds: ['given'],
    },
    START_MS + 20 * HOUR_MS,
  );
  expect(calculatePull(nextPlan, 0).pullMlH).toBe(150);
});

test('saving an unchanged form leaves the plan unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -20_000, max: 20_000}),
      fc.integer({min: -50_000, max: 50_000}),
      fc.integer({min: 1, max: 72 * 60}),
      (goalNetMl, balanceToDateMl, minutesLeft) => {
        const plan = createPlan({goalNetMl, balanceToDateMl});
        plan.window.endsAt.epochMs = START_MS + minutesLeft * MINUTE_MS;
        const output = planFormSchema.parse(createPlanFormValues(plan));
        expect(applyPlanForm(plan, output, START_MS + MINUTE_MS)).toEqual(plan);
      },
    ),
  );
});

describe('following the pull hour by hour', () => {
  const hourArbitrary = fc.record({
    volumeMl: fc.constantFrom(0, 0, 50, 300),
    downtimeMin: fc.constantFrom(0, 0, 0, 20, 45),
  });
  const scenarioArbitrary = fc.record({
    goalNetMl: fc.integer({min: -4000, max: 0}),
    balanceToDateMl: fc.integer({min: 0, max: 3000}),
    outRateMlH: fc.integer({min: 0, max: 150}),
    surplusMlH: fc.integer({min: 0, max: 250}),
    hours: fc.array(hourArbitrary, {minLength: 1, maxLength: 24}),
  });

  /** Runs the patient's fluid balance forward, and enters it after every hour. */
  function simulateWindow({hours, outRateMlH, surplusMlH, ...start}) {
    const sumDowntime = fromIndex =>
      hours.slice(fromIndex).reduce((sum, hour) => sum + hour.downtimeMin, 0);
    let plan = createPlan({
      ...start,
      hoursLeft: hours.length,
      downtimeMin: sumDowntime(0),
      ioItems: [
        createIoItem('in', outRateMlH + surplusMlH),
        createIoItem('out', outRateMlH),
      ],
      scheduledVolumes: hours.map(({volumeMl}, index) =>
        createVolume({id: `${index}`, volumeMl, dueInHours: index + 0.5}),
      ),
    });
    let balanceMl = start.balanceToDateMl;
    const pullsMlH = hours.map(({volumeMl, downtimeMin}, index) => {
      const nowMs = START_MS + index * HOUR_MS;
      const {pullMlH} = getPullResult(plan, 0, nowMs).calculation;
      balanceMl += surplusMlH + volumeMl - pullMlH * (1 - downtimeMin / 60);
      plan = applyBalanceUpdate(
        plan,
        {
          balanceToDateMl: balanceMl,
          includedVolumeIds: [`${index}`],
          downtimeMin: sumDowntime(index + 1),
        },
        nowMs + HOUR_MS,
      );
      return pullMlH;
    });
    return {balanceMl, pullsMlH};
  }

  test('ends at the goal', () => {
    fc.assert(
      fc.property(scenarioArbitrary, scenario => {
        expect(simulateWindow(scenario).balanceMl).toBeCloseTo(
          scenario.goalNetMl,
        );
      }),
    );
  });

  test('keeps the same pull while everything goes to plan', () => {
    fc.assert(
      fc.property(scenarioArbitrary, scenario => {
        const {pullsMlH} = simulateWindow(scenario);
        expect(Math.max(...pullsMlH)).toBeCloseTo(Math.min(...pullsMlH));
      }),
    );
  });
});
