import {screen} from '@testing-library/react-native';
import {
  getControl,
  relaunchApp,
  speakPhrase,
  tapControl,
  typeText,
} from '../support/appDriver';
import {
  advanceSeconds,
  getLatestEntries,
  isPulseCheckOpen,
  startCode,
  tapControls,
} from './liveCodeDriver';

async function openPulseCheck() {
  await startCode();
  await advanceSeconds(120);
  await tapControl('Pulse Check');
}

test('acceptance check 6: VF at 200 J logs the rhythm and the shock', async () => {
  await openPulseCheck();
  await advanceSeconds(3);
  await tapControl('VF');
  await advanceSeconds(4);
  await tapControl('200', 'radio');
  await tapControl('Shock delivered');
  expect(getLatestEntries().slice(0, 4)).toEqual([
    '02:07, Compressions started, Tap',
    '02:07, Shock 1 · 200 J, Tap',
    '02:03, VF, Tap',
    '02:00, Pulse check, Tap',
  ]);
});

test('Pulse Check pauses compressions and shows the pause', async () => {
  await openPulseCheck();
  await advanceSeconds(6);
  expect(getControl('Resume')).toHaveTextContent(/^Paused.*0:06/);
});

test('the Pulse Check button also works during a pause', async () => {
  await startCode();
  await tapControls('Pause compressions', 'Pulse Check');
  expect(isPulseCheckOpen()).toBe(true);
});

test.each(['PEA', 'Asystole'])(
  '%s restarts compressions in one tap',
  async rhythm => {
    await openPulseCheck();
    await tapControl(rhythm);
    expect(getLatestEntries()[1]).toBe(`02:00, ${rhythm}, Tap`);
    expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
  },
);

test('"No shock" logs the rhythm alone and restarts compressions', async () => {
  await openPulseCheck();
  await tapControls('VT', 'No shock');
  expect(getLatestEntries().slice(0, 2)).toEqual([
    '02:00, Compressions started, Tap',
    '02:00, VT, Tap',
  ]);
});

test('"Other energy" records an energy below the stepper', async () => {
  await openPulseCheck();
  await tapControls('VF', 'Other energy');
  await typeText('Energy', '50');
  await tapControl('Shock delivered');
  expect(getLatestEntries()[1]).toMatch('Shock 1 · 50 J');
});

test('two taps log a shock, at the time of "Shock delivered"', async () => {
  await startCode();
  await tapControl('Shock');
  await advanceSeconds(9);
  await tapControl('Shock delivered');
  expect(getLatestEntries()[0]).toBe('00:09, Shock 1 · 200 J, Tap');
});

test('the next shock offers the last energy', async () => {
  await startCode();
  await tapControls('Shock', 'Increase energy', 'Shock delivered');
  await advanceSeconds(120);
  await tapControls('Pulse Check', 'VF');
  expect(screen.getByText('VF · shock 2')).toBeOnTheScreen();
  expect(screen.getByText('210 J')).toBeOnTheScreen();
});

test('closing with no choice leaves compressions paused, and later events do not reopen it', async () => {
  await openPulseCheck();
  await tapControl('Close pulse check');
  await speakPhrase('epi given');
  expect(isPulseCheckOpen()).toBe(false);
  expect(getControl('Resume')).toBeOnTheScreen();
  await relaunchApp();
  expect(isPulseCheckOpen()).toBe(false);
});

test('reopening a pending check logs no second one', async () => {
  await openPulseCheck();
  await tapControls('Close pulse check', 'Pulse Check', 'Close pulse check');
  expect(getLatestEntries()[0]).toBe('02:00, Pulse check, Tap');
});

test('undoing the rhythm returns to the pause without reopening the screen', async () => {
  await openPulseCheck();
  await tapControls('PEA', 'Undo');
  expect(isPulseCheckOpen()).toBe(false);
  expect(getControl('Resume')).toBeOnTheScreen();
});

describe('by voice', () => {
  test('"pulse check" opens the screen, and a spoken PEA closes it', async () => {
    await startCode();
    await speakPhrase('pulse check');
    expect(isPulseCheckOpen()).toBe(true);
    await speakPhrase('PEA');
    expect(isPulseCheckOpen()).toBe(false);
    expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
  });

  test('"pulse check" does not interrupt a sheet', async () => {
    await startCode();
    await tapControl('Epi');
    await speakPhrase('pulse check');
    await tapControl('Log Epinephrine 1 mg');
    expect(isPulseCheckOpen()).toBe(false);
    expect(getControl('Resume')).toBeOnTheScreen();
  });

  test('"pulse check" does not interrupt another screen', async () => {
    await startCode();
    await tapControl('Back');
    await speakPhrase('pulse check');
    expect(isPulseCheckOpen()).toBe(false);
  });

  test('a spoken VF selects its card', async () => {
    await openPulseCheck();
    await speakPhrase('v fib');
    expect(getControl('VF')).toBeSelected();
  });

  test('a spoken shock closes the energy picker and keeps the tapped rhythm', async () => {
    await openPulseCheck();
    await tapControl('VF');
    await advanceSeconds(5);
    await speakPhrase('shock delivered at 200 joules');
    expect(getLatestEntries().slice(0, 3)).toEqual([
      '02:05, Compressions started, Voice',
      '02:05, Shock 1 · 200 J, Voice',
      '02:00, VF, Tap',
    ]);
  });

  test('compressions during charging leave the energy picker open', async () => {
    await openPulseCheck();
    await tapControl('VF');
    await speakPhrase('resume compressions');
    await advanceSeconds(8);
    await tapControl('Shock delivered');
    expect(getLatestEntries()[0]).toBe('02:08, Shock 1 · 200 J, Tap');
  });
});
