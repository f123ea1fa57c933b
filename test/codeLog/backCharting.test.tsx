import {fireEvent, screen} from '@testing-library/react-native';
import {
  createDrugContent,
  createRoscContent,
} from '@modules/codes/helpers/createContent';
import {
  advanceClock,
  getControl,
  runAction,
  tapControl,
  typeText,
} from '../support/appDriver';
import {getRowTexts, openCodeLog} from './openCodeLog';

async function openForm(...menuPath) {
  for (const name of ['Add past event', ...menuPath]) {
    await tapControl(name);
  }
}

async function addAt(time) {
  await typeText('Time', time);
  await tapControl('Add to log');
}

test('acceptance check 8: 10:40 is rejected for a code from 10:00 to 10:30', async () => {
  const app = await openCodeLog();
  await openForm('Epinephrine');
  await addAt('10:40');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Pick a time from 10:00:00 to 10:30:00',
  );
  expect(app.readStoredLog().events).toHaveLength(1);
});

test('a rejected time keeps the other fields', async () => {
  await openCodeLog();
  await openForm('Epinephrine');
  await typeText('Dose', '0.5');
  await addAt('10:40');
  await addAt('10:20');
  expect(getRowTexts()[1]).toContain('Epinephrine 0.5 mg');
});

test('a past event sorts by its time and is marked as a late entry', async () => {
  await openCodeLog(code => code.tapEvent(600, createRoscContent()));
  await openForm('Epinephrine');
  await addAt('10:04');
  expect(getRowTexts().slice(1)).toEqual([
    '04:00 | 10:04:00 | Epinephrine 1 mg | Late entry',
    '10:00 | 10:10:00 | ROSC | Tap',
  ]);
});

test('a time in the last minute clamps to the end', async () => {
  await openCodeLog();
  await openForm('CPR and ROSC', 'ROSC');
  await typeText('Time, seconds', '45');
  await tapControl('Add to log');
  expect(getRowTexts()[1]).toBe('30:00 | 10:30:00 | ROSC | Late entry');
});

test("an active code's upper bound moves while the sheet is open", async () => {
  await openCodeLog(undefined, {outcome: null});
  await openForm('Airway', 'Intubated');
  await addAt('10:01');
  expect(screen.getByText(/^Pick a time from/)).toBeOnTheScreen();

  await advanceClock(70_000);
  await tapControl('Add to log');
  expect(getRowTexts()[1]).toBe('01:00 | 10:01:00 | Intubated | Late entry');
});

test.each([
  [['Other drug', 'Amiodarone'], {}, 'Amiodarone 300 mg'],
  [['Shock'], {}, 'Shock 1 · 200 J'],
  [['Rhythm', 'PEA'], {}, 'PEA'],
  [['Access', 'IO'], {'Site (optional)': ' left tibia '}, 'IO, left tibia'],
  [['Fluid', 'Albumin'], {Volume: '250'}, 'Albumin 250 mL'],
  [['Diagnostic', 'EtCO2'], {'Result (optional)': '18'}, 'EtCO2 18 mmHg'],
  [['Diagnostic', 'Blood gas'], {}, 'Blood gas'],
  [
    ['Vital sign', 'Blood pressure'],
    {Systolic: '92', Diastolic: '54'},
    'Blood pressure 92/54 mmHg',
  ],
  [['Procedure', 'Pacing started'], {}, 'Pacing started'],
  [['Procedure', 'Other procedure'], {'Procedure name': 'REBOA'}, 'REBOA'],
  [['Note'], {Note: 'family at bedside'}, 'family at bedside'],
  [['Note'], {Note: 'lidocaine 100 mg given'}, 'Lidocaine 100 mg'],
])('%j with %j logs "%s"', async (menuPath, textsByLabel, expected) => {
  await openCodeLog();
  await openForm(...menuPath);
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
  await addAt('10:04');
  expect(getRowTexts()[1]).toContain(`04:00 | 10:04:00 | ${expected} |`);
});

test('a diastolic above the systolic is rejected', async () => {
  await openCodeLog();
  await openForm('Vital sign', 'Blood pressure');
  await typeText('Systolic', '54');
  await typeText('Diastolic', '92');
  await tapControl('Add to log');
  expect(screen.getByText('Enter less than the systolic')).toBeOnTheScreen();
});

test('switching the calcium salt clears the dose', async () => {
  await openCodeLog();
  await openForm('Other drug', 'Calcium chloride');
  await tapControl('Calcium gluconate', 'radio');
  await addAt('10:04');
  expect(getRowTexts()[1]).toContain('| Calcium gluconate |');
});

test('Back returns to the previous list', async () => {
  await openCodeLog();
  await openForm('Airway', 'Back');
  expect(screen.getByText('Other drug')).toBeOnTheScreen();
});

test('a double tap on "Add to log" adds one dose', async () => {
  const app = await openCodeLog();
  await openForm('Epinephrine');
  const button = getControl('Add to log');

  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(app.readStoredLog().events).toHaveLength(2);
});

test('a past dose near a logged one shows a warning', async () => {
  await openCodeLog(code =>
    code.tapEvent(250, createDrugContent('epinephrine', {dose: 1})),
  );
  await openForm('Epinephrine');
  expect(screen.queryByText(/already logged/)).toBeNull();

  await typeText('Time', '10:04');

  expect(
    screen.getByText('Epinephrine 1 mg is already logged at 10:04:10'),
  ).toBeOnTheScreen();
});

test('the toast with Undo does not follow to Live Code', async () => {
  await openCodeLog(undefined, {outcome: null});
  await openForm('Epinephrine', 'Add to log');
  expect(screen.getByText('Logged Epinephrine 1 mg')).toBeOnTheScreen();

  await tapControl('Back');

  expect(screen.queryByText('Logged Epinephrine 1 mg')).toBeNull();
});
