import fc from 'fast-check';
import {
  createNumberSchema,
  createOptionalNumberSchema,
} from '@helpers/fieldSchemas';
import {formatNumber, formatNumberInput} from '@helpers/formatNumber';
import {parseDecimal} from '@helpers/parseDecimal';

test.each([
  ['0.5', 0.5],
  ['.5', 0.5],
  ['0,5', 0.5],
  [' 80 ', 80],
  ['5.', 5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['25 000', 25000],
  ['1,000.5', 1000.5],
  ['１２', 12],
])('parseDecimal reads "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({value});
});

test.each([
  ['', 'empty'],
  ['25,000', 'ambiguous'],
  ['25.000', 'ambiguous'],
  ['-5', 'negative'],
  ['1e3', 'invalid'],
  ['1/2', 'invalid'],
  ['1 5', 'invalid'],
  ['1.2.3', 'invalid'],
  ['1 g', 'invalid'],
  ['5²', 'invalid'],
  ['9'.repeat(400), 'invalid'],
])('parseDecimal rejects case %# as expected', (text, error) => {
  expect(parseDecimal(text)).toEqual({error});
});

test('prefilled text parses back to the same number', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1e9}), thousandths => {
      const value = thousandths / 1000;
      expect(parseDecimal(formatNumberInput(value))).toEqual({value});
    }),
  );
});

test.each([
  [0.5, undefined, '0.5'],
  [1, 2, '1'],
  [25000, undefined, '25,000'],
  [0.0125, undefined, '0.0125'],
  [14.44, 1, '14.4'],
  [0.004, 1, '0.004'],
])('formatNumber(%d, %s) is %s', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test('a nonzero value never displays as 0', () => {
  fc.assert(
    fc.property(fc.double({min: 1e-12, max: 1, noNaN: true}), value => {
      expect(formatNumber(value, 0)).not.toBe('0');
    }),
  );
});

test.each([
  ['401', 'Enter 1–400 kg'],
  ['25,000', '25,000 can be read two ways. Type 25000 or 25'],
])('a number field explains why "%s" is rejected', (text, expected) => {
  const result = createNumberSchema({min: 1, max: 400, unit: 'kg'}).safeParse(
    text,
  );

  expect(result.error.issues[0].message).toBe(expected);
});

test('a blank optional number is null', () => {
  expect(createOptionalNumberSchema({max: 10}).parse(' ')).toBeNull();
});

test.each([
  [12.25, 1, 12.3],
  [-62.5, 0, -63],
  [1.005, 2, 1.01],
  [0.125, 1, 0.13],
])(
  'formatNumber(%d, %d) leaves no tie for Intl to round',
  (value, fractionDigits, expected) => {
    const format = jest.fn();
    const formatGetter = jest
      .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
      .mockReturnValue(format);
    formatNumber(value, fractionDigits);
    formatGetter.mockRestore();

    expect(format).toHaveBeenCalledWith(expected);
  },
);
