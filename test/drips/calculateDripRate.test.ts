import {readFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {calculateDose} from '@modules/bags/helpers/calculateDose';
import {DOSE_UNITS} from '@modules/bags/types';
import {calculateDripRate} from '@modules/drips/helpers/calculateDripRate';

const publishedCases = readFileSync(
  path.join(__dirname, '../fixtures/drips/published-cases.jsonl'),
  'utf8',
)
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

const createRange = (min, max) => fc.double({min, max, noNaN: true});
const inputs = fc.record({
  dose: createRange(0.001, 10_000),
  weightKg: createRange(1, 400),
  amount: createRange(0.01, 100_000),
  volumeMl: createRange(1, 5000),
});
const getAmountUnit = doseUnit =>
  doseUnit.startsWith('units') ? 'units' : 'mg';

const heparin = {
  dose: 18,
  doseUnit: 'units/kg/h',
  weightKg: 80,
  amount: 25_000,
  amountUnit: 'units',
  volumeMl: 250,
};

test.each(publishedCases)(
  '$dose $doseUnit is $expectedRateMlH mL/h ($source)',
  ({expectedRateMlH, toleranceMlH, source: _source, ...input}) => {
    expect(
      Math.abs(calculateDripRate(input) - expectedRateMlH),
    ).toBeLessThanOrEqual(toleranceMlH);
  },
);

test('a per-hour unit has no factor of 60', () => {
  expect(calculateDripRate(heparin)).toBeCloseTo(14.4, 9);
});

test('a per-kg unit without a weight throws', () => {
  expect(() => calculateDripRate({...heparin, weightKg: null})).toThrow(
    /weightKg null/,
  );
});

test('mass and units do not convert into each other', () => {
  expect(() => calculateDripRate({...heparin, amountUnit: 'mg'})).toThrow(
    'amountUnit mg cannot be converted to units',
  );
});

test.each(DOSE_UNITS)('dose to rate to dose round-trips in %s', doseUnit => {
  fc.assert(
    fc.property(inputs, ({dose, ...input}) => {
      const basis = {...input, doseUnit, amountUnit: getAmountUnit(doseUnit)};
      const rateMlH = calculateDripRate({...basis, dose});
      expect(calculateDose(rateMlH, basis).value / dose).toBeCloseTo(1, 9);
    }),
  );
});

test.each([
  ['mcg/kg/min', 'mcg/min', weightKg => weightKg],
  ['mcg/kg/min', 'mcg/kg/h', () => 60],
  ['mcg/min', 'mcg/h', () => 60],
  ['mg/min', 'mcg/min', () => 1000],
  ['mg/min', 'mg/h', () => 60],
  ['mg/kg/h', 'mg/h', weightKg => weightKg],
  ['units/min', 'units/h', () => 60],
  ['units/kg/h', 'units/h', weightKg => weightKg],
])('equivalent doses in %s and %s agree', (doseUnit, otherUnit, getFactor) => {
  fc.assert(
    fc.property(inputs, input => {
      const basis = {...input, amountUnit: getAmountUnit(doseUnit)};
      const dose = input.dose * getFactor(input.weightKg);
      expect(
        calculateDripRate({...basis, doseUnit}) /
          calculateDripRate({...basis, dose, doseUnit: otherUnit}),
      ).toBeCloseTo(1, 9);
    }),
  );
});

test('equivalent amounts in g, mg and mcg agree', () => {
  fc.assert(
    fc.property(inputs, input => {
      const getRate = (factor, amountUnit) =>
        calculateDripRate({
          ...input,
          doseUnit: 'mg/h',
          amount: input.amount * factor,
          amountUnit,
        });
      expect(getRate(1, 'g') / getRate(1e3, 'mg')).toBeCloseTo(1, 9);
      expect(getRate(1, 'g') / getRate(1e6, 'mcg')).toBeCloseTo(1, 9);
    }),
  );
});
