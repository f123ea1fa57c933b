import {screen} from '@testing-library/react-native';
import {of} from 'rxjs';
import {createStores} from '@app/createStores';
import {
  getControl,
  launchApp,
  runAction,
  tapControl,
} from '../support/appDriver';
import {expectText} from './support/screenDriver';
import {createFilledServices} from './support/storedRecords';

const BED_ALERTS = [
  [/^Norepinephrine/, 'Drips'],
  [/^Effluent/, 'CRRT'],
  [/PRBC/, 'CRRT'],
  [/^Ionized calcium/, 'Reminders'],
];

/** The alerts are on Bed 4, and Bed 1 is selected. A code is active. */
function createServices() {
  const services = createFilledServices();
  createStores(services).bedStore.selectBed('initial');
  return services;
}

function tapNotification({alertScheduler}, titlePattern) {
  const alert = alertScheduler
    .getPendingAlerts()
    .find(({title}) => titlePattern.test(title));
  return runAction(() => alertScheduler.tapNotification(alert));
}

function expectBedTab(tabName) {
  expect(getControl(/^Bed 4.*switch bed/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: tabName})).toBeSelected();
}

test.each(BED_ALERTS)(
  'the notification %s opens the %s tab of its bed',
  async (titlePattern, tabName) => {
    const services = await launchApp(createServices());
    await tapNotification(services, titlePattern);
    expectBedTab(tabName);
  },
);

test('a code’s notification opens Live Code from another screen', async () => {
  const services = await launchApp(createServices());
  await tapNotification(services, /^Ionized calcium/);
  await tapNotification(services, /^Epinephrine due/);
  expect(getControl('End Code')).toBeOnTheScreen();
});

test('routing waits until an open sheet is closed', async () => {
  const services = await launchApp(createServices());
  await tapControl('Calcium');
  await tapNotification(services, /^Ionized calcium/);
  expect(screen.queryByRole('tab', {name: 'Reminders'})).toBeNull();
  await tapControl('Close');
  await runAction();
  expectBedTab('Reminders');
});

test('the notification that launches the app opens its bed, and the code keeps listening', async () => {
  const services = createServices();
  const bed = createStores(services).bedStore.beds$.value.at(-1);
  services.alertScheduler.openedTargets$ = of({
    screen: 'criticalCare',
    bedId: bed.id,
    tab: 'reminders',
  });
  await launchApp(services);
  expectBedTab('Reminders');
  expect(services.speechRecognizer.state.isListening).toBe(true);
});

test('the notification of a code that has ended launches the app on Codes', async () => {
  const services = createServices();
  createStores(services).codeStore.getActiveStore().endCode('rosc');
  services.alertScheduler.openedTargets$ = of({screen: 'liveCode'});
  await launchApp(services);
  expectText('Start Code');
});
