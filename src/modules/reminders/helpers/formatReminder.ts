import {formatDueTime} from '@helpers/formatDueTime';
import {formatMessage} from '@helpers/formatMessage';
import {formatMinutes} from '@helpers/formatMinutes';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Reminder} from '../types';

const {reminders: text} = messages;

/** `In 25 min`, `Due now` or `5 min overdue`. */
export function formatCountdown(dueAtMs: number, nowMs: number): string {
  const minutes = Math.ceil((dueAtMs - nowMs) / MINUTE_MS);
  if (minutes === 0) {
    return text.dueNow;
  }
  return formatMessage(minutes > 0 ? text.dueIn : text.overdueBy, {
    duration: formatMinutes(Math.abs(minutes)),
  });
}

/** The due time, the repeat, the snooze and the last completion, where each applies. */
export function describeSchedule(reminder: Reminder, nowMs: number): string[] {
  const {dueAt, done, lastDoneAt, repeatIntervalMin, snoozedUntil} = reminder;
  const formatEvent = (template: string, epochMs: number) =>
    formatMessage(template, {time: formatDueTime(epochMs, nowMs)});

  const parts = [formatEvent(text.dueAt, dueAt.epochMs)];
  if (repeatIntervalMin !== null) {
    parts.push(
      formatMessage(text.every, {duration: formatMinutes(repeatIntervalMin)}),
    );
  }
  if (snoozedUntil && snoozedUntil.epochMs > nowMs) {
    parts.push(formatEvent(text.snoozedUntil, snoozedUntil.epochMs));
  }
  if (lastDoneAt) {
    parts.push(
      formatEvent(done ? text.doneAt : text.lastDoneAt, lastDoneAt.epochMs),
    );
  }
  return parts;
}
