import * as Notifee from '@notifee/react-native';
import {BehaviorSubject} from 'rxjs';
import {createAlertScheduler} from '@adapters/alerts/createAlertScheduler';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {flushPromises} from './support/flushPromises';
import {ANDROID_14, IOS_18} from './support/platforms';

// The real JavaScript layer of Notifee, over a mock of its native module.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
  };
  return jest.requireActual('@notifee/react-native');
});

const {AlarmType, AndroidNotificationSetting, EventType} = Notifee;
const NOW_MS = Date.UTC(2100, 0);
const CODE_ALERT = {
  id: 'epinephrine:1',
  title: 'Epinephrine due',
  body: '4 min since the last dose',
  fireAtMs: NOW_MS + 240_000,
  target: {screen: 'liveCode'},
};
const REMINDER_ALERT = {
  ...CODE_ALERT,
  id: 'reminder:1',
  title: 'Replace K if <3.5 & stable',
  target: {screen: 'criticalCare', bedId: 'bed-1', tab: 'reminders'},
};

function createHarness(platform, initialNotification) {
  const settings = {android: {alarm: AndroidNotificationSetting.ENABLED}};
  const pendingById = new Map();
  const notifee = {
    createChannel: jest.fn(async () => {}),
    getNotificationSettings: async () => settings,
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pendingById.set(notification.id, {notification, trigger});
    }),
    cancelNotification: async id => pendingById.delete(id),
    cancelAllNotifications: async () => pendingById.clear(),
    getTriggerNotificationIds: async () => [...pendingById.keys()],
    getInitialNotification: async () =>
      initialNotification ? {notification: initialNotification} : null,
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  };
  const isForeground$ = new BehaviorSubject(true);
  const scheduler = createAlertScheduler({
    library: {...Notifee, default: notifee},
    appLifecycle: {isForeground$},
    clock: createFakeClock(NOW_MS),
    platform,
  });
  async function scheduleAlert(alert) {
    await scheduler.schedule(alert);
    return pendingById.get(alert.id);
  }
  return {
    scheduler,
    scheduleAlert,
    notifee,
    settings,
    pendingById,
    isForeground$,
  };
}

function collectTargets(scheduler) {
  const targets = [];
  scheduler.openedTargets$.subscribe(target => targets.push(target));
  return targets;
}

describe('scheduling', () => {
  test.each([
    [CODE_ALERT, AlarmType.SET_ALARM_CLOCK],
    [REMINDER_ALERT, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ])('uses an exact alarm on an existing channel (%#)', async (alert, type) => {
    const {scheduleAlert, notifee} = createHarness(ANDROID_14);
    const {notification, trigger} = await scheduleAlert(alert);

    expect(trigger).toMatchObject({
      timestamp: alert.fireAtMs,
      alarmManager: {type},
    });
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: notification.android.channelId}),
    );
  });

  test("passes Notifee's own validation", async () => {
    const {notification, trigger} = await createHarness(
      ANDROID_14,
    ).scheduleAlert(REMINDER_ALERT);

    await expect(
      Notifee.default.createTriggerNotification(notification, trigger),
    ).resolves.toBe(REMINDER_ALERT.id);
  });

  test('falls back to an inexact alarm when exact alarms are denied', async () => {
    const {scheduleAlert, settings} = createHarness(ANDROID_14);
    settings.android.alarm = AndroidNotificationSetting.DISABLED;
    const {trigger} = await scheduleAlert(CODE_ALERT);

    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('makes pending alarms exact once the permission is granted', async () => {
    const {scheduler, settings, pendingById, isForeground$} =
      createHarness(ANDROID_14);
    settings.android.alarm = AndroidNotificationSetting.DISABLED;
    await scheduler.schedule(CODE_ALERT);
    await scheduler.schedule(REMINDER_ALERT);
    await scheduler.cancel(REMINDER_ALERT.id);
    settings.android.alarm = AndroidNotificationSetting.ENABLED;
    isForeground$.next(true);

    expect(await scheduler.getScheduledIds()).toEqual([CODE_ALERT.id]);
    expect(pendingById.get(CODE_ALERT.id).trigger.alarmManager.type).toBe(
      AlarmType.SET_ALARM_CLOCK,
    );
  });

  test.each([
    [-5000, 1000],
    [60_400, 61_000],
  ])(
    'triggers an alert due in %d ms after %d ms',
    async (dueInMs, expectedMs) => {
      const {trigger} = await createHarness(IOS_18).scheduleAlert({
        ...CODE_ALERT,
        fireAtMs: NOW_MS + dueInMs,
      });

      expect(trigger.timestamp).toBe(NOW_MS + expectedMs);
    },
  );

  test.each([
    [ANDROID_14, 'Replace K if &lt;3.5 &amp; stable'],
    [IOS_18, 'Replace K if <3.5 & stable'],
  ])('preserves typed text on %j', async (platform, expectedTitle) => {
    const {notification} = await createHarness(platform).scheduleAlert(
      REMINDER_ALERT,
    );

    expect(notification.title).toBe(expectedTitle);
  });

  test('applies a cancel after the schedule that preceded it', async () => {
    const {scheduler} = createHarness(ANDROID_14);
    await Promise.all([scheduler.schedule(CODE_ALERT), scheduler.cancelAll()]);

    expect(await scheduler.getScheduledIds()).toEqual([]);
  });

  test('continues after a failed call', async () => {
    const {scheduler, notifee} = createHarness(IOS_18);
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('Denied'),
    );
    await expect(scheduler.schedule(CODE_ALERT)).rejects.toThrow('Denied');
    await scheduler.schedule(REMINDER_ALERT);

    expect(await scheduler.getScheduledIds()).toEqual([REMINDER_ALERT.id]);
  });
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s and no other event',
    async method => {
      const {scheduler, scheduleAlert, notifee} = createHarness(ANDROID_14);
      const targets = collectTargets(scheduler);
      const [handleEvent] = notifee[method].mock.calls[0];
      await handleEvent({
        type: EventType.DELIVERED,
        detail: await scheduleAlert(CODE_ALERT),
      });
      await handleEvent({type: EventType.PRESS, detail: {notification: {}}});
      await handleEvent({
        type: EventType.PRESS,
        detail: await scheduleAlert(REMINDER_ALERT),
      });

      expect(targets).toEqual([REMINDER_ALERT.target]);
    },
  );

  test('reports the launching tap once, to a late subscriber', async () => {
    const {notification} = await createHarness(IOS_18).scheduleAlert(
      CODE_ALERT,
    );
    const {scheduler, notifee} = createHarness(IOS_18, notification);
    await flushPromises();
    const targets = collectTargets(scheduler);
    await notifee.onForegroundEvent.mock.calls[0][0]({
      type: EventType.PRESS,
      detail: {notification},
    });

    expect(targets).toEqual([CODE_ALERT.target]);
    expect(collectTargets(scheduler)).toEqual([]);
  });

  test('reports a tap on each cycle of the same alert', async () => {
    const {scheduler, scheduleAlert, notifee} = createHarness(IOS_18);
    const targets = collectTargets(scheduler);
    const [handleEvent] = notifee.onForegroundEvent.mock.calls[0];
    for (const fireAtMs of [NOW_MS + 120_000, NOW_MS + 240_000]) {
      await handleEvent({
        type: EventType.PRESS,
        detail: await scheduleAlert({...CODE_ALERT, fireAtMs}),
      });
    }

    expect(targets).toHaveLength(2);
  });
});
