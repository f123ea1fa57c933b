import {combineLatest, Observable, switchMap} from 'rxjs';
import {HOUR_MS} from '@helpers/timeUnits';
import type {Bed} from '@modules/beds/types';
import type {Alert} from '@services/AlertScheduler';
import type {CancelTimer, Clock} from '@services/Clock';
import {deriveReminderAlerts} from '../helpers/deriveReminderAlerts';
import type {Reminder} from '../types';

/** Timers overflow at 2^31 ms, and ignore a change of the device clock. */
const MAX_TIMER_DELAY_MS = HOUR_MS;

/** Emits on each change, and as each alert falls due, to replenish the pending repeats. */
export function observeReminderAlerts(
  reminders$: Observable<readonly Reminder[]>,
  beds$: Observable<readonly Bed[]>,
  clock: Clock,
): Observable<readonly Alert[]> {
  return combineLatest([reminders$, beds$]).pipe(
    switchMap(
      ([reminders, beds]) =>
        new Observable<readonly Alert[]>(subscriber => {
          let cancelTimer: CancelTimer | undefined;

          function emitAlerts() {
            const nowMs = clock.getNowMs();
            const alerts = deriveReminderAlerts(reminders, beds, nowMs);
            const delaysMs = alerts
              .map(alert => alert.fireAtMs - nowMs)
              .filter(delayMs => delayMs > 0);
            if (delaysMs.length > 0) {
              cancelTimer = clock.startTimer(
                Math.min(MAX_TIMER_DELAY_MS, ...delaysMs),
                emitAlerts,
              );
            }
            subscriber.next(alerts);
          }

          emitAlerts();
          return () => cancelTimer?.();
        }),
    ),
  );
}
