import {screen} from '@testing-library/react-native';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {START_MS} from '../crrt/factories';
import {
  launchCriticalCare,
  openCriticalCareTab,
} from '../crrt/launchCriticalCare';
import {
  advanceClock,
  getControl,
  openTab,
  relaunchApp,
  runAction,
  setForeground,
  tapControl,
  typeText,
} from '../support/appDriver';

const DUE_MS = START_MS + HOUR_MS;

function createContent(repeatIntervalMin = null) {
  return {title: 'Turn', dueAt: createTimestamp(DUE_MS), repeatIntervalMin};
}

async function launchWithReminder(repeatIntervalMin) {
  const services = await launchCriticalCare('Reminders', ({reminderStore}) =>
    reminderStore.addReminder('initial', createContent(repeatIntervalMin)),
  );
  const getPendingTimesMs = () =>
    services.alertScheduler
      .getPendingAlerts()
      .map(alert => alert.fireAtMs)
      .sort((left, right) => left - right);
  return {...services, getPendingTimesMs};
}

test('the list starts empty', async () => {
  await launchCriticalCare('Reminders');
  expect(screen.getByText('No reminders')).toBeVisible();
});

test('an added reminder and its notification survive a relaunch', async () => {
  const {alertScheduler} = await launchCriticalCare('Reminders');
  await tapControl('Add reminder');
  await typeText('Title', ' Ionized calcium ');
  await tapControl('30 min', 'radio');
  await tapControl('Save');
  await relaunchApp(5 * MINUTE_MS);
  await openCriticalCareTab('Reminders');
  expect(screen.getByText('In 25 min')).toBeVisible();
  expect(alertScheduler.getPendingAlerts()).toMatchObject([
    {title: 'Ionized calcium', fireAtMs: START_MS + 30 * MINUTE_MS},
  ]);
});

test('a blank title is rejected', async () => {
  await launchCriticalCare('Reminders');
  await tapControl('Add reminder');
  await tapControl('Save');
  expect(screen.getByText('Fill this in')).toBeVisible();
});

test('a past date is rejected, and the title is kept', async () => {
  await launchCriticalCare('Reminders');
  await tapControl('Add reminder');
  await typeText('Title', 'ABG');
  await typeText('Due, date', '2027-01-09');
  await tapControl('Save');
  expect(screen.getByText(/That time has passed/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('ABG');
});

test('an edit moves the notification', async () => {
  const {getPendingTimesMs} = await launchWithReminder();
  await tapControl(/^Turn/);
  await typeText('Due', '02:00');
  await tapControl('Save');
  expect(screen.getByText('Due Tomorrow 02:00')).toBeVisible();
  expect(getPendingTimesMs()).toEqual([Date.parse('2027-01-11T02:00:00')]);
});

test('an overdue reminder can be renamed', async () => {
  await launchWithReminder();
  await advanceClock(65 * MINUTE_MS);
  await tapControl(/5 min overdue/);
  await typeText('Title', 'Turn left');
  await tapControl('Save');
  expect(getControl('Done: Turn left', 'checkbox')).toBeVisible();
});

test('deleting cancels the notification, and Undo restores it', async () => {
  const {getPendingTimesMs} = await launchWithReminder();
  await tapControl(/^Turn/);
  await tapControl('Delete reminder');
  expect(getPendingTimesMs()).toEqual([]);
  await tapControl('Undo');
  expect(getPendingTimesMs()).toEqual([DUE_MS]);
});

test('a done reminder has no notification until it is reopened', async () => {
  const {getPendingTimesMs} = await launchWithReminder();
  await tapControl('Done: Turn', 'checkbox');
  expect(getControl('Done: Turn', 'checkbox')).toBeChecked();
  expect(getPendingTimesMs()).toEqual([]);
  await advanceClock(MINUTE_MS);
  await tapControl('Done: Turn', 'checkbox');
  expect(getPendingTimesMs()).toEqual([DUE_MS]);
});

test('clearing removes the done reminders only', async () => {
  await launchCriticalCare('Reminders', ({reminderStore}) => {
    reminderStore.addReminder('initial', {...createContent(), title: 'ABG'});
    reminderStore.completeReminder(
      reminderStore.addReminder('initial', createContent()),
    );
  });
  await tapControl('Clear done reminders');
  expect(screen.queryByText('Turn')).toBeNull();
  expect(screen.getByText('ABG')).toBeVisible();
});

test('a snoozed reminder sounds again after 10 min', async () => {
  const {outputs} = await launchWithReminder();
  await advanceClock(HOUR_MS);
  await tapControl('Snooze 10 min');
  expect(screen.getByText(/snoozed until 11:10/)).toBeVisible();
  await advanceClock(10 * MINUTE_MS);
  expect(screen.getByText('10 min overdue')).toBeVisible();
  expect(outputs.sounds).toEqual(['alert', 'alert']);
});

test('a double tap on Done does not skip a repeat', async () => {
  const {getPendingTimesMs} = await launchWithReminder(120);
  await tapControl('Done: Turn', 'checkbox');
  await tapControl('Done: Turn', 'checkbox');
  expect(getPendingTimesMs()[0]).toBe(DUE_MS + 2 * HOUR_MS);
});

test('an ignored repeat sounds once at each occurrence', async () => {
  const {outputs} = await launchWithReminder(60);
  await advanceClock(3 * HOUR_MS);
  expect(outputs.sounds).toHaveLength(3);
});

test('a repeat keeps notifying while the app is closed', async () => {
  const {clock, getPendingTimesMs} = await launchWithReminder(120);
  await setForeground(false);
  screen.unmount();
  clock.clearTimers();
  clock.advance(12 * HOUR_MS);
  expect(getPendingTimesMs()[0]).toBe(DUE_MS + 12 * HOUR_MS);
});

test("a tapped notification opens its bed's reminders", async () => {
  const {alertScheduler} = await launchCriticalCare(
    'Drips',
    ({bedStore, reminderStore}) => {
      const bed = bedStore.addBed({label: 'Bed 7', weightKg: null});
      reminderStore.addReminder(bed.id, createContent());
    },
  );
  await openTab('Codes');
  await runAction(() =>
    alertScheduler.tapNotification(alertScheduler.getPendingAlerts()[0]),
  );
  expect(getControl('Done: Turn', 'checkbox')).toBeVisible();
});
