import {
  getCompressionReading,
  getEpinephrineReading,
} from '../../dev/preview/watch/timerReadings';
import {INITIAL_WATCH_STATE} from '../../dev/preview/watch/watchState';

const CODE = {
  id: 'code',
  startedAt: 0,
  compressionsDueAt: null,
  compressionsPausedAt: null,
  roscAt: null,
  lastEpinephrineAt: null,
  epinephrineIntervalMs: 240_000,
};

test.each([
  [{compressionsDueAt: 120_000}, 0, 'CPR', '2:00'],
  [{compressionsDueAt: 120_000}, 119_999, 'CPR', '0:01'],
  [{compressionsDueAt: 120_000}, 125_000, 'Check pulse', '+0:05'],
  [{compressionsPausedAt: 10_000}, 17_000, 'Paused', '0:07'],
  [{compressionsPausedAt: 10_000}, 0, 'Paused', '0:00'],
  [{compressionsPausedAt: 0, roscAt: 5000}, 65_000, 'ROSC', '1:00'],
])('compressions %j at %d ms read %s %s', (changes, nowMs, label, value) => {
  const reading = getCompressionReading({...CODE, ...changes}, nowMs);
  expect(reading).toMatchObject({label, value});
});

test.each([
  [{}, 240_000, 'No epi yet'],
  [{lastEpinephrineAt: 0}, 239_999, 'Since epi'],
  [{lastEpinephrineAt: 0}, 240_000, 'Epi due'],
  [{lastEpinephrineAt: 0, roscAt: 1000}, 240_000, 'Since epi'],
])('epinephrine %j at %d ms reads %s', (changes, nowMs, expectedLabel) => {
  const state = {...INITIAL_WATCH_STATE, code: {...CODE, ...changes}};
  expect(getEpinephrineReading(state, nowMs).label).toBe(expectedLabel);
});
