import {formatMessage} from '@helpers/formatMessage';
import {formatMinutes} from '@helpers/formatMinutes';
import {formatNumber} from '@helpers/formatNumber';
import {formatClockTime} from '@helpers/formatTimestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Bag} from '@modules/bags/types';
import type {Bed} from '@modules/beds/types';
import type {CrrtWindow} from '../types';
import {
  explainMissingPull,
  findEmptyDripWarning,
  findPullWarning,
  summarizePull,
  type PullMessage,
} from './describePull';
import {getWindowPhase} from './getPullResult';
import type {PlanPreview} from './previewPlan';

const {result: text} = messages.crrt;

type Context = {
  bed: Bed;
  drips: readonly Bag[];
  dripRateMlH: number;
  limitMlKgH: number;
  nowMs: number;
  isDirty: boolean;
};

/** `title` stands in for a missing `pull`. */
type PullCardContent = {
  tone: 'result' | 'incomplete' | 'stale' | 'impossible';
  status: string;
  pull?: string;
  title?: string;
  detail?: string;
  warning?: PullMessage | null;
};

function describeBalanceAge(window: CrrtWindow, nowMs: number): string {
  const {balanceRecordedAt} = window;
  const ageMin = Math.floor((nowMs - balanceRecordedAt.epochMs) / MINUTE_MS);
  const values = {
    time: formatClockTime(balanceRecordedAt),
    age: formatMinutes(Math.max(0, ageMin)),
  };
  return formatMessage(ageMin > 0 ? text.balanceAge : text.balanceTime, values);
}

export function getPullCardContent(
  preview: PlanPreview,
  {bed, drips, dripRateMlH, limitMlKgH, nowMs, isDirty}: Context,
): PullCardContent {
  if (!preview.isValid) {
    return {
      tone: 'incomplete',
      status: isDirty ? text.notSaved : '',
      title: text.incomplete.title,
      detail: formatMessage(text.incomplete.detail, {
        inputs: preview.invalidLabels.join(', '),
      }),
    };
  }
  const {plan, result} = preview;
  const isStale = getWindowPhase(plan.window, nowMs) === 'stale';
  const status = isDirty
    ? text.notSaved
    : describeBalanceAge(plan.window, nowMs);
  if (result.status !== 'ready') {
    return {
      tone: isStale ? 'stale' : 'impossible',
      status,
      ...explainMissingPull(result.status, plan, dripRateMlH, nowMs),
    };
  }
  const {calculation} = result;
  return {
    tone: isStale ? 'stale' : 'result',
    status,
    pull: formatNumber(calculation.pullMlH, 0),
    detail: isStale ? text.stale : summarizePull(calculation, bed.weightKg),
    warning:
      findPullWarning(calculation, bed.weightKg, limitMlKgH) ??
      findEmptyDripWarning(plan, drips, nowMs),
  };
}
