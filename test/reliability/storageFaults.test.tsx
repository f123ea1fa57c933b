import {screen} from '@testing-library/react-native';
import {createStores} from '@app/createStores';
import {
  advanceSeconds,
  getLatestEntries,
  tapControls,
} from '../liveCode/liveCodeDriver';
import {
  getControl,
  launchApp,
  longPressControl,
  openTab,
  relaunchApp,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {expectText, expectTimers, startTimedCode} from './support/screenDriver';
import {createFilledServices} from './support/storedRecords';

const UNSAVED_DETAIL = 'Keep the app open and free some space on the phone.';

function throwReadError() {
  throw new Error('simulated storage read failure');
}

test.each([
  ['{', 'Nothing was deleted. Check your records for gaps.'],
  [
    '{"version":2}',
    'Update Resuscribe to see everything. Nothing was deleted.',
  ],
])(
  'settings stored as %s are reported over the active code',
  async (text, detail) => {
    const services = await startTimedCode();
    services.storage.records.set('settings', text);
    await relaunchApp(10_000);

    expectText('1 saved item can’t be opened');
    expectTimers(/1:50/, /0:10/);
    await tapControl('Back');
    expectText(detail);
    await tapControl('Dismiss');
    expect(screen.queryByText(detail)).toBeNull();
  },
);

test('an unreadable event is reported when its code is opened', async () => {
  const services = createFilledServices();
  services.storage.records.set('code/id-1/event/2', '{');
  await launchApp(services);
  await tapControls('Back', /^10:00/);
  expectText('1 saved item can’t be opened');
  expectText('Shock 1 · 200 J');
});

describe('if every read throws', () => {
  test.each([
    [['getString'], /saved items can’t be opened/],
    [['getString', 'getAllKeys'], 'Saved data can’t be opened'],
  ])(
    'in %j, a code can be run and no record is overwritten',
    async (methodNames, title) => {
      const services = createFilledServices();
      const storedTexts = Object.fromEntries(services.storage.records);
      methodNames.forEach(name => (services.storage[name] = throwReadError));
      await launchApp(services);
      expectText(title);

      if (screen.queryByText('Skip')) {
        await tapControl('Skip');
      }
      await tapControl('Start Code');
      await longPressControl('Epi');
      await advanceSeconds(10);
      expectTimers(/1:50/, /0:10/);
      expect(Object.fromEntries(services.storage.records)).toMatchObject(
        storedTexts,
      );
    },
  );
});

test('"Not saved yet" shows until a retry succeeds, and the event survives', async () => {
  const services = await startTimedCode();
  services.storage.failWrites();
  await speakPhrase('amio three hundred is in');
  expect(getLatestEntries()[0]).toMatch(/Not saved yet/);
  await tapControl('Back');
  await advanceSeconds(30);
  expectText(UNSAVED_DETAIL);

  services.storage.restoreWrites();
  await advanceSeconds(1);
  expect(screen.queryByText(UNSAVED_DETAIL)).toBeNull();
  await relaunchApp();
  expect(getLatestEntries()[0]).toMatch(/Amiodarone 300 mg/);
});

describe('Delete all data', () => {
  let services;

  beforeEach(async () => {
    services = createFilledServices();
    createStores(services).codeStore.getActiveStore().endCode('rosc');
    services.storage.records.set('beds/selectedId', '{');
    services.watchBridge.linkState$.next('connected');
    await launchApp(services);
  });

  async function deleteAllData() {
    await openTab('Settings');
    await tapControls(/^Delete all data/, 'Delete everything');
  }

  test('clears storage, notifications, banners and the watch', async () => {
    expect(services.alertScheduler.notifications.size).toBeGreaterThan(0);
    services.watchBridge.sentMessages.length = 0;
    await deleteAllData();
    services.outputs.sounds.length = 0;
    await advanceSeconds(24 * 3600);

    expect(getControl('Skip')).toBeOnTheScreen();
    expect(screen.queryByText(/can’t be opened/)).toBeNull();
    expect([...services.storage.records]).toEqual([]);
    expect([...services.alertScheduler.notifications]).toEqual([]);
    expect(services.outputs.sounds).toEqual([]);
    expect(
      JSON.parse(services.watchBridge.sentMessages.at(-1)).code,
    ).toBeNull();
  });

  test('leaves no Undo that would write a record back', async () => {
    await openTab('Critical Care');
    await tapControl(/switch bed/);
    await tapControl(/^Bed 4/, 'radio');
    await tapControl('Reminders', 'tab');
    await tapControl(/Ionized calcium/, 'checkbox');
    expectText('Undo');
    await deleteAllData();
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
