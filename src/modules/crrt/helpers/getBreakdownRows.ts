import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {formatClockTime} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import type {CrrtWindow} from '../types';
import type {PullCalculation} from './calculatePull';
import {formatRate} from '@modules/bags/helpers/formatInfusion';
import {formatGoal, formatHours, formatMl, formatSignedMl} from './formatCrrt';

const {breakdown: text} = messages.crrt;

export type BreakdownRow = {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
};

/** The terms of the pull, in the order of the arithmetic. */
export function getBreakdownRows(
  window: CrrtWindow,
  calculation: PullCalculation,
): BreakdownRow[] {
  const {hoursLeft, inRateMlH, outRateMlH, runningHours} = calculation;
  const hours = formatHours(hoursLeft);
  const removal = formatMl(Math.max(0, calculation.removalMl));
  return [
    {
      label: formatMessage(text.balance, {
        time: formatClockTime(window.balanceRecordedAt),
      }),
      value: formatSignedMl(window.balanceToDateMl),
    },
    {
      label: text.intake,
      detail: `${formatRate(inRateMlH)} × ${hours}`,
      value: formatSignedMl(inRateMlH * hoursLeft),
    },
    {label: text.scheduled, value: formatSignedMl(calculation.scheduledMl)},
    {
      label: text.output,
      detail: `${formatRate(outRateMlH)} × ${hours}`,
      value: formatSignedMl(-outRateMlH * hoursLeft),
    },
    {
      label: text.unassistedBalance,
      value: formatSignedMl(calculation.unassistedBalanceMl),
      isTotal: true,
    },
    {
      label: text.goal,
      detail: formatGoal(window.goalNetMl),
      value: formatSignedMl(window.goalNetMl),
    },
    {label: text.removal, value: removal, isTotal: true},
    {
      label: text.runningTime,
      detail: formatMessage(text.runningTimeDetail, {
        hours,
        downtime: formatQuantity(window.downtimeMin, 'min'),
      }),
      value: formatHours(runningHours),
    },
    {
      label: text.pull,
      detail: `${removal} ÷ ${formatHours(runningHours)}`,
      value: formatRate(calculation.pullMlH),
      isTotal: true,
    },
  ];
}
