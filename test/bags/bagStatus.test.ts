import fc from 'fast-check';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {
  getBagStatus,
  getBagTone,
  getRemainingMl,
  sortBagsByUrgency,
} from '@modules/bags/helpers/bagStatus';
import {
  applyDetails,
  applyMeasuredVolume,
  applyNextBag,
  applyRate,
} from '@modules/bags/helpers/bagTransitions';
import {
  describeBagRate,
  describeBagStatus,
  describeFinishTime,
  describeRemainingVolume,
} from '@modules/bags/helpers/describeBag';
import {createTestStores, NOREPINEPHRINE} from './bagFactories';

const {hangBag, clock} = createTestStores();
const getTimeMs = hourCount => clock.getNowMs() + hourCount * HOUR_MS;

test('250 mL at 40 mL/h for 5.5 h, then at 10 mL/h, has 3 h left', () => {
  const bag = applyRate(hangBag({rateMlH: 40}), 10, getTimeMs(5.5));
  expect(describeBagStatus(bag, getTimeMs(5.5))).toBe('3 h 0 m');
});

test.each([
  [120 * MINUTE_MS + 1, '2 h 1 m', 'success'],
  [120 * MINUTE_MS, '2 h 0 m', 'warning'],
  [30 * MINUTE_MS + 1, '0 h 31 m', 'warning'],
  [30 * MINUTE_MS, '0 h 30 m', 'danger'],
  [1, '0 h 1 m', 'danger'],
  [0, 'Empty', 'danger'],
])('%i ms before it empties, the badge is %s, %s', (leadMs, label, tone) => {
  const bag = hangBag();
  const nowMs = getTimeMs(2.5) - leadMs;
  expect(describeBagStatus(bag, nowMs)).toBe(label);
  expect(getBagTone(getBagStatus(bag, nowMs))).toBe(tone);
});

test('the remaining volume is the integral of every rate', () => {
  const segment = fc.tuple(fc.nat(200), fc.nat(90));
  fc.assert(
    fc.property(fc.array(segment, {maxLength: 20}), segments => {
      let bag = hangBag({volumeMl: 1000});
      let nowMs = getTimeMs(0);
      let infusedMl = 0;
      for (const [rateMlH, durationMin] of segments) {
        bag = applyRate(bag, rateMlH, nowMs);
        nowMs += durationMin * MINUTE_MS;
        infusedMl += (rateMlH * durationMin) / 60;
      }
      expect(getRemainingMl(bag, nowMs)).toBeCloseTo(
        Math.max(0, 1000 - infusedMl),
      );
    }),
  );
});

test('a paused bag keeps its volume', () => {
  const bag = applyRate(hangBag(), 0, getTimeMs(1));
  expect(getRemainingMl(bag, getTimeMs(9))).toBe(150);
  expect(describeBagStatus(bag, getTimeMs(9))).toBe('Paused');
});

test('empty outranks paused, and keeps the time at which the bag emptied', () => {
  const bag = applyRate(hangBag(), 0, getTimeMs(3));
  expect(describeBagStatus(bag, getTimeMs(4))).toBe('Empty');
  expect(describeFinishTime(bag, getTimeMs(4))).toBe('Empty since 12:30');
});

test('a clock that moves back adds no volume or time', () => {
  const bag = hangBag();
  expect(getRemainingMl(bag, getTimeMs(-1))).toBe(250);
  expect(describeBagStatus(bag, getTimeMs(-1))).toBe('2 h 30 m');
});

test('an effluent bag counts to full', () => {
  const bag = hangBag({isEffluent: true, volumeMl: 5000, rateMlH: 2000});
  expect(describeRemainingVolume(bag, getRemainingMl(bag, getTimeMs(2)))).toBe(
    '4,000 mL collected',
  );
  expect(describeBagStatus(bag, getTimeMs(2.5))).toBe('Full');
});

test('a finish time more than a shift away names its day', () => {
  expect(describeFinishTime(hangBag({rateMlH: 10}), getTimeMs(0))).toBe(
    'Empty at 11:00 (Tomorrow)',
  );
});

test('the finish time follows a daylight-saving change', () => {
  const hungAt = createTimestamp(Date.parse('2027-03-14T01:00:00'));
  expect(describeFinishTime(hangBag({hungAt}), hungAt.epochMs)).toBe(
    'Empty at 04:30',
  );
});

test('bags sort soonest empty first and paused last', () => {
  const bags = [0, 10, 100].map(rateMlH => hangBag({rateMlH}));
  expect(sortBagsByUrgency(bags).map(bag => bag.rateMlH)).toEqual([100, 10, 0]);
});

test('a next bag of another concentration keeps the dose', () => {
  const bag = hangBag(NOREPINEPHRINE);
  const concentration = {...bag.concentration, amount: 16};
  expect(describeBagRate(applyNextBag(bag, {...bag, concentration}), 80)).toBe(
    '7.5 mL/h · 0.1 mcg/kg/min',
  );
});

test('editing the volume of a titrated bag keeps what has run', () => {
  const bag = applyRate(hangBag(), 10, getTimeMs(1));
  const editedBag = applyDetails(bag, {...bag, volumeMl: 500});
  expect(getRemainingMl(editedBag, getTimeMs(2))).toBe(390);
});

test('editing the volume keeps a measured volume', () => {
  const bag = applyMeasuredVolume(hangBag(), 80, getTimeMs(1));
  const editedBag = applyDetails(bag, {...bag, volumeMl: 500});
  expect(getRemainingMl(editedBag, getTimeMs(1))).toBe(80);
});
