import fc from 'fast-check';
import {createTimestamp} from '@helpers/timestamp';
import {resolvePickedTime} from '@modules/codes/helpers/resolvePickedTime';

const createBounds = (earliestMs, latestMs) => ({
  earliest: createTimestamp(earliestMs),
  latest: createTimestamp(latestMs),
});

function resolveText(text, [earliest, latest], reference = latest) {
  const [hour, minute, second] = text.split(':').map(Number);
  return resolvePickedTime(
    {hour, minute, second},
    createBounds(Date.parse(earliest), Date.parse(latest)),
    Date.parse(reference),
  );
}

const MORNING = ['2027-01-07T10:00:20-05:00', '2027-01-07T10:30:10-05:00'];
const MIDNIGHT = ['2027-01-07T23:50:00-05:00', '2027-01-08T00:20:00-05:00'];
const SPRING = ['2027-03-14T01:50:00-05:00', '2027-03-14T03:20:00-04:00'];
const AUTUMN = ['2027-11-07T01:50:00-04:00', '2027-11-07T01:20:00-05:00'];

test.each([
  ['10:15:30', MORNING, '2027-01-07T10:15:30-05:00'],
  ['10:00:00', MORNING, MORNING[0]],
  ['10:30:59', MORNING, MORNING[1]],
  ['23:55:00', MIDNIGHT, '2027-01-07T23:55:00-05:00'],
  ['00:05:00', MIDNIGHT, '2027-01-08T00:05:00-05:00'],
  ['01:55:00', SPRING, '2027-03-14T01:55:00-05:00'],
  ['03:05:00', SPRING, '2027-03-14T03:05:00-04:00'],
  ['01:55:00', AUTUMN, '2027-11-07T01:55:00-04:00'],
  ['01:05:00', AUTUMN, '2027-11-07T01:05:00-05:00'],
])('%s in %j resolves to %s', (text, bounds, expectedTime) => {
  expect(resolveText(text, bounds)).toEqual({value: Date.parse(expectedTime)});
});

test.each([
  ['09:59:59', MORNING],
  ['10:40:00', MORNING],
  ['02:10:00', SPRING],
  ['01:30:00', AUTUMN],
])('%s in %j is rejected', (text, bounds) => {
  expect(resolveText(text, bounds)).toHaveProperty('error');
});

test('in a code of several days, the day nearest the reference wins', () => {
  const bounds = [MORNING[0], '2027-01-10T12:00:00-05:00'];
  expect(resolveText('10:15:00', bounds, MORNING[1])).toEqual({
    value: Date.parse('2027-01-07T10:15:00-05:00'),
  });
});

test("any instant's own wall-clock time resolves to that instant", () => {
  const startTimes = [MIDNIGHT, SPRING, AUTUMN].map(([text]) =>
    Date.parse(text),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...startTimes),
      fc.nat(7200),
      fc.nat(200000),
      (startMs, secondsBefore, secondsAfter) => {
        const time = new Date(startMs + secondsBefore * 1000);
        const picked = {
          hour: time.getHours(),
          minute: time.getMinutes(),
          second: time.getSeconds(),
        };
        const timeMs = time.getTime();
        const bounds = createBounds(startMs, timeMs + secondsAfter * 1000);
        expect(resolvePickedTime(picked, bounds, timeMs).value).toBe(timeMs);
      },
    ),
  );
});
