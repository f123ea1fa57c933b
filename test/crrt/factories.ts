import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS} from '@helpers/timeUnits';
import {createEmptyPlan} from '@modules/crrt/helpers/planTransitions';

/** The default time of `createTestServices`. */
export const START_MS = Date.parse('2027-01-10T10:00:00');

export function createIoItem(direction, rateMlH, overrides = {}) {
  const category = direction === 'in' ? 'tubeFeed' : 'urine';
  return {category, direction, name: null, rateMlH, ...overrides};
}

export function createVolume({dueInHours = 2, ...overrides} = {}) {
  return {
    id: 'volume',
    kind: 'prbc',
    name: '',
    volumeMl: 300,
    dueAt: createTimestamp(START_MS + dueInHours * HOUR_MS),
    status: 'pending',
    ...overrides,
  };
}

/** By default: remove 1,000 mL in 20 h, with 100 mL/h in and 50 mL/h out. */
export function createPlan({
  goalNetMl = -1000,
  balanceToDateMl = 0,
  hoursLeft = 20,
  downtimeMin = 0,
  startMs = START_MS,
  ...overrides
} = {}) {
  return {
    ...createEmptyPlan('initial'),
    window: {
      goalNetMl,
      balanceToDateMl,
      downtimeMin,
      startedAt: createTimestamp(startMs),
      balanceRecordedAt: createTimestamp(startMs),
      endsAt: createTimestamp(startMs + hoursLeft * HOUR_MS),
    },
    ioItems: [createIoItem('in', 100), createIoItem('out', 50)],
    ...overrides,
  };
}

export function createDrip(overrides = {}) {
  return {
    bedId: 'initial',
    kind: 'drip',
    isEffluent: false,
    name: 'Norepinephrine',
    volumeMl: 250,
    concentration: {amount: 4, amountUnit: 'mg', volumeMl: 250},
    doseUnit: 'mcg/kg/min',
    hungAt: createTimestamp(START_MS),
    rateMlH: 30,
    ...overrides,
  };
}
