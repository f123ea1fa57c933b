import {combineLatest, Observable, switchMap} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';
import type {CancelTimer} from '@services/Clock';
import type {Services} from '@services/Services';

/** Bounds the error after the device clock is changed, since timers ignore that change. */
const MAX_TIMER_DELAY_MS = 10_000;

export type AlertSnapshot = {
  alerts: readonly Alert[];
  isForeground: boolean;
  nowMs: number;
};

/** Emits when the alerts or the foreground state change, and `leadMs` before each alert. */
export function observeAlertTimes(
  {clock, appLifecycle}: Pick<Services, 'clock' | 'appLifecycle'>,
  alerts$: Observable<readonly Alert[]>,
  leadMs: number,
): Observable<AlertSnapshot> {
  return combineLatest([alerts$, appLifecycle.isForeground$]).pipe(
    switchMap(
      ([alerts, isForeground]) =>
        new Observable<AlertSnapshot>(subscriber => {
          let cancelTimer: CancelTimer | undefined;

          function emitSnapshot() {
            const nowMs = clock.getNowMs();
            const delaysMs = alerts
              .map(alert => alert.fireAtMs - leadMs - nowMs)
              .filter(delayMs => delayMs > 0);
            if (isForeground && delaysMs.length > 0) {
              cancelTimer = clock.startTimer(
                Math.min(MAX_TIMER_DELAY_MS, ...delaysMs),
                emitSnapshot,
              );
            }
            subscriber.next({alerts, isForeground, nowMs});
          }

          emitSnapshot();
          return () => cancelTimer?.();
        }),
    ),
  );
}
