import {screen} from '@testing-library/react-native';
import {createDataset} from '../factories/createDataset';
import {launchApp, tapControl} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

const MAX_ROW_COUNT = 20;

/** Launches the app, and returns spies on the reads of its storage. */
async function launchWithData(options) {
  const services = createTestServices(createDataset(options));
  const getString = jest.spyOn(services.storage, 'getString');
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');
  await launchApp(services);
  return {getString, getAllKeys};
}

test('Codes mounts a bounded number of rows', async () => {
  await launchWithData({endedCodeCount: 60});
  const rows = screen.getAllByLabelText(/^Delete the .* code$/);
  expect(rows.length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

test('Code Log mounts a bounded number of rows', async () => {
  await launchWithData({activeEventCount: 300});
  await tapControl('Full log');
  const rows = screen.getAllByText(/^\d\d:\d\d:\d\d$/);
  expect(rows.length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

test('a launch reads as many records with 90 codes as with 30', async () => {
  const smallLaunch = await launchWithData({endedCodeCount: 30});
  screen.unmount();
  const largeLaunch = await launchWithData({endedCodeCount: 90});
  expect(largeLaunch.getString).toHaveBeenCalledTimes(
    smallLaunch.getString.mock.calls.length,
  );
});

test('a launch scans no keys and reads no event of an ended code', async () => {
  const {getString, getAllKeys} = await launchWithData({endedCodeCount: 3});
  const eventKeys = getString.mock.calls
    .map(([key]) => key)
    .filter(key => key.includes('/event/'));
  expect(eventKeys).toEqual([]);
  expect(getAllKeys).not.toHaveBeenCalled();
});
