import {screen} from '@testing-library/react-native';
import {SECOND_MS} from '@helpers/timeUnits';
import {advanceClock, launchApp, tapControl} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

/** Launches the app at 10:00:00 and taps Start Code. */
export async function startCode(options) {
  const services = await launchApp(createTestServices(options));
  await tapControl('Start Code');
  return services;
}

export function advanceSeconds(seconds) {
  return advanceClock(seconds * SECOND_MS);
}

export async function tapControls(...names) {
  for (const name of names) {
    await tapControl(name);
  }
}

/** The rows of the latest entries, newest first, as "offset, description, marks, source". */
export function getLatestEntries() {
  return screen
    .queryAllByLabelText(/^\d\d:\d\d, /)
    .map(row => row.props['aria-label']);
}

export function isPulseCheckOpen() {
  return screen.queryByText('Shockable') !== null;
}
