import {formatDuration, formatOffset} from '@helpers/formatDuration';
import {formatClockTimeWithSeconds, formatDay} from '@helpers/formatTimestamp';
import {createTimestamp} from '@helpers/timestamp';

test.each([
  [78_900, '1:18'],
  [-5000, '0:00'],
  [3_725_000, '1:02:05'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('an offset has two minute digits', () => {
  expect(formatOffset(82_000)).toBe('01:22');
});

test('a clock time uses the stored offset, not the current zone', () => {
  const timestamp = {
    epochMs: Date.parse('2027-01-07T03:12:08Z'),
    utcOffsetMin: 330,
  };

  expect(formatClockTimeWithSeconds(timestamp)).toBe('08:42:08');
});

test.each([
  ['2027-01-10T00:05', 'Today'],
  ['2027-01-09T23:55', 'Yesterday'],
  ['2027-01-07T12:00', 'Thursday, 7 January'],
  ['2026-12-07T12:00', '7 December 2026'],
])('the day of %s is %s', (localTime, expected) => {
  const nowMs = Date.parse('2027-01-10T10:00');

  expect(formatDay(createTimestamp(Date.parse(localTime)), nowMs)).toBe(
    expected,
  );
});
