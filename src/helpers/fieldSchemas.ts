import {z} from 'zod';
import {messages} from '@locales/messages';
import {formatMessage} from './formatMessage';
import {formatNumber} from './formatNumber';
import {parseDecimal} from './parseDecimal';

export type NumberRules = {
  /** Inclusive lower bound. Without it, the value must be greater than 0. */
  min?: number;
  max: number;
  /** Shown in the range message. */
  unit?: string;
  isInteger?: boolean;
};

const {validation} = messages.common;

function findRuleViolation(value: number, rules: NumberRules): string | null {
  const {min, max, unit = '', isInteger} = rules;
  const limits = {min: formatNumber(min ?? 0), max: formatNumber(max), unit};
  if (min === undefined && value === 0) {
    return validation.zero;
  }
  if (value < (min ?? 0) || value > max) {
    const template =
      min === undefined ? validation.aboveMax : validation.outOfRange;
    return formatMessage(template, limits).trim();
  }
  return isInteger && !Number.isInteger(value) ? validation.notInteger : null;
}

function convertNumberText(
  text: string,
  rules: NumberRules,
  context: z.RefinementCtx,
): number {
  const result = parseDecimal(text);
  if ('error' in result) {
    context.addIssue(
      formatMessage(validation[result.error], {
        text: text.trim(),
        asInteger: text.replace(/\D/g, ''),
        asDecimal: Number(text.replace(',', '.')),
      }),
    );
    return z.NEVER;
  }
  const violation = findRuleViolation(result.value, rules);
  if (violation !== null) {
    context.addIssue(violation);
  }
  return result.value;
}

/** Converts the text of a `NumberField` to a number. */
export function createNumberSchema(rules: NumberRules) {
  return z
    .string()
    .transform((text, context) => convertNumberText(text, rules, context));
}

/** Like `createNumberSchema`, but blank text converts to null. */
export function createOptionalNumberSchema(rules: NumberRules) {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? null : convertNumberText(text, rules, context),
    );
}

/** Trims the text of a `TextField`, which may be blank. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(
      maxLength,
      formatMessage(validation.tooLong, {max: formatNumber(maxLength)}),
    );
}

/** Trims the text of a required `TextField`. */
export function createTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, validation.required);
}
