import {screen} from '@testing-library/react-native';
import {startCode} from '../../liveCode/liveCodeDriver';
import {getControl, longPressControl} from '../../support/appDriver';

/** Starts a code and logs epinephrine, so that both timers run from the same instant. */
export async function startTimedCode(options) {
  const services = await startCode(options);
  await longPressControl('Epi');
  return services;
}

/** The texts of the running compression card and of the epinephrine card. */
export function expectTimers(compressionsPattern, epinephrinePattern) {
  expect(
    getControl(/^(Pause compressions|Pulse check due)$/),
  ).toHaveTextContent(compressionsPattern);
  expect(screen.getByRole('timer')).toHaveTextContent(epinephrinePattern);
}

export function expectText(text) {
  expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
}

/** The seconds until each pending notification, by title. */
export function getNotificationDelays({alertScheduler, clock}) {
  return Object.fromEntries(
    alertScheduler
      .getPendingAlerts()
      .map(({title, fireAtMs}) => [
        title,
        (fireAtMs - clock.getNowMs()) / 1000,
      ]),
  );
}
