import {fireEvent, screen} from '@testing-library/react-native';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {COLORS} from '@styles/tokens';
import {
  advanceClock,
  getControl,
  openTab,
  relaunchApp,
  runAction,
  tapControl,
  typeText,
} from '../support/appDriver';
import {NOREPINEPHRINE} from './bagFactories';
import {
  expectText,
  fillFields,
  getFieldText,
  openCriticalCare,
} from './criticalCareDriver';

async function fillSalineForm(hungAt) {
  await tapControl('Add bag');
  await tapControl('Enter by hand');
  await fillFields({
    'Drug or fluid': 'Saline',
    Rate: '100',
    'Bag volume': '250',
    Hung: hungAt,
  });
}

const getTitratableNames = () =>
  screen
    .getAllByRole('button', {name: /^Titrate,/})
    .map(button => button.props.accessibilityLabel);

test('acceptance check 11: 250 mL at 100 mL/h, hung 2 h ago, is red at 0 h 30 m', async () => {
  await openCriticalCare();
  await fillSalineForm('08:00');
  await tapControl('Save');
  expect(screen.getByText('0 h 30 m')).toHaveStyle({
    color: COLORS.light.danger,
  });
});

test('a bag hung in the future is rejected, and the form keeps its text', async () => {
  await openCriticalCare();
  await fillSalineForm('10:01');
  await tapControl('Save');
  expectText(/That is in the future/);
  expect(getFieldText('Bag volume')).toBe('250');
  expect(screen.queryByText('Bag 1 of 1')).toBeNull();
});

test('23:00 picked at 01:00 is the evening before', async () => {
  await openCriticalCare();
  await advanceClock(15 * HOUR_MS);
  await fillSalineForm('23:00');
  await tapControl('Save');
  expectText('0 h 30 m');
});

test('a double tap on Save adds one bag', async () => {
  await openCriticalCare();
  await fillSalineForm('10:00');
  const button = getControl('Save');
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expectText('Bag 1 of 1');
});

test('a card counts down to empty', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  expectText('4 mg in 250 mL · 16 mcg/mL');
  await advanceClock(8 * HOUR_MS);
  expectText('0 h 20 m');
  expectText('10 mL left');
  await advanceClock(20 * MINUTE_MS);
  expectText('Empty since 18:20');
});

test('the card in view stays when a pause changes the order', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE, {name: 'Saline'}]});
  expect(getTitratableNames()).toEqual(['Titrate, Saline']);
  await tapControl('Pause, Saline');
  expectText('Bag 2 of 2');
  expect(getTitratableNames()).toEqual(['Titrate, Saline']);
});

test('a card that is not in view ignores a press', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE, {name: 'Saline'}]});
  const button = screen.getByLabelText('Pause, Norepinephrine', {
    includeHiddenElements: true,
  });
  await runAction(() => fireEvent.press(button));
  expect(
    screen.queryByText('Paused', {includeHiddenElements: true}),
  ).toBeNull();
});

test('the list jumps to a bag, and the next visit starts at the most urgent', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE, {name: 'Saline'}]});
  await tapControl('Bag 1 of 2');
  await tapControl(/^Norepinephrine/);
  expect(getTitratableNames()).toEqual(['Titrate, Norepinephrine']);

  await openTab('Codes');
  await openTab('Critical Care');
  expect(getTitratableNames()).toEqual(['Titrate, Saline']);
});

test('a double tap on Pause pauses once', async () => {
  await openCriticalCare({bags: [{}]});
  fireEvent.press(getControl('Pause, Saline'));
  await tapControl('Resume, Saline');

  expect(getControl('Resume, Saline')).toBeOnTheScreen();
});

test('Resume returns to the rate before the pause', async () => {
  await openCriticalCare({bags: [{}]});
  await tapControl('Pause, Saline');
  await advanceClock(HOUR_MS);
  await tapControl('Resume, Saline');
  expectText('Empty at 13:30');
});

test('Undo treats a pause as if it never happened', async () => {
  await openCriticalCare({bags: [{}]});
  await tapControl('Pause, Saline');
  await tapControl('Undo');
  expectText('2 h 30 m');
});

test('Next bag refills the volume, and the history lists it', async () => {
  await openCriticalCare({bags: [{}]});
  await advanceClock(2 * HOUR_MS);
  await tapControl('Next bag, Saline');
  await tapControl('Hang bag');
  expectText('Empty at 14:30');

  await tapControl('250 mL');
  expectText('Next bag hung');
  expectText('12:00');
});

test('Next bag names the new rate for another concentration', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await tapControl('Next bag, Norepinephrine');
  await typeText('Drug in bag', '16');
  expectText('New concentration. The same dose needs 7.5 mL/h.');
  await tapControl('Hang bag');
  expectText('7.5 mL/h');
  expectText('0.1 mcg/kg/min');
});

test('Correct volume rejects more than the bag holds, then recalculates', async () => {
  await openCriticalCare({bags: [{}]});
  await tapControl(/250 mL left/);
  await typeText('Left in the bag now', '260');
  await tapControl('Save');
  expectText('Enter 0–250 mL');
  await typeText('Left in the bag now', '100');
  await tapControl('Save');
  expectText('1 h 0 m');
});

test('a bag is removed after a confirmation', async () => {
  await openCriticalCare({bags: [{}]});
  await tapControl('250 mL');
  await tapControl('Remove');
  expectText('Remove Saline?');
  await tapControl('Remove');
  expectText('No drips yet');
});

test('a notification follows a rate change, survives a relaunch and opens its bag', async () => {
  const {alertScheduler} = await openCriticalCare({bags: [{}]});
  await tapControl('Titrate, Saline');
  await typeText('New rate', '50');
  await tapControl('Save');
  alertScheduler.notifications.clear();
  await relaunchApp(HOUR_MS);

  const alerts = alertScheduler.getPendingAlerts();
  expect(alerts).toMatchObject([
    {
      title: 'Saline is running out',
      body: 'Bed 1 · Empty at 15:00',
      fireAtMs: Date.parse('2027-01-10T14:30:00'),
    },
  ]);
  await runAction(() => alertScheduler.tapNotification(alerts[0]));
  expectText('4 h 0 m');
});

test('an effluent bag runs above 999 mL/h and is corrected by its contents', async () => {
  await openCriticalCare();
  await tapControl('CRRT', 'tab');
  await tapControl('Add bag');
  await tapControl('Effluent', 'radio');
  await typeText('Rate', '2000');
  await tapControl('Save');
  expectText('Full at 12:30');

  await tapControl(/0 mL collected/);
  await typeText('In the bag now', '3000');
  await tapControl('Save');
  expectText('1 h 0 m');
});
