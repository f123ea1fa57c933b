import {startOfMinute} from 'date-fns/startOfMinute';
import {z} from 'zod';
import {createNumberSchema, createTextSchema} from '@helpers/fieldSchemas';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTime} from '@helpers/formatTimestamp';
import {createTimestamp, type Timestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import type {BagKind} from '../types';
import {formatRate} from './formatInfusion';

/** The slowest rate of an infusion pump. It also bounds the finish time. */
const MIN_RATE_ML_H = 0.01;
const MAX_RATES_ML_H: Record<BagKind, number> = {drip: 999, crrt: 20_000};
const RATE_TOLERANCE_ML_H = 1e-9;

const {validation} = messages.bags;

export const bagNameSchema = createTextSchema(40);
export const bagVolumeSchema = createNumberSchema({max: 25_000, unit: 'mL'});
export const drugAmountSchema = createNumberSchema({max: 10_000_000});

/** The message for a `rateMlH` that no pump of `kind` can run, or null. */
export function findRateError(rateMlH: number, kind: BagKind): string | null {
  const rate = formatRate(rateMlH);
  if (rateMlH > MAX_RATES_ML_H[kind] + RATE_TOLERANCE_ML_H) {
    const limit = formatRate(MAX_RATES_ML_H[kind]);
    return formatMessage(validation.rateTooHigh, {rate, limit});
  }
  if (rateMlH > 0 && rateMlH < MIN_RATE_ML_H - RATE_TOLERANCE_ML_H) {
    const limit = formatRate(MIN_RATE_ML_H);
    return formatMessage(validation.rateTooLow, {rate, limit});
  }
  return null;
}

export function createRateSchema(kind: BagKind) {
  return createNumberSchema({
    min: 0,
    max: MAX_RATES_ML_H[kind],
    unit: 'mL/h',
  }).superRefine((rateMlH, context) => {
    const error = findRateError(rateMlH, kind);
    if (error !== null) {
      context.addIssue(error);
    }
  });
}

type HungAtBounds = {
  earliest?: Timestamp;
  /** The time being edited, which stays valid after the clock is set back. */
  stored?: Timestamp;
};

/** Converts a picked Date to a Timestamp from `earliest` to now. A bound's own minute clamps to it. */
export function createHungAtSchema(
  getNowMs: () => number,
  {earliest, stored}: HungAtBounds,
) {
  return z.date().transform((date, context) => {
    if (date.getTime() === stored?.epochMs) {
      return stored;
    }
    const nowMs = getNowMs();
    const earliestMs = Math.min(earliest?.epochMs ?? 0, nowMs);
    const pickedMinute = startOfMinute(date);
    if (pickedMinute > startOfMinute(nowMs)) {
      context.addIssue(validation.hungInFuture);
    } else if (earliest && pickedMinute < startOfMinute(earliestMs)) {
      const time = formatClockTime(earliest);
      context.addIssue(formatMessage(validation.hungTooEarly, {time}));
    }
    return createTimestamp(
      Math.min(nowMs, Math.max(earliestMs, date.getTime())),
    );
  });
}
