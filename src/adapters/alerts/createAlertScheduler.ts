import type * as Notifee from '@notifee/react-native';
import {filter, noop} from 'rxjs';
import {SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Alert, AlertScheduler} from '@services/AlertScheduler';
import type {AppLifecycle} from '@services/AppLifecycle';
import type {Clock} from '@services/Clock';
import type {DevicePlatform} from '../DevicePlatform';
import {createNotification} from './createNotification';
import {observeOpenedTargets} from './observeOpenedTargets';

/** One Android channel per target screen, so that each can be muted separately. */
const CHANNEL_NAMES: Record<Alert['target']['screen'], string> = {
  liveCode: messages.device.codeChannel,
  criticalCare: messages.device.criticalCareChannel,
};

type Dependencies = {
  library: typeof Notifee;
  appLifecycle: AppLifecycle;
  clock: Clock;
  platform: DevicePlatform;
};

/** Notifee rejects a past timestamp, and iOS truncates one to the second. */
function getTriggerTimeMs(fireAtMs: number, nowMs: number): number {
  return (
    Math.ceil(Math.max(fireAtMs, nowMs + SECOND_MS) / SECOND_MS) * SECOND_MS
  );
}

export function createAlertScheduler({
  library,
  appLifecycle,
  clock,
  platform,
}: Dependencies): AlertScheduler {
  const {
    default: notifee,
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    TriggerType,
  } = library;
  /** Alerts scheduled while Android denied exact alarms, by id. */
  const inexactAlerts = new Map<string, Alert>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Notifee runs calls on a thread pool, where a cancel could overtake its schedule. */
  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(noop);
    return result;
  }

  async function prepareAlarm(
    alert: Alert,
  ): Promise<Notifee.TimestampTriggerAlarmManager> {
    const channelId = alert.target.screen;
    await notifee.createChannel({
      id: channelId,
      name: CHANNEL_NAMES[channelId],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const settings = await notifee.getNotificationSettings();
    // Notifee drops an exact alarm silently if the permission is missing.
    if (settings.android.alarm === AndroidNotificationSetting.DISABLED) {
      inexactAlerts.set(alert.id, alert);
      return {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE};
    }
    inexactAlerts.delete(alert.id);
    // Doze rate-limits every type except the alarm clock, and a code alerts every 2 minutes.
    return {
      type:
        channelId === 'liveCode'
          ? AlarmType.SET_ALARM_CLOCK
          : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    };
  }

  async function scheduleAlert(alert: Alert) {
    const isAndroid = platform.os === 'android';
    const alarmManager = isAndroid ? await prepareAlarm(alert) : undefined;
    await notifee.createTriggerNotification(
      createNotification(alert, isAndroid),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getTriggerTimeMs(alert.fireAtMs, clock.getNowMs()),
        alarmManager,
      },
    );
  }

  async function rescheduleInexactAlerts() {
    for (const alert of [...inexactAlerts.values()]) {
      if (alert.fireAtMs > clock.getNowMs()) {
        await scheduleAlert(alert);
      } else {
        inexactAlerts.delete(alert.id);
      }
    }
  }

  // The user may be returning from the settings page that grants exact alarms.
  appLifecycle.isForeground$
    .pipe(filter(Boolean))
    .subscribe(() => enqueueOperation(rescheduleInexactAlerts).catch(noop));

  return {
    openedTargets$: observeOpenedTargets(library),
    getScheduledIds: () =>
      enqueueOperation(() => notifee.getTriggerNotificationIds()),
    schedule: alert => enqueueOperation(() => scheduleAlert(alert)),
    cancel: id =>
      enqueueOperation(() => {
        inexactAlerts.delete(id);
        return notifee.cancelNotification(id);
      }),
    cancelAll: () =>
      enqueueOperation(() => {
        inexactAlerts.clear();
        return notifee.cancelAllNotifications();
      }),
  };
}
