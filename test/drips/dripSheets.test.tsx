import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '@helpers/timeUnits';
import {NOREPINEPHRINE} from '../bags/bagFactories';
import {
  expectText,
  fillFields,
  getFieldText,
  openCriticalCare,
} from '../bags/criticalCareDriver';
import {advanceClock, tapControl, typeText} from '../support/appDriver';

test('a preset needs only the dose', async () => {
  await openCriticalCare();
  await tapControl('Add bag');
  await tapControl(/^Heparin/);
  await typeText('Dose', '18');
  await tapControl('Save');
  expectText('14.4 mL/h');
  expectText('18 units/kg/h');
});

test('a new bag with another weight says what it does to the bed', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await tapControl('Add bag');
  await tapControl(/^Propofol/);
  await fillFields({Dose: '20', Weight: '100'});
  expectText('Saving changes Bed 1 from 80 kg to 100 kg');
  expectText('Norepinephrine: 0.1 becomes 0.08 mcg/kg/min');

  await tapControl('Save');
  expectText('Bag 2 of 2');
  expectText('20 mcg/kg/min');
});

test('Titrate by dose applies from now', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await advanceClock(5 * HOUR_MS);
  await tapControl('Titrate, Norepinephrine');
  await typeText('New dose', ',2');
  await tapControl('Save');
  expectText('60 mL/h');
  expectText('1 h 40 m');
});

test('Titrate by rate ignores a dose typed before', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await tapControl('Titrate, Norepinephrine');
  await typeText('New dose', 'x');
  await tapControl('By rate', 'tab');
  await typeText('New rate', '15');
  await tapControl('Save');
  expectText('15 mL/h');
  expectText('0.05 mcg/kg/min');
});

test('Titrate rejects a dose above the pump limit', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await tapControl('Titrate, Norepinephrine');
  await typeText('New dose', '10');
  await tapControl('Save');
  expectText('That is 3,000 mL/h. The most is 999 mL/h');
  expect(getFieldText('New dose')).toBe('10');
});

test('without a weight, a per-kg drip shows no dose and titrates by rate', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE], weightKg: null});
  expectText('Dose needs a weight');
  await tapControl('Titrate, Norepinephrine');
  expect(screen.queryByLabelText('New dose')).toBeNull();
  expect(screen.getByLabelText('New rate')).toBeVisible();
});

test('renaming a bag keeps its unrounded rate', async () => {
  await openCriticalCare({bags: [{...NOREPINEPHRINE, rateMlH: 13.14}]});
  await tapControl(/4 mg in 250 mL/);
  await tapControl('Edit');
  await typeText('Drug or fluid', 'Levophed');
  await tapControl('Save');
  expectText('Levophed');
  expectText('0.0438 mcg/kg/min');
});

test('a bag stays editable after the clock is set back', async () => {
  const {clock} = await openCriticalCare({bags: [NOREPINEPHRINE]});
  clock.setTime(clock.getNowMs() - HOUR_MS);
  await tapControl(/4 mg in 250 mL/);
  await tapControl('Edit');
  await typeText('Drug in bag', '8');
  await tapControl('Save');
  expectText('8 mg in 250 mL · 32 mcg/mL');
});

test('an edited preset fills the calculator and sets its range', async () => {
  await openCriticalCare();
  await tapControl(/^Calculator/);
  await tapControl('Edit presets');
  await tapControl(/^Amiodarone/);
  await fillFields({'Drug in bag': '400', 'Usual highest dose': '0.75'});
  await tapControl('Save');
  await tapControl('Back');

  await tapControl(/^Calculator/);
  await tapControl(/^Amiodarone/);
  await typeText('Dose', '1');
  expectText('30 mL/h');
  expectText('Above the usual 0.5–0.75 mg/min');
});

test('a removed preset comes back with Undo', async () => {
  await openCriticalCare();
  await tapControl('Add bag');
  await tapControl('Edit presets');
  await tapControl(/^Amiodarone/);
  await tapControl('Remove preset');
  expect(screen.queryByText('Amiodarone')).toBeNull();
  await tapControl('Undo');
  expectText('Amiodarone');
});
