import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {createStores} from '@app/createStores';
import {DAY_MS} from '@helpers/timeUnits';
import {writeSampleData} from '../../dev/sampleData/writeSampleData';
import {
  launchApp,
  relaunchApp,
  runAction,
  tapControl,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';
import {
  advanceSeconds,
  getLatestEntries,
  startCode,
  tapControls,
} from './liveCodeDriver';

function launchWithSampleCodes() {
  const services = createTestServices();
  writeSampleData(services);
  return launchApp(services);
}

test('acceptance check 1: an empty app shows "No codes yet"', async () => {
  await launchApp();
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
});

test('one tap starts a code, logs compressions and keeps the screen awake', async () => {
  const {outputs} = await startCode();
  expect(getLatestEntries()).toEqual(['00:00, Compressions started, Tap']);
  expect(outputs.isScreenKeptAwake).toBe(true);
});

test('ended codes are grouped by day, with duration, counts and outcome', async () => {
  await launchWithSampleCodes();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getAllByText('Thursday, 7 January')).toHaveLength(1);
  expect(screen.getByText('18 min · 4 shocks · 2 epi')).toBeOnTheScreen();
  expect(screen.getByText('34 min · 7 epi')).toBeOnTheScreen();
  expect(screen.getByText('Transferred')).toBeOnTheScreen();
  expect(screen.getByText('2 entries to check')).toBeOnTheScreen();
});

test('an ended code opens its log', async () => {
  await launchWithSampleCodes();
  await tapControl(/^14:05/);
  expect(screen.getByText('Share summary')).toBeOnTheScreen();
});

test('the active code offers Resume instead of Start Code', async () => {
  await startCode();
  await advanceSeconds(95);
  await tapControl('Back');
  expect(screen.getByText('01:35')).toBeOnTheScreen();
  expect(screen.queryByText('Start Code')).toBeNull();
  await tapControl('Resume');
  expect(getLatestEntries()).toHaveLength(1);
});

test('cancelling a deletion keeps the code', async () => {
  await launchWithSampleCodes();
  await tapControls('Delete the 21:47 code', 'Cancel');
  expect(screen.getByText('21:47')).toBeOnTheScreen();
});

test('a confirmed deletion removes the code, also after a relaunch', async () => {
  await launchWithSampleCodes();
  await tapControls('Delete the 21:47 code', 'Delete code');
  expect(screen.queryByText('21:47')).toBeNull();
  await relaunchApp();
  expect(screen.queryByText('21:47')).toBeNull();
  expect(screen.getByText('14:05')).toBeOnTheScreen();
});

test('a code that was started by mistake can be deleted', async () => {
  await startCode();
  await tapControls('Back', 'Delete the 10:00 code', 'Delete code');
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
});

test('the list loads the next page at its end', async () => {
  const services = createTestServices();
  const {codeStore} = createStores(services);
  for (let index = 0; index < 25; index += 1) {
    codeStore.startCode().endCode('rosc');
    services.clock.advance(DAY_MS);
  }
  await launchApp(services);
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(20);
  await runAction(() => fireEvent(getList(), 'endReached'));
  expect(getList().props.data).toHaveLength(25);
});
