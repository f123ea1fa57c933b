import {formatDueTime} from '@helpers/formatDueTime';
import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {sumIoRates} from '@modules/crrt/helpers/calculatePull';
import {
  explainMissingPull,
  findPullWarning,
  summarizePull,
  type PullMessage,
} from '@modules/crrt/helpers/describePull';
import {describeVolumeStatus} from '@modules/crrt/helpers/describeVolumeStatus';
import {sumDripRates} from '@modules/crrt/helpers/dripIntake';
import {formatRate} from '@modules/bags/helpers/formatInfusion';
import {
  describeVolume,
  formatGoal,
  formatSignedMl,
  getIoLabel,
} from '@modules/crrt/helpers/formatCrrt';
import {
  getPullResult,
  getWindowPhase,
  isPlanActive,
} from '@modules/crrt/helpers/getPullResult';
import type {ActivePlan, IoDirection} from '@modules/crrt/types';
import {convertToAscii} from './convertToAscii';
import type {Handoff} from './types';

const {handoff: text} = messages;

function joinMessage({title, detail}: PullMessage): string {
  return detail === undefined ? title : `${title}. ${detail}`;
}

function formatPull(handoff: Handoff, plan: ActivePlan): string[] {
  const {bed, bags, limitMlKgH, nowMs} = handoff;
  const dripRateMlH = sumDripRates(plan, bags, nowMs);
  const result = getPullResult(plan, dripRateMlH, nowMs);
  if (result.status !== 'ready') {
    const reason = explainMissingPull(result.status, plan, dripRateMlH, nowMs);
    return [formatMessage(text.pull, {pull: joinMessage(reason)})];
  }
  const {calculation} = result;
  const rate = formatQuantity(calculation.pullMlH, 'mL/h', 0);
  const summary = summarizePull(calculation, bed.weightKg);
  const warning = findPullWarning(calculation, bed.weightKg, limitMlKgH);
  return [
    formatMessage(text.pull, {pull: `${rate} (${summary})`}),
    ...(getWindowPhase(plan.window, nowMs) === 'stale' ? [text.stale] : []),
    ...(warning
      ? [formatMessage(text.warning, {warning: joinMessage(warning)})]
      : []),
  ];
}

function formatWindow({window}: ActivePlan, nowMs: number): string[] {
  return [
    formatMessage(text.goal, {
      goal: formatGoal(window.goalNetMl),
      time: formatDueTime(window.endsAt.epochMs, nowMs),
    }),
    formatMessage(text.balance, {
      balance: formatSignedMl(window.balanceToDateMl),
      time: formatDueTime(window.balanceRecordedAt.epochMs, nowMs),
    }),
    formatMessage(text.downtime, {
      downtime: formatQuantity(window.downtimeMin, 'min'),
    }),
  ];
}

function formatIo({plan, bags, nowMs}: Handoff): string[] {
  const dripRateMlH = sumDripRates(plan, bags, nowMs);
  const formatItems = (direction: IoDirection) =>
    plan.ioItems
      .filter(item => item.direction === direction)
      .map(item => `- ${getIoLabel(item)}: ${formatRate(item.rateMlH)}`);
  return [
    formatMessage(text.intake, {
      rate: formatRate(sumIoRates(plan.ioItems, 'in') + dripRateMlH),
    }),
    ...formatItems('in'),
    ...(dripRateMlH > 0 ? [`- ${text.drips}: ${formatRate(dripRateMlH)}`] : []),
    ...bags
      .filter(bag => plan.excludedBagIds.includes(bag.id))
      .map(bag => `- ${formatMessage(text.notCounted, {name: bag.name})}`),
    formatMessage(text.output, {
      rate: formatRate(sumIoRates(plan.ioItems, 'out')),
    }),
    ...formatItems('out'),
  ];
}

export function formatCrrtSection(handoff: Handoff): string[] {
  const {plan, nowMs} = handoff;
  const planLines = isPlanActive(plan)
    ? [
        ...formatPull(handoff, plan).map(convertToAscii),
        ...formatWindow(plan, nowMs).map(convertToAscii),
        ...formatIo(handoff),
      ]
    : [];
  const volumeLines = plan.scheduledVolumes.map(volume => {
    const status = describeVolumeStatus(volume, plan.window, nowMs);
    return `- ${describeVolume(volume)}: ${convertToAscii(status)}`;
  });
  return volumeLines.length > 0
    ? [...planLines, text.scheduled, ...volumeLines]
    : planLines;
}
