import {formatDueTime} from '@helpers/formatDueTime';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumber} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {Bag} from '@modules/bags/types';
import {findSwitchedOnDrips} from './dripIntake';
import type {ActivePlan} from '../types';
import type {PullCalculation} from './calculatePull';
import {formatRate} from '@modules/bags/helpers/formatInfusion';
import {formatHours, formatMl, formatSignedMl} from './formatCrrt';
import type {PullResult} from './getPullResult';

const {result: text} = messages.crrt;

export type PullMessage = {title: string; detail?: string};

/** Rounded as displayed, so that the warning never reads "1.75 is above 1.75". */
function getPullPerKg(pullMlH: number, weightKg: number): number {
  const pullMlKgH = pullMlH / weightKg;
  return Number(pullMlKgH.toFixed(2)) || pullMlKgH;
}

/** `2,300 mL over 20 h · 1.44 mL/kg/h` */
export function summarizePull(
  {removalMl, runningHours, pullMlH}: PullCalculation,
  weightKg: number | null,
): string {
  if (removalMl <= 0) {
    return text.nothingToRemove;
  }
  const values = {
    volume: formatMl(removalMl),
    hours: formatHours(runningHours),
  };
  return weightKg === null
    ? formatMessage(text.removal, values)
    : formatMessage(text.removalPerKg, {
        ...values,
        perKg: formatNumber(getPullPerKg(pullMlH, weightKg), 2),
      });
}

export function findPullWarning(
  {removalMl, unassistedBalanceMl, pullMlH}: PullCalculation,
  weightKg: number | null,
  limitMlKgH: number,
): PullMessage | null {
  if (removalMl < 0) {
    return {
      title: text.belowGoal,
      detail: formatMessage(text.belowGoalDetail, {
        balance: formatSignedMl(unassistedBalanceMl),
        shortfall: formatMl(-removalMl),
      }),
    };
  }
  if (weightKg !== null && getPullPerKg(pullMlH, weightKg) > limitMlKgH) {
    return {
      title: formatMessage(text.aboveLimit, {
        limit: formatNumber(limitMlKgH),
        rate: formatRate(Math.floor(limitMlKgH * weightKg)),
      }),
    };
  }
  return null;
}

/** The pull drops by itself when a bag empties, which is wrong if the next one was hung. */
export function findEmptyDripWarning(
  plan: ActivePlan,
  bags: readonly Bag[],
  nowMs: number,
): PullMessage | null {
  const names = findSwitchedOnDrips(plan, bags, 'finished', nowMs).map(
    bag => bag.name,
  );
  return names.length === 0
    ? null
    : {title: formatMessage(text.emptyDrips, {names: names.join(', ')})};
}

/** Why there is no pull. */
export function explainMissingPull(
  status: Exclude<PullResult['status'], 'ready'>,
  plan: ActivePlan,
  dripRateMlH: number,
  nowMs: number,
): PullMessage {
  const {title, detail} = text[status];
  return {
    title,
    detail: formatMessage(detail, {
      endTime: formatDueTime(plan.window.endsAt.epochMs, nowMs),
      previousRate: formatRate(plan.savedDripRateMlH),
      currentRate: formatRate(dripRateMlH),
    }),
  };
}
