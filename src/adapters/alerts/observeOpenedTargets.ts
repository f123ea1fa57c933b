import type * as Notifee from '@notifee/react-native';
import {BehaviorSubject, filter, noop, tap, type Observable} from 'rxjs';
import type {AlertTarget} from '@services/AlertScheduler';
import {parseNotificationData} from './createNotification';

/** Registers Notifee's handlers, and holds the latest tap until a subscriber receives it. */
export function observeOpenedTargets({
  default: notifee,
  EventType,
}: typeof Notifee): Observable<AlertTarget> {
  const pendingTarget$ = new BehaviorSubject<AlertTarget | undefined>(
    undefined,
  );
  let lastDeliveryKey: string | undefined;

  function handlePress(notification: Notifee.Notification | undefined) {
    const data = parseNotificationData(notification);
    // A tap that launches the app is reported both as an event and as the initial notification.
    if (data && data.deliveryKey !== lastDeliveryKey) {
      lastDeliveryKey = data.deliveryKey;
      pendingTarget$.next(data.target);
    }
  }

  async function handleEvent({type, detail}: Notifee.Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => handlePress(initial?.notification), noop);

  return pendingTarget$.pipe(
    filter(target => target !== undefined),
    tap(() => pendingTarget$.next(undefined)),
  );
}
