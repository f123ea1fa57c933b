import {
  catchError,
  concatMap,
  defer,
  EMPTY,
  type Observable,
  type Subscription,
} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';
import type {Services} from '@services/Services';
import {observeAlertTimes, type AlertSnapshot} from './observeAlertTimes';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 64;
/** In the foreground the app sounds the alert itself, and withdraws the notification this early. */
const WITHDRAWAL_LEAD_MS = 2000;

type Dependencies = Pick<Services, 'alertScheduler' | 'appLifecycle' | 'clock'>;

function selectPendingAlerts({
  alerts,
  isForeground,
  nowMs,
}: AlertSnapshot): Alert[] {
  const earliestMs = isForeground ? nowMs + WITHDRAWAL_LEAD_MS : nowMs;
  return alerts
    .filter(alert => !alert.isCue && alert.fireAtMs > earliestMs)
    .slice(0, MAX_PENDING_COUNT);
}

function isSameAlert(left: Alert | undefined, right: Alert): boolean {
  return (
    left?.fireAtMs === right.fireAtMs &&
    left.title === right.title &&
    left.body === right.body
  );
}

/** Keeps the scheduled notifications equal to the future alerts of `alerts$`. */
export function connectNotifications(
  services: Dependencies,
  alerts$: Observable<readonly Alert[]>,
): Subscription {
  const {alertScheduler} = services;
  /** Undefined marks a notification whose content is unknown. */
  const scheduledAlerts = new Map<string, Alert | undefined>();
  /** Undefined before the first pass: a watch message can launch the app in the background. */
  let wasForeground: boolean | undefined;

  async function cancelObsoleteNotifications(
    snapshot: AlertSnapshot,
    pendingAlerts: Alert[],
  ) {
    for (const [id, scheduled] of scheduledAlerts) {
      const isPending = pendingAlerts.some(alert => alert.id === id);
      const isDisplayedAndDue = snapshot.alerts.some(
        alert =>
          alert.id === id &&
          alert.fireAtMs === scheduled?.fireAtMs &&
          alert.fireAtMs <= snapshot.nowMs,
      );
      if (!isPending && !isDisplayedAndDue) {
        await alertScheduler.cancel(id);
        scheduledAlerts.delete(id);
      }
    }
  }

  async function reconcileNotifications(snapshot: AlertSnapshot) {
    if (
      wasForeground === undefined ||
      (snapshot.isForeground && !wasForeground)
    ) {
      // The system may have dropped notifications, or granted exact alarms, in the meantime.
      const ids = [
        ...scheduledAlerts.keys(),
        ...(await alertScheduler.getScheduledIds()),
      ];
      ids.forEach(id => scheduledAlerts.set(id, undefined));
    }
    wasForeground = snapshot.isForeground;

    const pendingAlerts = selectPendingAlerts(snapshot);
    await cancelObsoleteNotifications(snapshot, pendingAlerts);
    for (const alert of pendingAlerts) {
      if (!isSameAlert(scheduledAlerts.get(alert.id), alert)) {
        await alertScheduler.schedule(alert);
        scheduledAlerts.set(alert.id, alert);
      }
    }
  }

  return observeAlertTimes(services, alerts$, WITHDRAWAL_LEAD_MS)
    .pipe(
      // A failed pass is repeated with the next snapshot; in-app alerts do not depend on it.
      concatMap(snapshot =>
        defer(() => reconcileNotifications(snapshot)).pipe(
          catchError(() => EMPTY),
        ),
      ),
    )
    .subscribe();
}
