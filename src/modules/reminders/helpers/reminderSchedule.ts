import {createTimestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import type {Reminder, ReminderStatus} from '../types';

export const SNOOZE_DURATION_MIN = 10;

export function getAlertTimeMs(reminder: Reminder): number {
  return (reminder.snoozedUntil ?? reminder.dueAt).epochMs;
}

export function getReminderStatus(
  reminder: Reminder,
  nowMs: number,
): ReminderStatus {
  if (reminder.done) {
    return 'done';
  }
  return getAlertTimeMs(reminder) <= nowMs ? 'overdue' : 'upcoming';
}

/** Open reminders, soonest first, then done ones, latest first. */
export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  const getDoneMs = (reminder: Reminder) => reminder.lastDoneAt?.epochMs ?? 0;
  return [
    ...reminders
      .filter(reminder => !reminder.done)
      .sort((left, right) => getAlertTimeMs(left) - getAlertTimeMs(right)),
    ...reminders
      .filter(reminder => reminder.done)
      .sort((left, right) => getDoneMs(right) - getDoneMs(left)),
  ];
}

/** The first `dueAtMs + n * intervalMs`, with n >= 1, that is later than `afterMs`. */
export function getNextOccurrenceMs(
  dueAtMs: number,
  intervalMs: number,
  afterMs: number,
): number {
  const elapsedCount = Math.floor(Math.max(0, afterMs - dueAtMs) / intervalMs);
  return dueAtMs + (elapsedCount + 1) * intervalMs;
}

/** A repeating reminder keeps its schedule: it moves to its next future occurrence. */
export function markReminderDone(reminder: Reminder, nowMs: number): Reminder {
  const completed = {
    ...reminder,
    snoozedUntil: null,
    lastDoneAt: createTimestamp(nowMs),
  };
  if (reminder.repeatIntervalMin === null) {
    return {...completed, done: true};
  }
  const nextDueAtMs = getNextOccurrenceMs(
    reminder.dueAt.epochMs,
    reminder.repeatIntervalMin * MINUTE_MS,
    nowMs,
  );
  return {...completed, dueAt: createTimestamp(nextDueAtMs)};
}
