const EXACT_FRACTION_DIGITS = 9;

const formatsByFractionDigits = new Map<number, Intl.NumberFormat>();

// Constructing an Intl.NumberFormat is far slower than calling one.
function getNumberFormat(maximumFractionDigits: number): Intl.NumberFormat {
  const numberFormat =
    formatsByFractionDigits.get(maximumFractionDigits) ??
    new Intl.NumberFormat('en-US', {maximumFractionDigits});
  formatsByFractionDigits.set(maximumFractionDigits, numberFormat);
  return numberFormat;
}

/** Multiplies by a power of ten in decimal, where 1.005 × 100 is exactly 100.5. */
function shiftDecimalPoint(value: number, digitCount: number): number {
  const [mantissa, exponent] = value.toExponential().split('e');
  return Number(`${mantissa}e${Number(exponent) + digitCount}`);
}

/** Hermes on iOS rounds a tie to even: its Intl formats 12.25 as 12.2, and Android's as 12.3. */
function roundHalfAwayFromZero(value: number, fractionDigits: number): number {
  if (Number.isInteger(value) || !Number.isFinite(value)) {
    return value;
  }
  const scaled = Math.round(shiftDecimalPoint(Math.abs(value), fractionDigits));
  return Math.sign(value) * shiftDecimalPoint(scaled, -fractionDigits);
}

/**
 * ISMP style: a leading zero, no trailing zero, grouped thousands. A magnitude
 * below 1 keeps two significant digits, so a nonzero value never displays as 0.
 */
export function formatNumber(
  value: number,
  fractionDigits = EXACT_FRACTION_DIGITS,
): string {
  if (value === 0) {
    return '0';
  }
  const magnitude = Math.abs(value);
  const requiredDigits =
    magnitude < 1 ? 1 - Math.floor(Math.log10(magnitude)) : 0;
  const digits = Math.min(20, Math.max(fractionDigits, requiredDigits));
  return getNumberFormat(digits).format(roundHalfAwayFromZero(value, digits));
}

/** `1,000 mL` */
export function formatQuantity(
  value: number,
  unit: string,
  fractionDigits?: number,
): string {
  return `${formatNumber(value, fractionDigits)} ${unit}`;
}

/** The initial text of a number field: ungrouped, and empty for null. */
export function formatNumberInput(
  value: number | null,
  fractionDigits?: number,
): string {
  return value === null
    ? ''
    : formatNumber(value, fractionDigits).replaceAll(',', '');
}
