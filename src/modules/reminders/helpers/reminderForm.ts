import {z} from 'zod';
import {createTextSchema} from '@helpers/fieldSchemas';
import {createTimestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Clock} from '@services/Clock';
import type {Reminder} from '../types';

const MAX_TITLE_LENGTH = 120;

export const DEFAULT_DELAY_MIN = 60;
export const QUICK_DELAYS_MIN = [15, 30, 60, 120, 240];
export const REPEAT_INTERVALS_MIN = [15, 30, 60, 120, 240, 360, 480, 720];

/** `Date#setSeconds` would move the repeated daylight-saving hour back to its first pass. */
export function floorToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function getDelayedDate(nowMs: number, delayMin: number): Date {
  return new Date(floorToMinute(nowMs) + delayMin * MINUTE_MS);
}

/** A past due time is rejected, unless it is the unchanged one of `reminder`. */
export function createReminderFormSchema(clock: Clock, reminder?: Reminder) {
  return z.object({
    title: createTextSchema(MAX_TITLE_LENGTH),
    dueAt: z
      .date()
      .refine(
        date =>
          date.getTime() === reminder?.dueAt.epochMs ||
          date.getTime() >= floorToMinute(clock.getNowMs()),
        messages.reminders.timeHasPassed,
      )
      .transform(date => createTimestamp(date.getTime())),
    repeatIntervalMin: z.number().nullable(),
  });
}
