import {BehaviorSubject, type Observable, type Subscription} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';
import type {Services} from '@services/Services';
import {observeAlertTimes, type AlertSnapshot} from './observeAlertTimes';

/** A cue announces a moment, so one that is later than this is dropped. */
const MAX_CUE_LATENESS_MS = 2000;

type Dependencies = Pick<
  Services,
  'appLifecycle' | 'clock' | 'haptics' | 'soundPlayer'
>;

/** Alerts inside the app: a sound, a haptic and a banner, whatever the permissions. */
export function createAlertAnnouncer(services: Dependencies) {
  const {haptics, soundPlayer} = services;
  /** Due alerts that the user has not dismissed, by priority. */
  const bannerAlerts$ = new BehaviorSubject<readonly Alert[]>([]);
  let dueIds = new Set<string>();
  let wasForeground = false;

  function playSound(newAlerts: readonly Alert[], nowMs: number) {
    if (newAlerts.some(alert => !alert.isCue)) {
      soundPlayer.play('alert');
      haptics.play('alert');
    } else if (
      newAlerts.some(alert => nowMs - alert.fireAtMs <= MAX_CUE_LATENESS_MS)
    ) {
      soundPlayer.play('cue');
      haptics.play('confirmation');
    }
  }

  function announceAlerts({alerts, isForeground, nowMs}: AlertSnapshot) {
    // What fell due while the app was closed or hidden sounded as a notification.
    const isAudible = isForeground && wasForeground;
    wasForeground = isForeground;

    const dueAlerts = alerts.filter(alert => alert.fireAtMs <= nowMs);
    const newAlerts = dueAlerts.filter(alert => !dueIds.has(alert.id));
    dueIds = new Set(dueAlerts.map(alert => alert.id));
    if (isAudible) {
      playSound(newAlerts, nowMs);
    }

    const bannerIds = new Set(
      [...bannerAlerts$.value, ...newAlerts].map(alert => alert.id),
    );
    if (bannerIds.size > 0) {
      bannerAlerts$.next(
        dueAlerts.filter(alert => !alert.isCue && bannerIds.has(alert.id)),
      );
    }
  }

  return {
    bannerAlerts$,
    connectAlerts(alerts$: Observable<readonly Alert[]>): Subscription {
      return observeAlertTimes(services, alerts$, 0).subscribe(announceAlerts);
    },
    dismissAlert(id: string) {
      bannerAlerts$.next(bannerAlerts$.value.filter(alert => alert.id !== id));
    },
  };
}
