import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  getControl,
  relaunchApp,
  runAction,
  tapControl,
  typeText,
} from '../support/appDriver';
import {
  advanceSeconds,
  getLatestEntries,
  startCode,
  tapControls,
} from './liveCodeDriver';

test.each([
  [['Diagnostics', '12-lead ECG'], '12-lead ECG'],
  [['Electrical therapy', 'Pacing started'], 'Pacing started'],
  [['ROSC care', 'Cath lab activated'], 'Cath lab activated'],
  [['Procedure', 'Needle decompression'], 'Needle decompression'],
])('%j logs its entry', async (names, description) => {
  await startCode();
  await tapControls('More', ...names);
  expect(getLatestEntries()[0]).toBe(`00:00, ${description}, Tap`);
});

test('EtCO2 is logged with its value', async () => {
  await startCode();
  await tapControls('More', 'EtCO2');
  await typeText('Result (optional)', '18');
  await tapControl(/^Log /);
  expect(getLatestEntries()[0]).toMatch('EtCO2 18 mmHg');
});

test('a blood pressure is logged', async () => {
  await startCode();
  await tapControls('More', 'Vital signs');
  await typeText('Systolic', '92');
  await typeText('Diastolic', '54');
  await tapControl(/^Log /);
  expect(getLatestEntries()[0]).toMatch('Blood pressure 92/54 mmHg');
});

describe('Hs and Ts', () => {
  function selectStatus(cause, status) {
    const choice = within(screen.getByLabelText(cause)).getByText(status);
    return runAction(() => fireEvent.press(choice));
  }

  test('each status reaches the log', async () => {
    await startCode();
    await tapControls('More', 'Hs and Ts');
    await selectStatus('Hypoxia', 'Treated');
    await selectStatus('Toxins', 'Ruled out');
    expect(screen.getByText('2 of 10 considered')).toBeOnTheScreen();
    await tapControl('Done');
    expect(getLatestEntries().slice(0, 2)).toEqual([
      '00:00, Toxins: Ruled out, Tap',
      '00:00, Hypoxia: Treated, Tap',
    ]);
  });

  test('choosing a status again undoes it', async () => {
    await startCode();
    await tapControls('More', 'Hs and Ts');
    await selectStatus('Hypoxia', 'Treated');
    await advanceSeconds(2);
    await selectStatus('Hypoxia', 'Treated');
    await tapControl('Done');
    expect(getLatestEntries()).toHaveLength(1);
  });
});

describe('procedure timers', () => {
  test('a timer is visible while it runs, and logs its duration', async () => {
    await startCode();
    await tapControls('More', 'Procedure timer', 'Intubation');
    await advanceSeconds(42);
    expect(getControl('Stop Intubation timer')).toHaveTextContent(/0:42/);
    await tapControl('Stop Intubation timer');
    expect(getLatestEntries()[0]).toMatch('Intubation timer stopped at 0:42');
    expect(screen.queryByLabelText('Stop Intubation timer')).toBeNull();
  });

  test('a timer with a typed name survives a relaunch', async () => {
    await startCode();
    await tapControls('More', 'Procedure timer');
    await typeText('Procedure name', 'REBOA');
    await tapControl('Start timer');
    await relaunchApp(65_000);
    expect(getControl('Stop REBOA timer')).toHaveTextContent(/1:05/);
  });
});

describe('metronome', () => {
  async function startWithMetronome() {
    const {outputs} = await startCode();
    await tapControl('More');
    await tapControl(/^Metronome/, 'switch');
    await tapControl('Close');
    return outputs;
  }

  test('is off by default', async () => {
    const {outputs} = await startCode();
    expect(outputs.isMetronomePlaying).toBe(false);
  });

  test('keeps playing on another screen', async () => {
    const outputs = await startWithMetronome();
    await tapControl('Back');
    expect(outputs.isMetronomePlaying).toBe(true);
  });

  test('is silent during a pause', async () => {
    const outputs = await startWithMetronome();
    await tapControl('Pulse Check');
    expect(outputs.isMetronomePlaying).toBe(false);
    await tapControl('PEA');
    expect(outputs.isMetronomePlaying).toBe(true);
  });

  test('is silent during ROSC', async () => {
    const outputs = await startWithMetronome();
    await tapControls('ROSC', 'Not now');
    expect(outputs.isMetronomePlaying).toBe(false);
    await tapControl('Lost pulse');
    expect(outputs.isMetronomePlaying).toBe(true);
  });

  test('stops with the code, and is off in the next one', async () => {
    const outputs = await startWithMetronome();
    await tapControls('Back', 'Delete the 10:00 code', 'Delete code');
    expect(outputs.isMetronomePlaying).toBe(false);
    await tapControl('Start Code');
    expect(outputs.isMetronomePlaying).toBe(false);
  });
});
