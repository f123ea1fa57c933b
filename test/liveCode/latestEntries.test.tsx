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

test('acceptance check 2: "give 1 mg epi" logs the dose by voice and resets the timer', async () => {
  await startCode();
  await longPressControl('Epi');
  await advanceSeconds(200);
  await speakPhrase('give 1 mg epi');
  expect(getLatestEntries()[0]).toBe(
    '03:20, Epinephrine 1 mg, Ordered, not confirmed, Voice',
  );
  expect(screen.getByRole('timer')).toHaveTextContent(
    'Last epi0:00Dose 2 ordered',
  );
});

test('acceptance check 3: "happy given" shows "epi" and logs epinephrine', async () => {
  await startCode();
  await speakPhrase('happy given');
  expect(screen.getByText('epi given')).toBeOnTheScreen();
  expect(getLatestEntries()[0]).toMatch(/^00:00, Epinephrine 1 mg, .*Voice$/);
});

test('acceptance check 4: "patient looks pale" becomes a note at the current time', async () => {
  await startCode();
  await advanceSeconds(45);
  await speakPhrase('patient looks pale');
  expect(getLatestEntries()[0]).toBe('00:45, patient looks pale, Voice');
});

test('a completion visibly confirms its order and adds no dose', async () => {
  await startCode();
  await speakPhrase('give 1 mg epi');
  await advanceSeconds(10);
  await speakPhrase('happy given');
  expect(getLatestEntries()).toEqual([
    '00:10, Epinephrine 1 mg, Heard 2 times, Voice',
    '00:00, Compressions started, Tap',
  ]);
});

test('only the latest five entries are listed', async () => {
  await startCode();
  for (const drug of ['Epi', 'Amiodarone', 'Calcium', 'Bicarb']) {
    await longPressControl(drug);
  }
  await tapControls('Airway', 'Intubated');
  expect(getLatestEntries()).toHaveLength(5);
  expect(getLatestEntries().at(-1)).toMatch('Epinephrine');
});

test('room talk takes one row, and Undo still applies to the dose', async () => {
  await startCode();
  await longPressControl('Epi');
  await speakPhrase('who is the attending');
  await speakPhrase('family is outside');
  await tapControl('Undo');
  expect(getLatestEntries()).toEqual([
    '00:00, family is outside, 1 earlier note, Voice',
    '00:00, Compressions started, Tap',
  ]);
});

test('one tap undoes an entry, and Restore brings it back', async () => {
  await startCode();
  await longPressControl('Epi');
  await tapControl('Undo');
  expect(screen.getByText('Undone: Epinephrine 1 mg')).toBeOnTheScreen();
  await tapControl('Restore');
  expect(getLatestEntries()[0]).toMatch('Epinephrine 1 mg');
  expect(screen.queryByText('Restore')).toBeNull();
});

test('the offer to restore ends after 6 s', async () => {
  await startCode();
  await tapControl('Undo');
  await advanceSeconds(6);
  expect(screen.queryByText('Restore')).toBeNull();
});

test('a double tap on Undo undoes one entry', async () => {
  await startCode();
  await longPressControl('Epi');
  await act(async () => fireEvent.press(getControl('Undo')));
  await runAction(() => fireEvent.press(getControl('Undo')));
  expect(getLatestEntries()).toEqual(['00:00, Compressions started, Tap']);
});

test('a failed write shows "Not saved yet" until a retry succeeds', async () => {
  const {storage} = await startCode();
  storage.failWrites();
  await longPressControl('Epi');
  expect(getLatestEntries()[0]).toMatch('Not saved yet');
  storage.restoreWrites();
  await advanceSeconds(30);
  expect(getLatestEntries()[0]).not.toMatch('Not saved yet');
});

test('a typed note takes the time of the tap on Note', async () => {
  await startCode();
  await tapControl('Note');
  await advanceSeconds(25);
  await typeText('Note', 'No epi given, IV lost');
  await tapControl('Save note');
  expect(getLatestEntries()[0]).toBe('00:00, No epi given, IV lost, Tap');
});

test('a typed note that states an event names it on the button, and logs it', async () => {
  await startCode();
  await tapControl('Note');
  await typeText('Note', 'atropine 1 mg given');
  await tapControl('Log Atropine 1 mg');
  expect(getLatestEntries()[0]).toMatch(/Atropine 1 mg.*From a note/);
});

test('closing a typed note asks first', async () => {
  await startCode();
  await tapControl('Note');
  await typeText('Note', 'Attending at bedside');
  await tapControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('"Full log" opens the log of the running code, and Back returns', async () => {
  await startCode();
  await tapControl('Full log');
  expect(screen.getByText('Add past event')).toBeOnTheScreen();
  await tapControl('Back');
  expect(getControl('End Code')).toBeOnTheScreen();
});
