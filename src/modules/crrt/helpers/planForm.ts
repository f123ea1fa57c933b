import {z} from 'zod';
import {formatNumberInput} from '@helpers/formatNumber';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS} from '@helpers/timeUnits';
import type {ActivePlan, CrrtPlan, CrrtWindow, IoItem} from '../types';
import {getHoursLeft} from './calculatePull';
import {
  balanceSchema,
  createGoalValues,
  downtimeSchema,
  goalSchema,
  hoursLeftSchema,
  ioLinesSchema,
  type IoLineValues,
} from './formSchemas';
import {addHoursMs} from './planTransitions';

const HOURS_FRACTION_DIGITS = 2;

const STANDARD_LINES: readonly Pick<IoItem, 'category' | 'direction'>[] = [
  {category: 'tubeFeed', direction: 'in'},
  {category: 'maintenanceIv', direction: 'in'},
  {category: 'drip', direction: 'in'},
  {category: 'other', direction: 'in'},
  {category: 'urine', direction: 'out'},
  {category: 'drain', direction: 'out'},
  {category: 'other', direction: 'out'},
];

export const planFormSchema = z.object({
  goal: goalSchema,
  balance: balanceSchema,
  /** When the balance was typed, which can be long before the plan is saved. */
  recordedAtMs: z.number().nullable(),
  hoursLeft: hoursLeftSchema,
  downtimeMin: downtimeSchema,
  ioLines: ioLinesSchema,
});
export type PlanFormValues = z.input<typeof planFormSchema>;
export type PlanFormOutput = z.output<typeof planFormSchema>;

function createIoLines(items: readonly IoItem[]): IoLineValues[] {
  const standardLines = STANDARD_LINES.map(({category, direction}) => {
    const savedItem = items.find(
      item =>
        item.name === null &&
        item.category === category &&
        item.direction === direction,
    );
    const rateMlH = formatNumberInput(savedItem?.rateMlH ?? null);
    return {category, direction, name: null, rateMlH};
  });
  const namedLines = items
    .filter(item => item.name !== null)
    .map(item => ({...item, rateMlH: formatNumberInput(item.rateMlH)}));
  return [...standardLines, ...namedLines];
}

function formatHoursInput(window: CrrtWindow): string {
  return formatNumberInput(getHoursLeft(window), HOURS_FRACTION_DIGITS);
}

export function createPlanFormValues({
  window,
  ioItems,
}: CrrtPlan): PlanFormValues {
  const ioLines = createIoLines(ioItems);
  if (window === null) {
    return {
      goal: {direction: 'remove', amount: ''},
      balance: {sign: null, amount: ''},
      recordedAtMs: null,
      hoursLeft: '',
      downtimeMin: '0',
      ioLines,
    };
  }
  return {
    goal: createGoalValues(window.goalNetMl),
    balance: {
      sign: window.balanceToDateMl < 0 ? 'negative' : 'positive',
      amount: formatNumberInput(Math.abs(window.balanceToDateMl)),
    },
    recordedAtMs: window.balanceRecordedAt.epochMs,
    hoursLeft: formatHoursInput(window),
    downtimeMin: formatNumberInput(window.downtimeMin),
    ioLines,
  };
}

/** Rounded up to the field's precision, so that the end stays within its minute. */
export function getHoursUntil(startMs: number, endMs: number): number {
  const stepsPerHour = 10 ** HOURS_FRACTION_DIGITS;
  const stepCount = Math.ceil(((endMs - startMs) * stepsPerHour) / HOUR_MS);
  return stepCount / stepsPerHour;
}

/** The field shows rounded hours, so unchanged hours keep the exact saved end. */
export function getWindowEndMs(
  savedWindow: CrrtWindow | null,
  recordedAtMs: number,
  hoursLeft: number,
): number {
  return savedWindow && Number(formatHoursInput(savedWindow)) === hoursLeft
    ? savedWindow.endsAt.epochMs
    : addHoursMs(recordedAtMs, hoursLeft);
}

export function applyPlanForm(
  plan: CrrtPlan,
  form: PlanFormOutput,
  nowMs: number,
): ActivePlan {
  const recordedAtMs = form.recordedAtMs ?? nowMs;
  const balanceRecordedAt = createTimestamp(recordedAtMs);
  return {
    ...plan,
    window: {
      goalNetMl: form.goal,
      startedAt: plan.window?.startedAt ?? balanceRecordedAt,
      endsAt: createTimestamp(
        getWindowEndMs(plan.window, recordedAtMs, form.hoursLeft),
      ),
      balanceToDateMl: form.balance,
      balanceRecordedAt,
      downtimeMin: form.downtimeMin,
    },
    ioItems: form.ioLines.filter(
      item => item.name !== null || item.rateMlH > 0,
    ),
  };
}
