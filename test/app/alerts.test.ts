import {BehaviorSubject} from 'rxjs';
import {combineAlerts} from '@app/alerts/combineAlerts';
import {connectNotifications} from '@app/alerts/connectNotifications';
import {createAlertAnnouncer} from '@app/alerts/createAlertAnnouncer';
import {createTestServices} from '../support/createTestServices';

const flushPromises = () => new Promise(setImmediate);

async function connectAlerts(createAlerts, services = createTestServices()) {
  const createAlert = (id, delayMs, fields = {}) => ({
    id,
    title: id,
    body: '',
    fireAtMs: services.clock.getNowMs() + delayMs,
    target: {screen: 'liveCode'},
    ...fields,
  });
  const alerts$ = new BehaviorSubject(createAlerts(createAlert));
  const otherAlerts$ = new BehaviorSubject([]);
  const announcer = createAlertAnnouncer(services);
  announcer.connectAlerts(combineAlerts(alerts$, [otherAlerts$]));
  connectNotifications(services, combineAlerts(alerts$, [otherAlerts$]));
  await flushPromises();

  const createStep = action => async value => {
    action(value);
    await flushPromises();
  };
  return {
    ...services,
    announcer,
    createAlert,
    setAlerts: createStep(alerts => alerts$.next(alerts)),
    setOtherAlerts: createStep(alerts => otherAlerts$.next(alerts)),
    advanceClock: createStep(services.clock.advance),
    setForeground: createStep(value =>
      services.appLifecycle.isForeground$.next(value),
    ),
    getNotificationIds: () => [...services.alertScheduler.notifications.keys()],
    getBannerIds: () => announcer.bannerAlerts$.value.map(alert => alert.id),
  };
}

const createOneAlert = createAlert => [createAlert('a', 60_000)];

test('a future alert is scheduled as a notification', async () => {
  const app = await connectAlerts(createOneAlert);

  expect(app.getNotificationIds()).toEqual(['a']);
});

test('a moved alert moves its notification', async () => {
  const app = await connectAlerts(createOneAlert);
  const moved = app.createAlert('a', 90_000);
  await app.setAlerts([moved]);

  expect(app.alertScheduler.getPendingAlerts()).toEqual([moved]);
});

test('an alert moved into the past cancels its pending notification', async () => {
  const app = await connectAlerts(createOneAlert);
  await app.setAlerts([app.createAlert('a', -1)]);

  expect(app.getNotificationIds()).toEqual([]);
});

test('a notification left by an earlier launch is cancelled', async () => {
  const services = createTestServices();
  await connectAlerts(createOneAlert, services);
  const app = await connectAlerts(() => [], services);

  expect(app.getNotificationIds()).toEqual([]);
});

test('in the foreground an alert sounds once, and its notification is withdrawn', async () => {
  const app = await connectAlerts(createOneAlert);
  await app.advanceClock(59_000);
  expect(app.getNotificationIds()).toEqual([]);

  await app.advanceClock(120_000);
  expect(app.outputs.sounds).toEqual(['alert']);
  expect(app.outputs.haptics).toEqual(['alert']);
});

test('leaving the app just before an alert restores its notification', async () => {
  const app = await connectAlerts(createOneAlert);
  await app.advanceClock(59_000);
  await app.setForeground(false);

  expect(app.getNotificationIds()).toEqual(['a']);
});

test('an alert that fired in the background returns as a silent banner', async () => {
  const app = await connectAlerts(createOneAlert);
  await app.setForeground(false);
  await app.advanceClock(600_000);
  await app.setForeground(true);

  expect(app.outputs.sounds).toEqual([]);
  expect(app.getBannerIds()).toEqual(['a']);
});

test('a banner leaves with its alert', async () => {
  const app = await connectAlerts(createOneAlert);
  await app.advanceClock(60_000);
  await app.setAlerts([]);

  expect(app.getBannerIds()).toEqual([]);
});

test('a dismissed banner does not return', async () => {
  const app = await connectAlerts(createOneAlert);
  await app.advanceClock(60_000);
  app.announcer.dismissAlert('a');
  await app.setOtherAlerts([app.createAlert('b', 60_000)]);

  expect(app.getBannerIds()).toEqual([]);
});

test('a cue sounds with no banner or notification', async () => {
  const app = await connectAlerts(createAlert => [
    createAlert('a', 60_000, {isCue: true}),
  ]);
  expect(app.getNotificationIds()).toEqual([]);

  await app.advanceClock(60_000);
  expect(app.outputs.sounds).toEqual(['cue']);
  expect(app.getBannerIds()).toEqual([]);
});

test("the code's alert is among the 64 scheduled, however many are sooner", async () => {
  const app = await connectAlerts(createAlert => [
    createAlert('code', 900_000),
  ]);
  await app.setOtherAlerts(
    Array.from({length: 100}, (_, index) =>
      app.createAlert(`bag${index}`, 60_000 + index),
    ),
  );

  expect(app.getNotificationIds()).toHaveLength(64);
  expect(app.getNotificationIds()).toContain('code');
});

test('in-app alerts work when scheduling fails', async () => {
  const services = createTestServices();
  services.alertScheduler.schedule = () => Promise.reject(new Error('denied'));
  const app = await connectAlerts(createOneAlert, services);
  await app.advanceClock(60_000);

  expect(app.outputs.sounds).toEqual(['alert']);
});

test('an alert fires soon after the clock is set past it', async () => {
  const app = await connectAlerts(createAlert => [createAlert('a', 3_600_000)]);
  app.clock.setTime(app.clock.getNowMs() + 3_600_000);
  await app.advanceClock(10_000);

  expect(app.outputs.sounds).toEqual(['alert']);
});
