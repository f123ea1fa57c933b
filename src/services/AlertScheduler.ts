import type {Observable} from 'rxjs';
import {z} from 'zod';

const criticalCareTabSchema = z.enum(['drips', 'crrt', 'reminders']);
export type CriticalCareTab = z.infer<typeof criticalCareTabSchema>;

/** The screen that an alert opens. */
export const alertTargetSchema = z.discriminatedUnion('screen', [
  z.object({screen: z.literal('liveCode')}),
  z.object({
    screen: z.literal('criticalCare'),
    bedId: z.string(),
    tab: criticalCareTabSchema,
  }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

export type Alert = {
  /** Stable across changes, for example `epinephrine:<codeId>`. */
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
  target: AlertTarget;
  /** A cue is a short tone in the foreground, with no banner or notification. */
  isCue?: boolean;
};

/** Exact local notifications. */
export interface AlertScheduler {
  /** Targets of tapped notifications, including the one that launched the app. */
  readonly openedTargets$: Observable<AlertTarget>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  schedule(alert: Alert): Promise<void>;
  /** Removes the notification, whether pending or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
