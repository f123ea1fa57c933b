import {formatCount, formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {
  calculateTotals,
  type DoseSum,
  type Total,
} from '@modules/codes/helpers/calculateTotals';
import {isUnconfirmedOrder} from '@modules/codes/helpers/eventPredicates';
import type {LogEvent} from '@modules/codes/types';
import type {TotalLine} from '../types';

const {totals} = messages.debrief;

function describeDoseSum(
  {doseCount, amounts, unknownAmountCount}: DoseSum,
  type: Total['type'],
): string | null {
  if (doseCount === 0) {
    return null;
  }
  const count = formatCount(totals[type], doseCount);
  if (amounts.length === 0) {
    return formatMessage(totals.noAmount, {count});
  }
  const amount = amounts
    .map(({value, unit}) => formatQuantity(value, unit))
    .join(' + ');
  if (unknownAmountCount > 0) {
    return formatMessage(totals.partialSum, {
      count,
      amount,
      unknownAmountCount,
    });
  }
  return formatMessage(doseCount > 1 ? totals.sum : totals.single, {
    count,
    amount,
  });
}

function describeShocks(
  liveEvents: readonly LogEvent[],
  isSynchronized: boolean,
): TotalLine[] {
  const shocks = liveEvents.filter(
    event => event.type === 'shock' && event.isSynchronized === isSynchronized,
  );
  const unconfirmedCount = shocks.filter(isUnconfirmedOrder).length;
  const describeCount = (count: number) =>
    count > 0 ? formatCount(totals.shock, count) : null;
  const line = {
    label: isSynchronized ? totals.cardioversion : totals.defibrillation,
    given: describeCount(shocks.length - unconfirmedCount),
    unconfirmed: describeCount(unconfirmedCount),
  };
  return shocks.length > 0 ? [line] : [];
}

/** Shocks, then drugs, then fluids. */
export function describeTotals(liveEvents: readonly LogEvent[]): TotalLine[] {
  const doseTotals = calculateTotals(liveEvents);
  const describeDoses = (type: Total['type']) =>
    doseTotals
      .filter(total => total.type === type)
      .map(({label, given, unconfirmed}) => ({
        label,
        given: describeDoseSum(given, type),
        unconfirmed: describeDoseSum(unconfirmed, type),
      }));
  return [
    ...describeShocks(liveEvents, false),
    ...describeShocks(liveEvents, true),
    ...describeDoses('drug'),
    ...describeDoses('fluid'),
  ];
}
