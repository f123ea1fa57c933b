import {screen} from '@testing-library/react-native';
import {
  createDrugContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {getControl, tapControl, typeText} from '../support/appDriver';
import {getRowTexts, openCodeLog} from './openCodeLog';

const EPINEPHRINE = createDrugContent('epinephrine', {dose: 1});

async function openEpinephrine() {
  const app = await openCodeLog(code => code.tapEvent(276, EPINEPHRINE));
  await tapControl('Epinephrine 1 mg');
  return app;
}

test('an edit changes the dose and the time to the second', async () => {
  const app = await openEpinephrine();
  await typeText('Dose', '0,5');
  await tapControl('IO', 'radio');
  await typeText('Time', '10:02');
  await typeText('Time, seconds', '7');
  await tapControl('Save');

  expect(getRowTexts()[1]).toBe(
    '02:07 | 10:02:07 | Epinephrine 0.5 mg IO | Tap · Edited',
  );
  expect(app.readStoredLog().events[1]).toMatchObject({dose: 0.5, route: 'IO'});
});

test('an edited event shows its earlier values', async () => {
  await openEpinephrine();
  await typeText('Dose', '0.5');
  await tapControl('Save');
  await tapControl('Epinephrine 0.5 mg');

  expect(screen.getByText('Epinephrine 1 mg')).toBeOnTheScreen();
  expect(screen.getByText('At 10:04:36 · changed 11:00:00')).toBeOnTheScreen();
});

test('saving without a change does not mark the event edited', async () => {
  const app = await openEpinephrine();
  await tapControl('Save');
  expect(app.readStoredLog().events[1].editedAt).toBeNull();
});

test.each([
  ['Dose', '1/2', 'Use digits only, like 0.5'],
  ['Time', '09:15', 'Pick a time from 10:00:00 to 10:30:00'],
  ['Time, seconds', '75', 'Enter seconds from 0 to 59'],
])('%s "%s" is rejected and stays in its field', async (label, text, error) => {
  const app = await openEpinephrine();
  await typeText(label, text);
  await tapControl('Save');

  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(app.readStoredLog().events[1].editedAt).toBeNull();
});

test('closing with changes asks first, and keeps them on request', async () => {
  await openEpinephrine();
  await typeText('Dose', '0.5');
  await tapControl('Close');
  await tapControl('Keep editing');
  expect(screen.getByDisplayValue('0.5')).toBeOnTheScreen();
});

test('an implausible dose is saved only after a second look', async () => {
  const app = await openEpinephrine();
  await typeText('Dose', '10');
  await tapControl('Save');
  await tapControl('Save');
  expect(screen.getByText(/The usual range is 0.01–1 mg/)).toBeOnTheScreen();
  expect(app.readStoredLog().events[1].dose).toBe(1);

  await tapControl('Yes, 10 mg is correct');
  await tapControl('Save');
  expect(app.readStoredLog().events[1]).toMatchObject({
    dose: 10,
    reviewReasons: [],
  });
});

test('a second look applies to one dose only', async () => {
  const app = await openEpinephrine();
  await typeText('Dose', '10');
  await tapControl('Save');
  await tapControl('Yes, 10 mg is correct');
  await tapControl('g', 'radio');
  await tapControl('Save');

  expect(getControl('Yes, 10 g is correct')).toBeOnTheScreen();
  expect(app.readStoredLog().events[1].dose).toBe(1);
});

test("a changed drug takes neither the other drug's dose nor a default", async () => {
  await openEpinephrine();
  await tapControl('Change drug');
  await tapControl('Atropine');
  await tapControl('Save');
  expect(getRowTexts()[1]).toBe('04:36 | 10:04:36 | Atropine | Tap · Edited');
});

test('a bolus changed to an infusion loses its dose', async () => {
  await openEpinephrine();
  await tapControl('Infusion', 'radio');
  await tapControl('Save');
  expect(getRowTexts()[1]).toContain('| Epinephrine infusion |');
});

test('the energy changes in steps of 10 J', async () => {
  await openCodeLog(code => code.tapEvent(91, createShockContent(200)));
  await tapControl('Shock 1 · 200 J');
  await tapControl('360', 'radio');
  expect(getControl('Increase energy')).toBeDisabled();
  await tapControl('Decrease energy');
  await tapControl('Save');
  expect(getRowTexts()[1]).toContain('Shock 1 · 350 J');
});

test('"Other energy" accepts 1-360 J', async () => {
  await openCodeLog(code => code.tapEvent(91, createShockContent(200)));
  await tapControl('Shock 1 · 200 J');
  await tapControl('Other energy');
  await typeText('Energy', '400');
  await tapControl('Save');
  expect(screen.getByText('Enter 1–360 J')).toBeOnTheScreen();

  await typeText('Energy', '75');
  await tapControl('Save');
  expect(getRowTexts()[1]).toContain('Shock 1 · 75 J');
});

test('an event entered in error stays in the log and can be restored', async () => {
  const app = await openEpinephrine();
  await tapControl('Entered in error');
  expect(getRowTexts()[1]).toContain(
    'Epinephrine 1 mg | Tap · Entered in error',
  );
  expect(app.readStoredLog().state.lastDoses).toEqual({});

  await tapControl('Epinephrine 1 mg');
  await tapControl('Restore');
  expect(getRowTexts()[1]).toBe('04:36 | 10:04:36 | Epinephrine 1 mg | Tap');
});

test('the toast undoes "Entered in error"', async () => {
  const app = await openEpinephrine();
  await tapControl('Entered in error');
  await tapControl('Undo');
  expect(app.readStoredLog().events[1].voidedAt).toBeNull();
});

test('each mention is listed, and "Separate dose" splits one out', async () => {
  await openCodeLog(code => {
    code.speakEvent(258, EPINEPHRINE, 'order');
    code.speakEvent(276, EPINEPHRINE);
  });
  await tapControl('Epinephrine 1 mg');
  expect(screen.getByText('10:04:18 · Voice · Ordered')).toBeOnTheScreen();
  expect(screen.getByText('10:04:36 · Voice · Done')).toBeOnTheScreen();

  await tapControl('Separate dose');
  expect(getRowTexts().slice(1)).toEqual([
    '04:18 | 10:04:18 | Epinephrine 1 mg | Voice | Ordered, not confirmed',
    '04:36 | 10:04:36 | Epinephrine 1 mg | Voice',
  ]);
});
