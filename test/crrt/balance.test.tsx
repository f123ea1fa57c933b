import {screen} from '@testing-library/react-native';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {advanceClock, tapControl, typeText} from '../support/appDriver';
import {createDrip, createVolume, START_MS} from './factories';
import {expectNoPull, expectPull, launchWithPlan} from './planDriver';

async function enterBalance(sign, amount) {
  await tapControl(sign, 'radio');
  await typeText('Balance now', amount);
  await tapControl('Save balance');
}

describe('a stale balance', () => {
  test('marks the pull after 60 min, and does not change it', async () => {
    await launchWithPlan();
    await advanceClock(59 * MINUTE_MS);
    expect(screen.queryByText(/^Stale/)).toBeNull();
    await advanceClock(MINUTE_MS);
    expect(screen.getByText(/^Stale/)).toBeVisible();
    expectPull('100');
  });

  test('is announced by a notification that opens CRRT', async () => {
    const {alertScheduler} = await launchWithPlan();
    expect(alertScheduler.getPendingAlerts()[0]).toMatchObject({
      fireAtMs: START_MS + HOUR_MS,
      target: {screen: 'criticalCare', bedId: 'initial', tab: 'crrt'},
    });
  });

  test('is asked for before a field can change', async () => {
    await launchWithPlan();
    await advanceClock(2 * HOUR_MS);
    await tapControl('Urine: 50 mL/h');
    await enterBalance('− Negative', '100');
    expect(screen.getByLabelText('Hours remaining')).toHaveDisplayValue('18');
    await typeText('Urine', '20');
    expectPull('130');
  });

  test('is asked for before an earlier edit is saved', async () => {
    await launchWithPlan();
    await typeText('Urine', '20');
    await advanceClock(2 * HOUR_MS);
    expectNoPull();
    await tapControl('Save plan');
    await enterBalance('− Negative', '100');
    expectPull('130');
  });

  test('is asked for before a drip is switched off', async () => {
    await launchWithPlan({}, [createDrip()]);
    await advanceClock(2 * HOUR_MS);
    await tapControl(/Norepinephrine/, 'switch');
    await enterBalance('− Negative', '100');
    expectPull('100');
  });

  test('is asked for before a volume is added', async () => {
    await launchWithPlan();
    await advanceClock(2 * HOUR_MS);
    await tapControl('Add volume');
    await typeText('Volume', '360');
    await tapControl('Save');
    await enterBalance('− Negative', '100');
    expectPull('120');
  });

  test('leaves the plan unchanged if the question is dismissed', async () => {
    await launchWithPlan({}, [createDrip()]);
    await advanceClock(2 * HOUR_MS);
    await tapControl(/Norepinephrine/, 'switch');
    await tapControl('Close');
    await tapControl('Discard');
    expectPull('130');
  });

  test('withholds the pull once the drips have changed, even after Given', async () => {
    await launchWithPlan({scheduledVolumes: [createVolume()]}, [
      createDrip({volumeMl: 45}),
    ]);
    await advanceClock(2 * HOUR_MS);
    await tapControl('Given: PRBC 300 mL');
    expect(
      screen.getByText('Drips went from 30 mL/h to 0 mL/h.'),
    ).toBeVisible();
    expectNoPull();
  });
});

describe('a balance update', () => {
  test('requires the sign', async () => {
    await launchWithPlan();
    await tapControl('Balance to date: 0 mL');
    await typeText('Balance now', '250');
    await tapControl('Save balance');
    expect(screen.getByText('Choose negative or positive')).toBeVisible();
  });

  test('counts a given volume once', async () => {
    await launchWithPlan({scheduledVolumes: [createVolume({dueInHours: 1})]});
    await advanceClock(2 * HOUR_MS);
    await tapControl('Given: PRBC 300 mL');
    expectPull('115');
    await tapControl('Update balance');
    await enterBalance('+ Positive', '170');
    expect(screen.getByText('Given · in the balance')).toBeVisible();
    expectPull('115');
  });

  test('keeps counting an overdue volume that it does not include', async () => {
    await launchWithPlan({scheduledVolumes: [createVolume({dueInHours: 1})]});
    await advanceClock(2 * HOUR_MS);
    await tapControl('Update balance');
    await enterBalance('− Negative', '130');
    expect(screen.getByText('Due 11:00 · overdue')).toBeVisible();
    expectPull('115');
  });

  test('takes off the downtime that has passed', async () => {
    await launchWithPlan({downtimeMin: 120});
    await advanceClock(2 * HOUR_MS);
    await tapControl('Update balance');
    await typeText('Downtime still to come', '0');
    await enterBalance('+ Positive', '100');
    expectPull('111');
  });
});

describe('scheduled volumes', () => {
  test('a time after midnight means tomorrow, and notifies', async () => {
    const {alertScheduler} = await launchWithPlan();
    await tapControl('Add volume');
    await typeText('Volume', '300');
    await typeText('Due', '02:00');
    await tapControl('Save');
    expectPull('115');
    expect(alertScheduler.getPendingAlerts()).toContainEqual(
      expect.objectContaining({
        title: 'PRBC 300 mL is due',
        fireAtMs: Date.parse('2027-01-11T02:00:00'),
      }),
    );
  });

  test('deleting one takes it out of the pull', async () => {
    await launchWithPlan({scheduledVolumes: [createVolume()]});
    await tapControl('PRBC 300 mL');
    await tapControl('Delete volume');
    await tapControl('Delete');
    expectPull('100');
  });
});

describe('the end of the window', () => {
  test('shows Insufficient time', async () => {
    await launchWithPlan({hoursLeft: 0.5});
    await advanceClock(30 * MINUTE_MS);
    expect(screen.getByText('Insufficient time')).toBeVisible();
    expectNoPull();
  });

  test('leads to the next window, with the same goal and rates', async () => {
    await launchWithPlan({hoursLeft: 0.5, balanceToDateMl: -950});
    await advanceClock(30 * MINUTE_MS);
    await tapControl('Start next window');
    await typeText('Hours remaining', '10');
    await tapControl('Start window');
    expectPull('150');
  });
});
