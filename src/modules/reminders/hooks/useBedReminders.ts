import {useMemo} from 'react';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {sortReminders} from '../helpers/reminderSchedule';
import type {Reminder} from '../types';
import {useReminderStore} from './useReminderStore';

export function useBedReminders(bedId: string): Reminder[] {
  const reminders = useSubjectValue(useReminderStore().reminders$);
  return useMemo(
    () => sortReminders(reminders.filter(reminder => reminder.bedId === bedId)),
    [reminders, bedId],
  );
}
