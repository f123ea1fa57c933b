import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  getControl,
  runAction,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {
  advanceSeconds,
  getLatestEntries,
  isPulseCheckOpen,
  startCode,
  tapControls,
} from './liveCodeDriver';

async function reachRosc() {
  await startCode();
  await advanceSeconds(60);
  await tapControls('ROSC', 'Not now');
  await advanceSeconds(120);
}

test('acceptance check 7: "we have a pulse" logs ROSC and pauses the compression timer', async () => {
  await startCode();
  await advanceSeconds(30);
  await speakPhrase('we have a pulse');
  await advanceSeconds(125);
  expect(getLatestEntries()[0]).toBe('00:30, ROSC, Voice');
  expect(getControl('Add rhythm')).toHaveTextContent(/2:05CPR paused/);
  expect(screen.queryByText('Pulse check due')).toBeNull();
});

test('ROSC is logged at once, and a rhythm is optional', async () => {
  await reachRosc();
  expect(getLatestEntries()[0]).toBe('01:00, ROSC, Tap');
});

test('ROSC on Pulse Check offers the post-ROSC rhythms and returns to the code', async () => {
  await startCode();
  await tapControls('Pulse Check', 'ROSC', 'Sinus tachycardia');
  expect(getLatestEntries().slice(0, 2)).toEqual([
    '00:00, Sinus tachycardia, Tap',
    '00:00, ROSC, Tap',
  ]);
});

test('the ROSC card adds a rhythm later', async () => {
  await reachRosc();
  await tapControls('Add rhythm', 'Atrial fibrillation');
  expect(getLatestEntries()[0]).toBe('03:00, Atrial fibrillation, Tap');
});

test('"Lost pulse" is a re-arrest, after which ROSC can return', async () => {
  await reachRosc();
  await tapControl('Lost pulse');
  expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
  await advanceSeconds(40);
  await tapControls('ROSC', 'Not now');
  expect(getLatestEntries().slice(0, 2)).toEqual([
    '03:40, ROSC, Tap',
    '03:00, Lost pulse, compressions started, Tap',
  ]);
});

test('a double tap on "Lost pulse" does not log ROSC', async () => {
  await reachRosc();
  const button = getControl('Lost pulse');
  await act(async () => fireEvent.press(button));
  await runAction(() => fireEvent.press(button));
  expect(getLatestEntries()[0]).toMatch('Lost pulse');
});

test('"Pulse present" answers a pulse check and continues the same ROSC', async () => {
  await reachRosc();
  await tapControls('Pulse Check', 'Pulse present', 'Not now');
  expect(isPulseCheckOpen()).toBe(false);
  expect(getControl('Add rhythm')).toHaveTextContent(/2:00/);
});

test('VT with a pulse is cardioverted without compressions', async () => {
  await reachRosc();
  await tapControls('Pulse Check', 'VT', 'Pulse present', 'Shock delivered');
  expect(getLatestEntries().slice(0, 2)).toEqual([
    '03:00, Cardioversion · 200 J, Tap',
    '03:00, VT, Tap',
  ]);
  expect(getControl('Lost pulse')).toBeOnTheScreen();
});

test('VT with a pulse and no shock stays in ROSC', async () => {
  await reachRosc();
  await tapControls('Pulse Check', 'VT', 'Pulse present', 'No shock');
  expect(getLatestEntries()[0]).toBe('03:00, VT, Tap');
  expect(getControl('Lost pulse')).toBeOnTheScreen();
});

test('VT without a pulse is defibrillated and restarts compressions', async () => {
  await reachRosc();
  await tapControls('Pulse Check', 'VT', 'No pulse', 'Shock delivered');
  expect(getLatestEntries().slice(0, 2)).toEqual([
    '03:00, Lost pulse, compressions started, Tap',
    '03:00, Shock 1 · 200 J, Tap',
  ]);
});

test('cardioversion from More never starts compressions', async () => {
  await reachRosc();
  await tapControls(
    'More',
    'Electrical therapy',
    'Cardioversion',
    'Shock delivered',
  );
  expect(getLatestEntries()[0]).toMatch('Cardioversion');
  expect(getControl('Lost pulse')).toBeOnTheScreen();
});

test('End Code preselects ROSC only during ROSC', async () => {
  await reachRosc();
  await tapControl('End Code');
  expect(getControl('ROSC', 'radio')).toBeChecked();
  await tapControls('Close', 'Lost pulse', 'End Code');
  expect(getControl('End and review')).toBeDisabled();
});
