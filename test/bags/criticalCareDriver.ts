import {screen} from '@testing-library/react-native';
import {launchApp, openTab, typeText} from '../support/appDriver';
import {createTestStores} from './bagFactories';

/** Opens Critical Care at 10:00 with `bags` on Bed 1, after `prepareStores` has run. */
export async function openCriticalCare({
  bags = [],
  weightKg = 80,
  prepareStores = _stores => {},
} = {}) {
  const stores = createTestStores();
  stores.bedStore.updateBed(stores.bedStore.selectedBed$.value.id, {weightKg});
  bags.forEach(stores.hangBag);
  prepareStores(stores);
  await launchApp(stores.services);
  await openTab('Critical Care');
  return stores.services;
}

/** Types each text into the field that its key labels. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
}

export function getFieldText(label) {
  return screen.getAllByLabelText(label).at(-1).props.value;
}

export function expectText(text) {
  expect(screen.getAllByText(text).at(-1)).toBeVisible();
}
