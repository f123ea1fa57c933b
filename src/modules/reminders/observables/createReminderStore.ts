import {createTimestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import type {BedStore} from '@modules/beds/observables/createBedStore';
import type {Clock} from '@services/Clock';
import {createCollection} from '@storage/createCollection';
import type {Repository} from '@storage/createRepository';
import {
  markReminderDone,
  SNOOZE_DURATION_MIN,
} from '../helpers/reminderSchedule';
import {reminderSchema, type Reminder, type ReminderContent} from '../types';
import {observeReminderAlerts} from './observeReminderAlerts';

type Dependencies = {
  repository: Repository;
  clock: Clock;
  createId: () => string;
  bedStore: BedStore;
};

export type ReminderStore = ReturnType<typeof createReminderStore>;

export function createReminderStore({
  repository,
  clock,
  createId,
  bedStore,
}: Dependencies) {
  const {items$, saveItem, removeItem} = createCollection(
    repository,
    'reminders',
    reminderSchema,
  );

  items$.value.forEach(reminder => bedStore.recoverBed(reminder.bedId));

  return {
    reminders$: items$,
    alerts$: observeReminderAlerts(items$, bedStore.beds$, clock),

    addReminder(bedId: string, content: ReminderContent): Reminder {
      const reminder = {
        id: createId(),
        bedId,
        ...content,
        snoozedUntil: null,
        done: false,
        lastDoneAt: null,
      };
      saveItem(reminder);
      return reminder;
    },

    /** A changed schedule reopens a done reminder and ends a snooze. */
    editReminder(reminder: Reminder, content: ReminderContent) {
      const isRescheduled =
        content.dueAt.epochMs !== reminder.dueAt.epochMs ||
        content.repeatIntervalMin !== reminder.repeatIntervalMin;
      saveItem({
        ...reminder,
        ...content,
        ...(isRescheduled && {snoozedUntil: null, done: false}),
      });
    },

    completeReminder(reminder: Reminder): Reminder {
      const completed = markReminderDone(reminder, clock.getNowMs());
      saveItem(completed);
      return completed;
    },

    reopenReminder(reminder: Reminder) {
      saveItem({...reminder, done: false, lastDoneAt: null});
    },

    snoozeReminder(reminder: Reminder) {
      const untilMs = clock.getNowMs() + SNOOZE_DURATION_MIN * MINUTE_MS;
      saveItem({...reminder, snoozedUntil: createTimestamp(untilMs)});
    },

    removeReminder: removeItem,

    /** Undoes a change by saving the earlier value, unless its bed was removed since. */
    restoreReminder(reminder: Reminder) {
      if (bedStore.findBed(reminder.bedId)) {
        saveItem(reminder);
      }
    },

    removeBedRecords(bedId: string) {
      items$.value
        .filter(reminder => reminder.bedId === bedId)
        .forEach(reminder => removeItem(reminder.id));
    },
  };
}
