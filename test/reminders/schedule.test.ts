import {resolveNextClockTime} from '@helpers/resolveNextClockTime';
import {createTimestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {deriveReminderAlerts} from '@modules/reminders/helpers/deriveReminderAlerts';
import {markReminderDone} from '@modules/reminders/helpers/reminderSchedule';

const DUE_MS = Date.parse('2027-01-10T12:00:00');
const BEDS = [{id: 'bed', label: 'Bed 4', weightKg: null}];

const getEpochMs = offsetMin => DUE_MS + offsetMin * MINUTE_MS;

function createReminder(overrides = {}) {
  return {
    id: 'reminder',
    bedId: 'bed',
    title: 'Turn',
    dueAt: createTimestamp(DUE_MS),
    repeatIntervalMin: 120,
    snoozedUntil: null,
    done: false,
    lastDoneAt: null,
    ...overrides,
  };
}

function getAlertOffsetsMin(reminders, nowOffsetMin) {
  return deriveReminderAlerts(reminders, BEDS, getEpochMs(nowOffsetMin)).map(
    alert => (alert.fireAtMs - DUE_MS) / MINUTE_MS,
  );
}

test.each([
  ['early', -20, 120],
  ['on time', 0, 120],
  ['late', 35, 120],
  ['after missed repeats', 250, 360],
])('a repeat done %s keeps its schedule', (_, doneMin, expectedMin) => {
  const reminder = markReminderDone(createReminder(), getEpochMs(doneMin));
  expect(reminder.dueAt.epochMs).toBe(getEpochMs(expectedMin));
});

test('a repeating reminder has alerts for its later repeats', () => {
  expect(getAlertOffsetsMin([createReminder()], -5).slice(0, 3)).toEqual([
    0, 120, 240,
  ]);
});

test('of the missed repeats, only the latest stays as an alert', () => {
  expect(getAlertOffsetsMin([createReminder()], 250).slice(0, 3)).toEqual([
    240, 360, 480,
  ]);
});

test('a snooze replaces the alerts before it and keeps the later repeats', () => {
  const snoozedUntil = createTimestamp(getEpochMs(125));
  expect(
    getAlertOffsetsMin([createReminder({snoozedUntil})], 115).slice(0, 2),
  ).toEqual([125, 240]);
});

test('frequent repeats leave notifications free for a later reminder', () => {
  const reminders = ['a', 'b', 'c', 'd'].map(id =>
    createReminder({id, repeatIntervalMin: 15}),
  );
  const later = createReminder({
    dueAt: createTimestamp(getEpochMs(3000)),
    repeatIntervalMin: null,
  });
  const offsetsMin = getAlertOffsetsMin([...reminders, later], -5);
  expect(offsetsMin).toContain(3000);
  expect(offsetsMin.length).toBeLessThan(40);
});

test.each([
  ['14:30', '2027-01-10T10:00-05:00', '2027-01-10T14:30-05:00'],
  ['02:00', '2027-01-10T23:00-05:00', '2027-01-11T02:00-05:00'],
  ['06:00', '2027-03-13T23:00-05:00', '2027-03-14T06:00-04:00'],
  ['02:30', '2027-03-13T23:00-05:00', '2027-03-14T03:30-04:00'],
  ['01:15', '2027-11-07T01:45-04:00', '2027-11-07T01:15-05:00'],
  ['01:45', '2027-11-07T01:15-05:00', '2027-11-07T01:45-05:00'],
])('%s picked at %s is %s', (time, now, expected) => {
  expect(
    resolveNextClockTime(new Date(`2027-01-01T${time}`), Date.parse(now)),
  ).toEqual(new Date(expected));
});
