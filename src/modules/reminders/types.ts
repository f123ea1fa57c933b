import {z} from 'zod';
import {timestampSchema} from '@helpers/timestamp';

export const reminderSchema = z.object({
  id: z.string(),
  bedId: z.string(),
  title: z.string(),
  /** For a repeating reminder, the earliest occurrence that is not done. */
  dueAt: timestampSchema,
  /** Elapsed minutes between occurrences, or null for a single one. */
  repeatIntervalMin: z.int().positive().nullable(),
  snoozedUntil: timestampSchema.nullable(),
  /** Always false for a repeating reminder, whose `dueAt` advances instead. */
  done: z.boolean(),
  lastDoneAt: timestampSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** The fields that the user edits. */
export type ReminderContent = Pick<
  Reminder,
  'title' | 'dueAt' | 'repeatIntervalMin'
>;

export type ReminderStatus = 'overdue' | 'upcoming' | 'done';
