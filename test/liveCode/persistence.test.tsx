import {screen} from '@testing-library/react-native';
import {createStores} from '@app/createStores';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {
  launchApp,
  longPressControl,
  relaunchApp,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';
import {
  advanceSeconds,
  getLatestEntries,
  startCode,
  tapControls,
} from './liveCodeDriver';

const BUTTON_STEPS = [
  ['Access', 'Log IV'],
  ['Pulse Check', 'VF', 'Shock delivered'],
  ['Epi', 'Log Epinephrine 1 mg'],
  ['Amiodarone', 'Log Amiodarone 300 mg'],
  ['Airway', 'Intubated'],
  ['Fluid', 'Log Normal saline 1,000 mL'],
  ['ROSC', 'Sinus rhythm'],
];

/** Reads the newest code from storage with new stores. */
function readStoredLog(services) {
  const {codeStore} = createStores(services);
  const [code] = codeStore.codeList$.value.codes;
  return codeStore.openCode(code.id).log$.value;
}

/** The clock, both timer cards and the latest entries, as displayed. */
function readDisplay() {
  return {
    times: screen
      .getAllByText(/^\+?\d+:\d\d$/)
      .map(text => text.props.children),
    entries: getLatestEntries(),
  };
}

test('acceptance check 12: with no network and no voice, a full code by buttons is saved', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('offline'));
  const services = createTestServices();
  services.permissions.statuses.microphone = 'blocked';
  await launchApp(services);
  await tapControl('Start Code');
  expect(screen.getByText('Voice off – use buttons')).toBeOnTheScreen();
  for (const names of BUTTON_STEPS) {
    await advanceSeconds(40);
    await tapControls(...names);
  }
  await tapControls('End Code', 'End and review');

  const {code, events} = readStoredLog(services);
  expect(code).toMatchObject({status: 'ended', outcome: 'rosc'});
  expect(events.map(event => describeEvent(event))).toEqual([
    'Compressions started',
    'IV',
    'Pulse check',
    'VF',
    'Shock 1 · 200 J',
    'Compressions started',
    'Epinephrine 1 mg',
    'Amiodarone 300 mg',
    'Intubated',
    'Normal saline 1,000 mL',
    'ROSC',
    'Sinus rhythm',
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test('killing the app after any event resumes the same log and timers', async () => {
  await startCode();
  const actions = [
    ...BUTTON_STEPS.map(names => () => tapControls(...names)),
    () => tapControl('Lost pulse'),
    () => speakPhrase('give 1 mg epi'),
    () => tapControl('Undo'),
    () => tapControl('Pause compressions'),
  ];
  for (const runStep of actions) {
    await runStep();
    await advanceSeconds(31);
    const expectedDisplay = readDisplay();
    await relaunchApp();
    expect(readDisplay()).toEqual(expectedDisplay);
  }
});

test('the timers include the time for which the app was dead', async () => {
  await startCode();
  await longPressControl('Epi');
  await relaunchApp(250_000);
  expect(screen.getByText('04:10')).toBeOnTheScreen();
  expect(screen.getByText('+2:10')).toBeOnTheScreen();
  expect(screen.getByText('Epi due now')).toBeOnTheScreen();
});

test('End Code stores the chosen outcome and replaces Live Code', async () => {
  const services = await startCode();
  await tapControl('End Code');
  await tapControl('Death', 'radio');
  await tapControl('End and review');
  expect(readStoredLog(services).code.outcome).toBe('death');
  expect(screen.getByText('Share summary')).toBeOnTheScreen();
  expect(
    screen.queryByText('End Code', {includeHiddenElements: true}),
  ).toBeNull();
});
