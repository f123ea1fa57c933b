import {minutesInHour} from 'date-fns/constants';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumber, formatQuantity} from '@helpers/formatNumber';
import {formatClockTime, formatDay} from '@helpers/formatTimestamp';
import {createTimestamp, type Timestamp} from '@helpers/timestamp';
import {HOUR_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import type {Bag} from '../types';
import {convertContainedMl, getBagStatus, getFinishAtMs} from './bagStatus';
import {findBagDose} from './calculateDose';
import {
  formatConcentration,
  formatRateAndDose,
  formatVolume,
} from './formatInfusion';

/** Within one shift of now, a clock time needs no day. */
export const SHIFT_MS = 12 * HOUR_MS;

/** The wording for a bag that empties, or for one that fills. */
export function getFlowMessages(bag: Pick<Bag, 'isEffluent'>) {
  return bag.isEffluent ? messages.bags.filling : messages.bags.emptying;
}

/** `04:10`, or `04:10 (Tomorrow)` when more than 12 hours from `nowMs`. */
function formatBagTime(timestamp: Timestamp, nowMs: number): string {
  const time = formatClockTime(timestamp);
  return Math.abs(timestamp.epochMs - nowMs) <= SHIFT_MS
    ? time
    : `${time} (${formatDay(timestamp, nowMs)})`;
}

/** `4 mg in 250 mL · 16 mcg/mL`, or `1,000 mL` without a drug. */
export function describeBagContents(bag: Bag): string {
  return bag.concentration && bag.doseUnit
    ? formatConcentration(bag.concentration, bag.doseUnit)
    : formatQuantity(bag.volumeMl, 'mL');
}

/** `30 mL/h · 0.1 mcg/kg/min`, or `Paused, was 30 mL/h`. */
export function describeBagRate(bag: Bag, weightKg: number | null): string {
  const rateMlH = bag.resumeRateMlH;
  const rate = formatRateAndDose(
    rateMlH,
    findBagDose({...bag, rateMlH}, weightKg),
  );
  if (bag.rateMlH > 0) {
    return rate;
  }
  return rateMlH > 0
    ? formatMessage(messages.bags.pausedFrom, {rate})
    : messages.bags.paused;
}

/** `Bed 4 · Now 30 mL/h · 0.1 mcg/kg/min`: the subtitle of a sheet that changes the rate. */
export function describeCurrentRate(bag: Bag, bed: Bed): string {
  const rate = describeBagRate(bag, bed.weightKg);
  return `${bed.label} · ${
    bag.rateMlH > 0 ? formatMessage(messages.bags.currentRate, {rate}) : rate
  }`;
}

/** `12 mL left`, or `4,200 mL collected`. */
export function describeRemainingVolume(bag: Bag, remainingMl: number): string {
  return formatMessage(getFlowMessages(bag).volume, {
    volume: formatVolume(convertContainedMl(bag, remainingMl)),
  });
}

/** `Empty at 04:10`, `Full since 04:10`, or null while paused. */
export function describeFinishTime(bag: Bag, nowMs: number): string | null {
  const finishAtMs = getFinishAtMs(bag);
  if (finishAtMs === null) {
    return null;
  }
  const {finishAt, finishedSince} = getFlowMessages(bag);
  return formatMessage(finishAtMs > nowMs ? finishAt : finishedSince, {
    time: formatBagTime(createTimestamp(finishAtMs), nowMs),
  });
}

/** The badge: `0 h 30 m`, `Paused`, `Empty` or `Full`. */
export function describeBagStatus(bag: Bag, nowMs: number): string {
  const status = getBagStatus(bag, nowMs);
  switch (status.state) {
    case 'finished':
      return getFlowMessages(bag).finished;
    case 'paused':
      return messages.bags.paused;
    case 'running':
      return formatMessage(messages.bags.timeRemaining, {
        hours: formatNumber(Math.floor(status.remainingMin / minutesInHour)),
        minutes: status.remainingMin % minutesInHour,
      });
  }
}
