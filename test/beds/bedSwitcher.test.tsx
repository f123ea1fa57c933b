import {screen, within} from '@testing-library/react-native';
import {NOREPINEPHRINE} from '../bags/bagFactories';
import {
  expectText,
  fillFields,
  getFieldText,
  openCriticalCare,
} from '../bags/criticalCareDriver';
import {getControl, tapControl, typeText} from '../support/appDriver';

async function openBedForm() {
  await tapControl(/switch bed/);
  await tapControl('Edit Bed 1');
}

test('a new bed is selected and inherits no weight, input or bag', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await fillFields({Dose: '0.1', 'Drug in bag': '4'});
  await tapControl(/switch bed/);
  await tapControl('Add bed');
  await typeText('Bed or room', '7');
  await tapControl('Save');

  expect(getControl('Bed 7, switch bed')).toBeVisible();
  expect(['Dose', 'Weight', 'Drug in bag'].map(getFieldText)).toEqual([
    '',
    '',
    '',
  ]);
  expectText('No drips yet');
});

test('each bed shows the badge of its most urgent bag', async () => {
  await openCriticalCare({
    prepareStores({bedStore, hangBag}) {
      const {id: bedId} = bedStore.addBed({label: 'Bed 2', weightKg: null});
      hangBag({bedId});
      hangBag({bedId, name: 'Dialysate', kind: 'crrt', rateMlH: 300});
    },
  });
  await tapControl(/switch bed/);

  const row = within(getControl(/Bed 2/, 'radio'));
  expect(row.getByText('Dialysate')).toBeVisible();
  expect(row.getByText('0 h 50 m')).toBeVisible();
});

test('a weight change previews the new doses and keeps the rates', async () => {
  await openCriticalCare({bags: [NOREPINEPHRINE]});
  await openBedForm();
  await typeText('Dosing weight', '100');
  expectText('Norepinephrine: 0.1 becomes 0.08 mcg/kg/min');

  await tapControl('Save');
  expectText('30 mL/h');
  expectText('0.08 mcg/kg/min');
  expect(getFieldText('Weight')).toBe('100');
});

test('a duplicate label and a weight out of range are rejected and kept', async () => {
  await openCriticalCare();
  await tapControl(/switch bed/);
  await tapControl('Add bed');
  await fillFields({'Bed or room': 'bed 1', 'Dosing weight': '401'});
  await tapControl('Save');

  expectText('You already have this bed');
  expectText('Enter 1–400 kg');
  expect(getFieldText('Dosing weight')).toBe('401');
});

test('a bed is removed, with its notifications, only after a confirmation', async () => {
  const {alertScheduler} = await openCriticalCare({bags: [NOREPINEPHRINE]});
  await openBedForm();
  await tapControl('Remove bed');
  expect(alertScheduler.getPendingAlerts()).toHaveLength(1);

  await tapControl('Remove');
  expect(alertScheduler.getPendingAlerts()).toEqual([]);
  expect(screen.queryByText('Norepinephrine')).toBeNull();
  expect(getFieldText('Weight')).toBe('');
});
