import {screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {getRowTexts} from '../codeLog/openCodeLog';
import {
  advanceSeconds,
  getLatestEntries,
  tapControls,
} from '../liveCode/liveCodeDriver';
import {
  advanceClock,
  getControl,
  relaunchApp,
  runAction,
  setForeground,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {
  expectText,
  expectTimers,
  getNotificationDelays,
  startTimedCode,
} from './support/screenDriver';

const CLOCK_BANNER = 'The phone’s clock changed';

function changeClock({clock}, changeMs) {
  return runAction(() => clock.setTime(clock.getNowMs() + changeMs));
}

describe('10 minutes in the background', () => {
  test.each([
    ['awake', () => advanceClock(10 * MINUTE_MS)],
    // Asleep, Android runs no timer and stops its monotonic clock.
    ['asleep', services => changeClock(services, 10 * MINUTE_MS)],
  ])(
    'with the device %s are counted, notified and marked',
    async (_name, passTime) => {
      const services = await startTimedCode();
      await setForeground(false);
      expect(getNotificationDelays(services)).toEqual({
        'Pulse check due': 120,
        'Epinephrine due': 240,
      });
      await passTime(services);
      await setForeground(true);
      await speakPhrase('amio three hundred is in');

      expectTimers(/\+8:00/, /Epi due now10:00/);
      expect(getLatestEntries().slice(0, 2)).toEqual([
        expect.stringMatching(/^10:00, Amiodarone 300 mg/),
        expect.stringMatching(/^00:00, Voice was off for 10:00/),
      ]);
      expect(services.outputs.sounds).toEqual([]);
      expect(screen.queryByText(CLOCK_BANNER)).toBeNull();
    },
  );
});

describe.each([
  ['back', -HOUR_MS],
  ['forward', HOUR_MS],
])('after the clock moves %s during a code', (_name, changeMs) => {
  let services;

  beforeEach(async () => {
    services = await startTimedCode();
    await advanceSeconds(30);
    await changeClock(services, changeMs);
    await advanceSeconds(10);
  });

  test('the timers, notifications and alerts stay true, and the user is told', async () => {
    expectTimers(/1:20/, /0:40/);
    expectText(CLOCK_BANNER);
    expect(getNotificationDelays(services)).toEqual({
      'Pulse check due': 80,
      'Epinephrine due': 200,
    });
    await advanceSeconds(79);
    expect(services.outputs.sounds).toEqual(['cue']);
    await advanceSeconds(1);
    expect(services.outputs.sounds).toEqual(['cue', 'alert']);
  });

  test('a relaunch keeps the time of the code', async () => {
    await relaunchApp(20_000);
    await speakPhrase('amio three hundred is in');
    expectTimers(/1:00/, /1:00/);
    expect(getLatestEntries()[0]).toMatch(/^01:00, Amiodarone 300 mg/);
  });

  test('the next code is on the phone’s clock', async () => {
    await tapControls('End Code');
    await tapControl('Death', 'radio');
    await tapControls('End and review', 'Back', 'Start Code', 'Full log');
    expect(getRowTexts()[0]).toContain(changeMs < 0 ? '09:00:40' : '11:00:40');
    expect(screen.queryByText(CLOCK_BANNER)).toBeNull();
  });
});

test('a clock set back in the system settings loses no time', async () => {
  const services = await startTimedCode();
  await setForeground(false);
  await advanceSeconds(5);
  await changeClock(services, -HOUR_MS);
  await advanceSeconds(25);
  await setForeground(true);
  expectTimers(/1:30/, /0:30/);
  expect(getNotificationDelays(services)).toEqual({
    'Pulse check due': 90,
    'Epinephrine due': 210,
  });
});

test.each([
  ['midnight', '2027-01-10T23:59:30-05:00', '23:59:30', '00:00:30'],
  [
    'the start of daylight saving',
    '2027-03-14T01:59:30-05:00',
    '01:59:30',
    '03:00:30',
  ],
  [
    'the end of daylight saving',
    '2027-11-07T01:59:30-04:00',
    '01:59:30',
    '01:00:30',
  ],
])(
  'a code across %s keeps its order and its timers',
  async (_name, localTime, startTime, doseTime) => {
    const services = await startTimedCode({localTime});
    await advanceSeconds(60);
    await speakPhrase('amio three hundred is in');
    expectTimers(/1:00/, /1:00/);
    expect(getNotificationDelays(services)).toEqual({
      'Pulse check due': 60,
      'Epinephrine due': 180,
    });

    await tapControl('Full log');
    expect(getRowTexts()).toEqual([
      expect.stringContaining(`00:00 | ${startTime} | Compressions started`),
      expect.stringContaining(`00:00 | ${startTime} | Epinephrine 1 mg`),
      expect.stringContaining(`01:00 | ${doseTime} | Amiodarone 300 mg`),
    ]);
  },
);

test('a code left open for 3 days resumes silently, and can be ended', async () => {
  const services = await startTimedCode();
  await relaunchApp(3 * DAY_MS);
  expect(getControl('72:00:00')).toBeOnTheScreen();
  expectTimers(/\+71:58:00/, /72:00:00/);
  expect(services.outputs.sounds).toEqual([]);

  await tapControl('End Code');
  await tapControl('Transferred', 'radio');
  await tapControl('End and review');
  expect(getRowTexts().join()).toContain('Epinephrine 1 mg');
  expect(services.outputs.isScreenKeptAwake).toBe(false);
  expect(services.speechRecognizer.state.isListening).toBe(false);
});
