import {formatMessage} from '@helpers/formatMessage';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import type {Alert} from '@services/AlertScheduler';
import type {Reminder} from '../types';
import {getAlertTimeMs, getNextOccurrenceMs} from './reminderSchedule';

/**
 * Repeats beyond each reminder's next one, for all reminders together. They
 * notify while the app is closed, and leave half of the 64 notifications that
 * iOS allows to bags and other alerts.
 */
const MAX_LATER_REPEAT_COUNT = 32;

/** `current` is the latest past alert time, if any, and the next future one. */
function getAlertTimesMs(reminder: Reminder, nowMs: number) {
  const firstMs = getAlertTimeMs(reminder);
  if (reminder.repeatIntervalMin === null) {
    return {current: [firstMs], later: []};
  }
  const intervalMs = reminder.repeatIntervalMin * MINUTE_MS;
  const nextMs = getNextOccurrenceMs(
    reminder.dueAt.epochMs,
    intervalMs,
    Math.max(firstMs, nowMs),
  );
  const repeatsMs = Array.from(
    {length: MAX_LATER_REPEAT_COUNT},
    (_, index) => nextMs + index * intervalMs,
  );
  return firstMs > nowMs
    ? {current: [firstMs], later: repeatsMs}
    : {
        current: [Math.max(firstMs, nextMs - intervalMs), nextMs],
        later: repeatsMs.slice(1),
      };
}

function createAlert(reminder: Reminder, bed: Bed, fireAtMs: number): Alert {
  return {
    // Each occurrence has its own id, so that several can be pending.
    id: `reminder:${reminder.id}:${fireAtMs}`,
    title: reminder.title,
    body: formatMessage(messages.reminders.alertBody, {bed: bed.label}),
    fireAtMs,
    target: {screen: 'criticalCare', bedId: bed.id, tab: 'reminders'},
  };
}

export function deriveReminderAlerts(
  reminders: readonly Reminder[],
  beds: readonly Bed[],
  nowMs: number,
): Alert[] {
  const currentAlerts: Alert[] = [];
  const laterAlerts: Alert[] = [];
  for (const reminder of reminders) {
    const bed = beds.find(({id}) => id === reminder.bedId);
    if (bed && !reminder.done) {
      const {current, later} = getAlertTimesMs(reminder, nowMs);
      currentAlerts.push(...current.map(ms => createAlert(reminder, bed, ms)));
      laterAlerts.push(...later.map(ms => createAlert(reminder, bed, ms)));
    }
  }
  laterAlerts.sort((left, right) => left.fireAtMs - right.fireAtMs);
  return [...currentAlerts, ...laterAlerts.slice(0, MAX_LATER_REPEAT_COUNT)];
}
