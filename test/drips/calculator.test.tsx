import {screen} from '@testing-library/react-native';
import * as bagCard from '@modules/bags/components/BagCard';
import {NOREPINEPHRINE} from '../bags/bagFactories';
import {
  expectText,
  fillFields,
  getFieldText,
  openCriticalCare,
} from '../bags/criticalCareDriver';
import {getControl, tapControl, typeText} from '../support/appDriver';

async function openFilledCalculator() {
  await openCriticalCare({weightKg: null});
  await fillFields({
    Dose: '0.1',
    Weight: '80',
    'Drug in bag': '4',
    'Bag volume': '250',
  });
}

function expectNoResult() {
  expect(screen.queryByText(/÷/)).toBeNull();
  expect(getControl('Add as bag')).toBeDisabled();
}

test('acceptance check 9: 0.1 mcg/kg/min, 80 kg, 4 mg in 250 mL is 30 mL/h', async () => {
  await openFilledCalculator();
  expectText('30 mL/h');
  expectText('0.1 mcg/kg/min × 80 kg × 60 min/h ÷ 16 mcg/mL');
});

test('a rate converts to a dose', async () => {
  await openFilledCalculator();
  await tapControl('Dose to rate');
  await typeText('Rate', '15');
  expectText('0.05 mcg/kg/min');
  expectText('15 mL/h × 16 mcg/mL ÷ 80 kg ÷ 60 min/h');
});

test.each([
  ['Weight', '0.5', 'Enter 1–400 kg'],
  ['Dose', '1/2', 'Use digits only, like 0.5'],
  ['Dose', '4', 'That is 1,200 mL/h. The most is 999 mL/h'],
  ['Drug in bag', '25,000', /can be read two ways/],
  ['Bag volume', '0', 'Enter more than 0'],
])('%s %s shows an error and no result', async (label, text, error) => {
  await openFilledCalculator();
  await typeText(label, text);
  expectText(error);
  expect(getFieldText(label)).toBe(text);
  expectNoResult();
});

test('a cleared field removes the result and shows no error', async () => {
  await openFilledCalculator();
  await typeText('Weight', '900');
  await typeText('Weight', '');
  expect(screen.queryByRole('alert')).toBeNull();
  expectNoResult();
});

test('a dose in units cannot come from mg', async () => {
  await openFilledCalculator();
  await tapControl(/^Dose unit/);
  await tapControl('units/h', 'radio');
  expectText(/A dose in units\/h can’t come from mg/);
  expectNoResult();
});

test('choosing the preset of another drug clears the dose', async () => {
  await openCriticalCare();
  await tapControl(/^Calculator/);
  await tapControl(/^Propofol/);
  await typeText('Dose', '50');
  await tapControl(/^Calculator/);
  await tapControl(/^Norepinephrine/);
  expect(getFieldText('Dose')).toBe('');
  expectNoResult();
});

test('Add as bag carries every input, and gives the bed its weight', async () => {
  await openFilledCalculator();
  await tapControl('Add as bag');
  await typeText('Drug or fluid', 'Norepinephrine');
  await tapControl('Save');
  expectText('8 h 20 m');
  expect(getControl('Bed 1 · 80 kg, switch bed')).toBeVisible();
});

test('the inputs survive a visit to another pill tab', async () => {
  await openFilledCalculator();
  await tapControl('Reminders', 'tab');
  await tapControl('Drips', 'tab');
  expectText('30 mL/h');
});

test('with 8 beds of 12 bags, a keystroke renders no bag card', async () => {
  const renderSpy = jest.spyOn(bagCard, 'BagCard');
  await openCriticalCare({
    prepareStores({bedStore, hangBag}) {
      for (let number = 2; number <= 8; number += 1) {
        bedStore.addBed({label: `Bed ${number}`, weightKg: 80});
      }
      for (const {id: bedId} of bedStore.beds$.value) {
        Array.from({length: 12}, () => hangBag({...NOREPINEPHRINE, bedId}));
      }
    },
  });
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  await fillFields({Dose: '0.2', 'Drug in bag': '4', 'Bag volume': '250'});
  expectText('60 mL/h');
  expect(renderSpy).not.toHaveBeenCalled();
});
