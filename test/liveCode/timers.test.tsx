import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '@helpers/timeUnits';
import {
  getControl,
  longPressControl,
  runAction,
  tapControl,
  typeText,
} from '../support/appDriver';
import {
  advanceSeconds,
  getLatestEntries,
  isPulseCheckOpen,
  startCode,
  tapControls,
} from './liveCodeDriver';

describe('compression card', () => {
  test('counts down from 2:00', async () => {
    await startCode();
    await advanceSeconds(0.4);
    expect(getControl('Pause compressions')).toHaveTextContent(
      'Compressions2:00Cycle 1',
    );
    await advanceSeconds(41.6);
    expect(getControl('Pause compressions')).toHaveTextContent(/1:18/);
  });

  test('cues the charge at 0:15', async () => {
    await startCode();
    await advanceSeconds(104);
    expect(screen.queryByText('Charge now')).toBeNull();
    await advanceSeconds(1);
    expect(screen.getByText('Charge now')).toBeOnTheScreen();
  });

  test('counts overdue time and prompts a pulse check without opening it', async () => {
    await startCode();
    await advanceSeconds(127);
    expect(getControl('Pulse check due')).toHaveTextContent(/\+0:07/);
    expect(isPulseCheckOpen()).toBe(false);
    await tapControl('Pulse check due');
    expect(isPulseCheckOpen()).toBe(true);
  });

  test('shows the length of a pause and warns from 10 s', async () => {
    await startCode();
    await tapControl('Pause compressions');
    await advanceSeconds(9);
    expect(getControl('Resume')).toHaveTextContent(/0:09Keep under 10 s/);
    await advanceSeconds(1);
    expect(getControl('Resume')).toHaveTextContent(/0:10Long pause/);
  });

  test('Resume starts the next cycle', async () => {
    await startCode();
    await advanceSeconds(30);
    await tapControls('Pause compressions', 'Resume');
    expect(getControl('Pause compressions')).toHaveTextContent(/2:00Cycle 2/);
  });

  test('offers to start compressions once the opening entry is undone', async () => {
    await startCode();
    await tapControl('Undo');
    await advanceSeconds(20);
    await tapControl('Start compressions');
    expect(getLatestEntries()).toEqual(['00:20, Compressions started, Tap']);
  });
});

describe('epinephrine card', () => {
  test('reads "No epi yet" before the first dose', async () => {
    await startCode();
    expect(screen.getByRole('timer')).toHaveTextContent(/^No epi yet/);
  });

  test('is due at the interval from Settings', async () => {
    await startCode({settings: {epinephrineIntervalMin: 3}});
    await longPressControl('Epi');
    await advanceSeconds(179);
    expect(screen.getByRole('timer')).toHaveTextContent(
      'Last epi2:59Since dose 1',
    );
    await advanceSeconds(1);
    expect(screen.getByRole('timer')).toHaveTextContent(/^Epi due now3:00/);
  });

  test('is never due during ROSC', async () => {
    await startCode();
    await longPressControl('Epi');
    await tapControls('ROSC', 'Not now');
    await advanceSeconds(331);
    expect(screen.getByRole('timer')).toHaveTextContent(
      'Last epi5:311 dose · alert off',
    );
  });

  test('returns to the previous dose after Undo', async () => {
    await startCode();
    await longPressControl('Epi');
    await advanceSeconds(200);
    await longPressControl('Epi');
    await tapControl('Undo');
    expect(screen.getByRole('timer')).toHaveTextContent(/3:20Since dose 1/);
  });
});

describe('elapsed clock', () => {
  test('"2 min ago" moves the start and the compression cycle', async () => {
    await startCode();
    await advanceSeconds(10);
    await tapControls('00:10', '2 min ago');
    expect(getControl('02:00')).toBeOnTheScreen();
    expect(getControl('Pulse check due')).toBeOnTheScreen();
  });

  test('a picked time moves the start', async () => {
    await startCode();
    await tapControl('00:00');
    await typeText('Start time', '09:53');
    await tapControl('Set start time');
    expect(getControl('07:00')).toBeOnTheScreen();
  });

  test('a picked time in the future is rejected', async () => {
    await startCode();
    await tapControl('00:00');
    await typeText('Start time', '10:05');
    await tapControl('Set start time');
    expect(screen.getByText(/^Pick a time from/)).toBeOnTheScreen();
  });

  test('a start after the first event is not offered', async () => {
    await startCode();
    await advanceSeconds(10);
    await longPressControl('Epi');
    await advanceSeconds(100);
    await tapControl('01:50');
    expect(getControl('1 min ago')).toBeDisabled();
    expect(getControl('2 min ago')).toBeEnabled();
  });

  test('the timers keep counting after the device clock moves back', async () => {
    const {clock} = await startCode();
    await longPressControl('Epi');
    await runAction(() => clock.setTime(clock.getNowMs() - 5 * MINUTE_MS));
    await advanceSeconds(1);
    expect(getControl('00:01')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^Last epi0:01/);
  });
});
