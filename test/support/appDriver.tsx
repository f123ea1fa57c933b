import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createTestServices} from './createTestServices';

/** Covers the animations of sheets and navigators, which run on Jest's fake timers. */
const ANIMATION_DURATION_MS = 400;

let currentServices;

/** Runs `action`, then the promises and animations that it starts. The app's clock stands still. */
export async function runAction(action = () => {}) {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

/** Renders the real App on `services`, and returns them. */
export async function launchApp(services = createTestServices()) {
  jest.useFakeTimers();
  currentServices = services;
  render(<App services={services} />);
  await runAction();
  return services;
}

/** Kills the app and launches it on the same storage, `downtimeMs` later. */
export async function relaunchApp(downtimeMs = 0) {
  screen.unmount();
  currentServices.clock.clearTimers();
  currentServices.clock.advance(downtimeMs);
  return launchApp(currentServices);
}

/** Finds the control named `name`. A sheet's control wins over one beneath the sheet. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, {name}).at(-1);
}

export function tapControl(name, role = 'button') {
  const control = getControl(name, role);
  return runAction(() => fireEvent.press(control));
}

export function longPressControl(name) {
  const control = getControl(name);
  return runAction(() => fireEvent(control, 'longPress'));
}

export function openTab(name) {
  const tab = screen.getByLabelText(name);
  return runAction(() => fireEvent.press(tab));
}

/** Replaces the text of the field or date picker labelled `label`. */
export function typeText(label, text) {
  const input = screen
    .getAllByLabelText(label)
    .filter(element => element.type === 'TextInput')
    .at(-1);
  return runAction(() => fireEvent.changeText(input, text));
}

export function speakPhrase(text) {
  return runAction(() => currentServices.speechRecognizer.emitTranscript(text));
}

export function advanceClock(durationMs) {
  return runAction(() => currentServices.clock.advance(durationMs));
}

export function setForeground(isForeground) {
  return runAction(() =>
    currentServices.appLifecycle.isForeground$.next(isForeground),
  );
}
