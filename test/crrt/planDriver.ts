import {screen} from '@testing-library/react-native';
import {createPlan} from './factories';
import {launchCriticalCare} from './launchCriticalCare';

export function launchWithPlan(overrides = {}, bags = []) {
  return launchCriticalCare('CRRT', ({bagStore, crrtStore}) => {
    bags.forEach(bagStore.addBag);
    crrtStore.savePlan(createPlan(overrides));
  });
}

export function expectPull(expectedText) {
  expect(screen.getByLabelText(/^Hourly pull: /)).toHaveTextContent(
    `${expectedText} mL/h`,
  );
}

export function expectNoPull() {
  expect(screen.queryByLabelText(/^Hourly pull: /)).toBeNull();
  expect(screen.queryByText('How it adds up')).toBeNull();
}
