import {screen} from '@testing-library/react-native';
import {
  advanceClock,
  getControl,
  speakPhrase,
  tapControl,
  typeText,
} from '../support/appDriver';
import {getRowTexts, openCodeLog} from './openCodeLog';

/** Speaks a note at 10:03:05, and opens it two minutes later. */
async function openVoiceNote() {
  const app = await openCodeLog(undefined, {outcome: null});
  await advanceClock(185_000);
  await speakPhrase('patient looks pale');
  await advanceClock(120_000);
  await tapControl('patient looks pale');
  return app;
}

async function convertVoiceNote() {
  const app = await openVoiceNote();
  await typeText('Note', 'epi');
  await tapControl('Save');
  return app;
}

test('acceptance check 5: a note edited to "epi" becomes epinephrine at the time of the note', async () => {
  const app = await convertVoiceNote();

  expect(getRowTexts().slice(1)).toEqual([
    '03:05 | 10:03:05 | Epinephrine 1 mg | From a note · Default dose · Late entry',
  ]);
  expect(app.readStoredLog().events.map(({type}) => type)).toEqual([
    'compressions',
    'drug',
  ]);
});

test('the sheet says what saving the note would log', async () => {
  await openVoiceNote();
  await typeText('Note', 'amiodarone 300 mg given');
  expect(screen.getByText('Saving logs Amiodarone 300 mg')).toBeOnTheScreen();
});

test('the toast undoes a conversion', async () => {
  await convertVoiceNote();
  await tapControl('Undo');
  expect(getRowTexts()[1]).toBe('03:05 | 10:03:05 | epi | Voice note · Edited');
});

test("a converted event's sheet turns it back into its note", async () => {
  await convertVoiceNote();
  await tapControl(/^From a note/);
  expect(screen.getByText('“epi”')).toBeOnTheScreen();

  await tapControl('Turn back into a note');
  expect(getRowTexts()[1]).toBe('03:05 | 10:03:05 | epi | Voice note · Edited');
});

test('a negated drug stays a note', async () => {
  await openVoiceNote();
  await typeText('Note', 'No epi given, IV lost');
  await tapControl('Save');
  expect(getRowTexts().slice(1)).toEqual([
    '03:05 | 10:03:05 | No epi given, IV lost | Voice note · Edited',
  ]);
});

test('a blank note is rejected', async () => {
  const app = await openVoiceNote();
  await typeText('Note', '  ');
  await tapControl('Save');
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  expect(app.readStoredLog().events[1].label).toBe('patient looks pale');
});

test('Keep takes a voice note off the entries to check', async () => {
  await openVoiceNote();
  await tapControl('Keep');
  expect(getRowTexts()[1]).toContain('Voice note · Kept');
  expect(screen.queryByText('1 entry to check')).toBeNull();
});

test('a note is deleted from storage after a confirmation', async () => {
  const {storage} = await openVoiceNote();
  const readRecords = () => [...storage.records.values()].join();
  await tapControl('Delete note');
  expect(readRecords()).toContain('pale');

  await tapControl('Delete note');
  expect(getRowTexts()).toHaveLength(1);
  expect(readRecords()).not.toContain('pale');
});

test('a note with unsaved text cannot be deleted until it is blank', async () => {
  await openVoiceNote();
  await typeText('Note', 'patient looks pale and mottled');
  expect(getControl('Delete note')).toBeDisabled();

  await typeText('Note', '');
  expect(getControl('Delete note')).toBeEnabled();
});
