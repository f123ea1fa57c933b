import {readdirSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import * as bannerModule from '@app/components/Banner';
import * as sheetLayoutModule from '@components/sheet/SheetLayout';
import * as sheetModalModule from '@components/sheet/SheetModal';
import {
  advanceSeconds,
  getLatestEntries,
  tapControls,
} from '../liveCode/liveCodeDriver';
import {
  launchApp,
  openTab,
  relaunchApp,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';
import {expectText, expectTimers, startTimedCode} from './support/screenDriver';

const ERROR_TITLE = 'This could not be shown';
const repairs = [];

async function leaveCodeFor(tabName, ...controlNames) {
  await tapControl('Back');
  await openTab(tabName);
  await tapControls(...controlNames);
}

/** How each screen is reached from Live Code. */
const SCREEN_OPENERS = {
  About: () => leaveCodeFor('Settings', 'About'),
  CodeLog: () => tapControl('Full log'),
  Codes: () => tapControl('Back'),
  CriticalCare: () => leaveCodeFor('Critical Care'),
  DefaultDoses: () => leaveCodeFor('Settings', /^Default doses/),
  DripPresets: () =>
    leaveCodeFor('Critical Care', /^Calculator/, 'Edit presets'),
  LiveCode: () => {},
  PulseCheck: () => tapControl('Pulse Check'),
  Settings: () => leaveCodeFor('Settings'),
  SharePreview: () => tapControls('Full log', /^Share/),
  TryVoice: () => leaveCodeFor('Settings', /^Try voice/),
};

/** Makes the component `name` throw on each render, until `repairComponents`. */
function breakComponent(componentModule, name) {
  const Component = componentModule[name];
  componentModule[name] = function FaultyComponent(props) {
    if (componentModule[name] === FaultyComponent) {
      throw new Error(`simulated rendering error in ${name}`);
    }
    return <Component {...props} />;
  };
  repairs.push(() => (componentModule[name] = Component));
}

function repairComponents() {
  repairs.splice(0).forEach(repairComponent => repairComponent());
}

function breakScreen(name) {
  breakComponent(
    require(`../../src/screens/${name}/${name}Screen`),
    `${name}Screen`,
  );
}

/** Speaks a dose, and runs the clock to the epinephrine alert at 4:00. */
async function expectRecordingToContinue({outputs}) {
  await speakPhrase('amio three hundred is in');
  await advanceSeconds(239);
  outputs.sounds.length = 0;
  await advanceSeconds(1);
  expect(outputs.sounds).toEqual(['alert']);
}

function expectLiveCode() {
  expect(getLatestEntries()[0]).toMatch(/Amiodarone 300 mg/);
  expect(screen.getByRole('timer')).toHaveTextContent(/4:00/);
}

beforeEach(() => {
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => {
  repairComponents();
  jest.restoreAllMocks();
});

test('every screen is covered', () => {
  const directoryNames = readdirSync(`${__dirname}/../../src/screens`).filter(
    name => !name.includes('.'),
  );
  expect([...Object.keys(SCREEN_OPENERS), 'Onboarding'].sort()).toEqual(
    directoryNames.sort(),
  );
});

test.each(Object.entries(SCREEN_OPENERS))(
  'an error in %s leaves the code recording, with a way back',
  async (name, openScreen) => {
    const services = await startTimedCode();
    breakScreen(name);
    await relaunchApp();
    await openScreen();
    expectText('Your code is still recording, and its timers are running.');

    await expectRecordingToContinue(services);
    repairComponents();
    await tapControl('Back to the code');
    expectLiveCode();
  },
);

test('an error in Onboarding is confined to it', async () => {
  breakScreen('Onboarding');
  await launchApp(createTestServices({settings: null}));
  expectText('Everything you saved is still on this phone.');
});

test('an error in a sheet leaves the code recording, and the sheet closes', async () => {
  const services = await startTimedCode();
  breakComponent(sheetLayoutModule, 'SheetLayout');
  await tapControl('Calcium');
  expectText(ERROR_TITLE);

  await expectRecordingToContinue(services);
  await tapControl('Close');
  expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  expectLiveCode();
});

test('an error in a banner leaves the screen beneath it usable', async () => {
  const services = await startTimedCode();
  breakComponent(bannerModule, 'Banner');
  await tapControl('Back');

  await expectRecordingToContinue(services);
  await tapControl('Resume');
  expectLiveCode();
});

test('an error above the navigators leaves the code recording, with a way back', async () => {
  const services = await startTimedCode();
  breakComponent(sheetModalModule, 'SheetModal');
  await relaunchApp();
  expectText(ERROR_TITLE);

  await expectRecordingToContinue(services);
  repairComponents();
  await tapControl('Back to the code');
  expectLiveCode();
  expectTimers(/\+2:00/, /Epi due now/);
});
