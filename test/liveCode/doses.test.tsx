import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  getControl,
  longPressControl,
  runAction,
  speakPhrase,
  tapControl,
  typeText,
} from '../support/appDriver';
import {
  advanceSeconds,
  getLatestEntries,
  startCode,
  tapControls,
} from './liveCodeDriver';

test('two taps log epinephrine, at the time of the first', async () => {
  await startCode();
  await advanceSeconds(30);
  await tapControl('Epi');
  await advanceSeconds(8);
  await tapControl('Log Epinephrine 1 mg');
  expect(getLatestEntries()[0]).toBe('00:30, Epinephrine 1 mg, Tap');
});

test.each([
  ['Epi', 'Epinephrine 1 mg'],
  ['Amiodarone', 'Amiodarone 300 mg'],
  ['Calcium', 'Calcium chloride 1 g'],
  ['Bicarb', 'Sodium bicarbonate 50 mEq'],
])('one long press on %s logs %s', async (button, description) => {
  await startCode();
  await longPressControl(button);
  expect(getLatestEntries()[0]).toBe(
    `00:00, ${description}, Default dose, Tap`,
  );
});

test('a screen reader logs the default dose with an action', async () => {
  await startCode();
  const button = getControl('Epi');
  expect(button.props.accessibilityActions).toEqual([
    {name: 'longpress', label: 'Log the default dose'},
  ]);
  await runAction(() => fireEvent(button, 'accessibilityAction'));
  expect(getLatestEntries()[0]).toMatch('Epinephrine 1 mg');
});

test('a double tap on the main button of a sheet logs once', async () => {
  await startCode();
  await tapControl('Epi');
  const button = getControl('Log Epinephrine 1 mg');
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(getLatestEntries()).toHaveLength(2);
});

test('the second half of a double tap does not reach the button beneath the sheet', async () => {
  await startCode();
  const roscButton = getControl('ROSC');
  await tapControl('Epi');
  await act(async () => fireEvent.press(getControl('Log Epinephrine 1 mg')));
  await act(() => jest.advanceTimersByTimeAsync(250));
  await runAction(() => fireEvent.press(roscButton));
  expect(getLatestEntries()[0]).toMatch('Epinephrine 1 mg');
});

test('the second amiodarone sheet offers 150 mg, and shows the first dose with its age', async () => {
  await startCode();
  await longPressControl('Amiodarone');
  await advanceSeconds(200);
  await tapControl('Amiodarone');
  expect(
    screen.getByText('Last: Amiodarone 300 mg, 3:20 ago'),
  ).toBeOnTheScreen();
  expect(getControl('Log Amiodarone 150 mg')).toBeOnTheScreen();
});

test('a sheet confirms an open order at the ordered dose', async () => {
  await startCode();
  await speakPhrase('give amiodarone 300');
  await advanceSeconds(20);
  await tapControls('Amiodarone', 'Log Amiodarone 300 mg');
  expect(getLatestEntries()).toHaveLength(2);
  expect(getLatestEntries()[0]).not.toMatch('not confirmed');
});

test('an expired order does not set the dose of a sheet', async () => {
  await startCode();
  await speakPhrase('give amiodarone 300');
  await advanceSeconds(240);
  await tapControl('Amiodarone');
  expect(getControl('Log Amiodarone 150 mg')).toBeOnTheScreen();
});

test('calcium gluconate is logged with a typed dose and a route', async () => {
  await startCode();
  await tapControl('Calcium');
  await tapControl('Calcium gluconate', 'radio');
  await typeText('Dose', '3');
  await tapControl('IO', 'radio');
  await tapControl(/^Log /);
  expect(getLatestEntries()[0]).toBe('00:00, Calcium gluconate 3 g IO, Tap');
});

test('an implausible dose is logged only after a second look', async () => {
  await startCode();
  await tapControl('Epi');
  await typeText('Dose', '10');
  await tapControls('Log', 'Log');
  expect(
    screen.queryByLabelText(/Epinephrine 10 mg, /, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
  await tapControls('Yes, 10 mg is correct', 'Log Epinephrine 10 mg');
  expect(getLatestEntries()[0]).toBe('00:00, Epinephrine 10 mg, Tap');
});

test('closing a sheet logs nothing', async () => {
  await startCode();
  await tapControls('Epi', 'Close');
  expect(getLatestEntries()).toHaveLength(1);
});

test('an infusion from More leaves the epinephrine timer alone', async () => {
  await startCode();
  await tapControls('More', 'Other drugs', 'Epinephrine');
  await tapControl('Infusion', 'radio');
  await tapControl('Log Epinephrine infusion');
  expect(getLatestEntries()[0]).toMatch('Epinephrine infusion');
  expect(screen.getByText('No epi yet')).toBeOnTheScreen();
});

test('a drug from More takes the time of the tap on More', async () => {
  await startCode();
  await advanceSeconds(15);
  await tapControl('More');
  await advanceSeconds(5);
  await tapControls('Other drugs', 'Lidocaine', 'Log Lidocaine 100 mg');
  expect(getLatestEntries()[0]).toBe('00:15, Lidocaine 100 mg, Tap');
});

test('a sheet warns that it adds a dose just after a tapped one', async () => {
  await startCode();
  await longPressControl('Epi');
  await advanceSeconds(20);
  await tapControl('Epi');
  expect(screen.getByText('This adds another dose.')).toBeOnTheScreen();
});

test('a sheet that confirms a spoken dose has no warning', async () => {
  await startCode();
  await speakPhrase('epi is in');
  await tapControl('Epi');
  expect(screen.queryByText('This adds another dose.')).toBeNull();
});

test('a typed note warns of a dose that is already logged', async () => {
  await startCode();
  await longPressControl('Epi');
  await tapControl('Note');
  await typeText('Note', 'epi given');
  expect(
    screen.getByText('Epinephrine 1 mg is already logged at 10:00:00'),
  ).toBeOnTheScreen();
});

test.each([
  ["Lactated Ringer's", "Log Lactated Ringer's 1,000 mL"],
  ['PRBC', 'Log PRBC'],
])('switching the fluid to %s offers "%s"', async (fluid, buttonLabel) => {
  await startCode();
  await tapControl('Fluid');
  await tapControl(fluid, 'radio');
  expect(getControl(buttonLabel)).toBeOnTheScreen();
});

test('a sheet shows the time that it charts', async () => {
  await startCode();
  await advanceSeconds(30);
  await tapControl('Epi');
  await advanceSeconds(200);
  expect(screen.getByText('Logs at 10:00:30')).toBeOnTheScreen();
});
