type DecimalError = 'empty' | 'ambiguous' | 'negative' | 'invalid';
type DecimalResult = {value: number} | {error: DecimalError};

const MAX_LENGTH = 24;
/** `25,000` and `25.000` are 25 in some locales and 25000 in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.000)$/;
/** `1,000,000`, `1,000.5` and `25 000` can only be grouped thousands. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed, non-negative number with either decimal separator. */
export function parseDecimal(input: string): DecimalResult {
  // Only full-width forms and spaces are folded: NFKC would also turn `5²` into `52`.
  const text = input
    .replace(/[\s\uff0c-\uff19]/g, character => character.normalize('NFKC'))
    .trim();
  if (text === '') {
    return {error: 'empty'};
  }
  if (text.length > MAX_LENGTH) {
    return {error: 'invalid'};
  }
  if (/^[-−]/.test(text)) {
    return {error: 'negative'};
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return {error: 'ambiguous'};
  }
  if (GROUPED_PATTERN.test(text)) {
    return {value: Number(text.replace(/[, ]/g, ''))};
  }
  return DECIMAL_PATTERN.test(text)
    ? {value: Number(text.replace(',', '.'))}
    : {error: 'invalid'};
}
