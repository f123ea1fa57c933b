import {useRef} from 'react';
import {useShowToast} from '@components/ToastProvider';
import {formatDueTime} from '@helpers/formatDueTime';
import {formatCount, formatMessage} from '@helpers/formatMessage';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import type {Reminder} from '../types';
import {useReminderStore} from './useReminderStore';

/** A second tap this soon would skip a repeat, or hit the row that moved under the finger. */
const DOUBLE_TAP_WINDOW_MS = 500;

export type ReminderActions = ReturnType<typeof useReminderActions>;

/** The actions of a reminder list, each with its undo. */
export function useReminderActions() {
  const store = useReminderStore();
  const showToast = useShowToast();
  const {clock, haptics} = useServices();
  const lastTapMsRef = useRef(-Infinity);

  function offerUndo(message: string, ...previous: Reminder[]) {
    showToast({
      message,
      action: {
        label: messages.common.undo,
        onPress: () => previous.forEach(store.restoreReminder),
      },
    });
  }

  function ignoreDoubleTap(action: (reminder: Reminder) => void) {
    return (reminder: Reminder) => {
      const nowMs = clock.getNowMs();
      if (Math.abs(nowMs - lastTapMsRef.current) >= DOUBLE_TAP_WINDOW_MS) {
        lastTapMsRef.current = nowMs;
        action(reminder);
      }
    };
  }

  return {
    toggleDone: ignoreDoubleTap(reminder => {
      if (reminder.done) {
        store.reopenReminder(reminder);
        return;
      }
      const {done, dueAt, title} = store.completeReminder(reminder);
      const {doneToast, repeatToast} = messages.reminders;
      haptics.play('confirmation');
      offerUndo(
        formatMessage(done ? doneToast : repeatToast, {
          title,
          time: formatDueTime(dueAt.epochMs, clock.getNowMs()),
        }),
        reminder,
      );
    }),

    snoozeReminder: ignoreDoubleTap(store.snoozeReminder),

    clearReminders(reminders: readonly Reminder[]) {
      reminders.forEach(reminder => store.removeReminder(reminder.id));
      offerUndo(
        formatCount(messages.reminders.clearedToast, reminders.length),
        ...reminders,
      );
    },

    deleteReminder(reminder: Reminder) {
      store.removeReminder(reminder.id);
      offerUndo(
        formatMessage(messages.reminders.deletedToast, {title: reminder.title}),
        reminder,
      );
    },
  };
}
