import {screen} from '@testing-library/react-native';
import {relaunchApp, tapControl} from '../support/appDriver';
import {openCodeLog} from './openCodeLog';

function corruptRecords(storage, keyPattern) {
  storage
    .getAllKeys()
    .filter(key => keyPattern.test(key))
    .forEach(key => storage.setString(key, '{'));
}

test('a log without readable events says how to add one', async () => {
  const {storage} = await openCodeLog();
  corruptRecords(storage, /\/event\//);
  await relaunchApp();

  await tapControl(/^10:00/);

  expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
});

test('a code that became unreadable says so, and Back returns to Codes', async () => {
  const {storage} = await openCodeLog();
  await relaunchApp();
  corruptRecords(storage, /\/record$/);

  await tapControl(/^10:00/);
  expect(screen.getByText("This code can't be opened")).toBeOnTheScreen();

  await tapControl('Back');
  expect(screen.getByText('Start Code')).toBeOnTheScreen();
});
