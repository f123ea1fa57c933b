import {screen} from '@testing-library/react-native';
import {createRoscContent} from '@modules/codes/helpers/createContent';
import {getControl, tapControl, typeText} from '../support/appDriver';
import {getRowTexts, openCodeLog} from './openCodeLog';
import {undoLatestEntry} from '../factories/logCommands';

async function openMenuItem(name) {
  await tapControl('Code options');
  await tapControl(name);
}

test('details are saved, and blank ones stay unset', async () => {
  const app = await openCodeLog();
  await openMenuItem('Details');
  await typeText('Location', ' ICU 4 ');
  await tapControl('No', 'radio');
  await tapControl('Save');

  expect(app.readStoredLog().code.details).toEqual({
    location: 'ICU 4',
    recorder: null,
    isWitnessed: null,
    isMonitored: false,
    timeOfDeath: null,
  });
});

test('a time of death must not precede the code', async () => {
  const app = await openCodeLog(undefined, {outcome: 'death'});
  await openMenuItem('Details');
  await tapControl('Record time of death', 'switch');
  await typeText('Time of death', '09:00');
  await tapControl('Save');
  expect(screen.getByText(/^Pick a time from 10:00:00/)).toBeOnTheScreen();

  await typeText('Time of death', '10:32');
  await tapControl('Save');
  expect(app.readStoredLog().code.details.timeOfDeath.epochMs).toBe(
    Date.parse('2027-01-07T10:32:00'),
  );
});

test('the start, the end and the outcome are editable', async () => {
  await openCodeLog(code => code.tapEvent(600, createRoscContent()));
  await openMenuItem('Times and outcome');
  await typeText('Start', '09:57');
  await typeText('End', '10:20');
  await tapControl('Transferred', 'radio');
  await tapControl('Save');

  expect(screen.getByText('Today, 09:57')).toBeOnTheScreen();
  expect(screen.getByText('23 min · Transferred')).toBeOnTheScreen();
  expect(getRowTexts()[1]).toBe('13:00 | 10:10:00 | ROSC | Tap');
});

test('an end before the last event is rejected, and nothing is saved', async () => {
  const app = await openCodeLog(code =>
    code.tapEvent(600, createRoscContent()),
  );
  const {code} = app.readStoredLog();
  await openMenuItem('Times and outcome');
  await typeText('Start', '09:57');
  await typeText('End', '10:05');
  await tapControl('Save');

  expect(screen.getByText(/^Pick a time from 10:10:00/)).toBeOnTheScreen();
  expect(app.readStoredLog().code).toEqual(code);
});

test('a start after the end is rejected', async () => {
  const app = await openCodeLog(code => undoLatestEntry(code.store));
  const {code} = app.readStoredLog();
  await openMenuItem('Times and outcome');
  await typeText('Start', '10:20');
  await typeText('End', '10:10');
  await tapControl('Save');

  expect(screen.getByText(/^Pick a time from 10:20:00/)).toBeOnTheScreen();
  expect(app.readStoredLog().code).toEqual(code);
});

test("an active code's start is editable, and the code stays active", async () => {
  const app = await openCodeLog(undefined, {outcome: null});
  await openMenuItem('Start time');
  await typeText('Start', '09:58');
  await tapControl('Save');
  expect(screen.getByText('Today, 09:58')).toBeOnTheScreen();
  expect(app.readStoredLog().code.status).toBe('active');
});

test('reopening a code returns to Live Code', async () => {
  const app = await openCodeLog();
  await openMenuItem('Reopen code');
  await tapControl('Reopen code');
  expect(getControl('End Code')).toBeOnTheScreen();
  expect(app.readStoredLog().code.status).toBe('active');
});

test('a code cannot be reopened while another is active', async () => {
  await openCodeLog();
  for (const name of [
    'Back',
    'Start Code',
    /^Back/,
    /^10:00/,
    'Code options',
  ]) {
    await tapControl(name);
  }
  expect(getControl('Reopen code')).toBeDisabled();
  expect(screen.getByText('End the active code first')).toBeOnTheScreen();
});

test.each([
  ['an ended', 'rosc'],
  ['an active', null],
])('%s code is deleted after a confirmation', async (_name, outcome) => {
  const app = await openCodeLog(undefined, {outcome});
  await openMenuItem('Delete code');
  expect(app.readStoredLog()).toBeDefined();

  await tapControl('Delete code');
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
  expect(app.readStoredLog()).toBeUndefined();
});
