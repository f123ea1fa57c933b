import {screen} from '@testing-library/react-native';
import {launchApp, openTab, runAction, tapControl} from '../support/appDriver';

const setLinkState = ({watchBridge}, linkState) =>
  runAction(() => watchBridge.linkState$.next(linkState));

async function startCodeWithWatch() {
  const services = await launchApp();
  await setLinkState(services, 'connected');
  await tapControl('Start Code');
  return services;
}

function sendTap({clock, watchBridge}, action) {
  const {code, revision} = JSON.parse(watchBridge.sentMessages.at(-1));
  const nowMs = clock.getNowMs();
  const events = [{id: 'tap-1', codeId: code.id, action, occurredAt: nowMs}];
  const request = {version: 1, type: 'sync', sentAt: nowMs, revision, events};
  return runAction(() => watchBridge.messages$.next(JSON.stringify(request)));
}

test.each([
  ['notPaired', 'No watch set up'],
  ['unreachable', 'Watch not connected'],
  ['connected', 'Watch connected'],
])('Settings shows the link state %s', async (linkState, expectedText) => {
  const services = await launchApp();
  await openTab('Settings');
  await setLinkState(services, linkState);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Live Code shows the link state only while a watch is paired', async () => {
  const services = await startCodeWithWatch();
  expect(screen.getByLabelText('Watch connected')).toBeOnTheScreen();
  await setLinkState(services, 'unreachable');
  expect(screen.getByLabelText('Watch not connected')).toBeOnTheScreen();
  await setLinkState(services, 'notPaired');
  expect(screen.queryByLabelText(/^Watch/)).toBeNull();
});

test('Epi on the watch appears on Live Code', async () => {
  await sendTap(await startCodeWithWatch(), 'epinephrine');
  expect(screen.getAllByText(/Epinephrine 1 mg/)).not.toHaveLength(0);
});

test('Pulse Check on the watch opens the rhythm cards', async () => {
  await sendTap(await startCodeWithWatch(), 'pulseCheck');
  expect(screen.getByRole('button', {name: /Asystole/})).toBeOnTheScreen();
});

test('Shock on the watch closes the rhythm cards', async () => {
  const services = await startCodeWithWatch();
  await tapControl('Pulse Check');
  await sendTap(services, 'shock');
  expect(screen.queryByRole('button', {name: /Asystole/})).toBeNull();
  expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
});
