import {Subject} from 'rxjs';
import type {
  Alert,
  AlertScheduler,
  AlertTarget,
} from '@services/AlertScheduler';
import type {Clock} from '@services/Clock';

export function createFakeAlertScheduler(clock: Clock) {
  const openedTargets$ = new Subject<AlertTarget>();
  /** Pending and displayed notifications, by id. */
  const notifications = new Map<string, Alert>();

  function getPendingAlerts(): Alert[] {
    return [...notifications.values()].filter(
      alert => alert.fireAtMs > clock.getNowMs(),
    );
  }

  const scheduler: AlertScheduler = {
    openedTargets$,
    getScheduledIds: async () => getPendingAlerts().map(alert => alert.id),
    async schedule(alert) {
      notifications.set(alert.id, alert);
    },
    async cancel(id) {
      notifications.delete(id);
    },
    cancelAll: async () => notifications.clear(),
  };

  return {
    ...scheduler,
    notifications,
    getPendingAlerts,
    tapNotification: (alert: Alert) => openedTargets$.next(alert.target),
  };
}
