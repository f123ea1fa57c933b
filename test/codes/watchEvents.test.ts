import {
  createDrugContent,
  createPulseCheckContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {isMentionSaved} from '../factories/logCommands';

const EPINEPHRINE = createDrugContent('epinephrine');

let code;
beforeEach(() => {
  code = startTestCode();
});

function recordWatchEvent(id, seconds, content, store = code.store) {
  const occurredAtMs = getTimeMs(seconds);
  return store.recordEvent({id, content, source: 'watch', occurredAtMs});
}

test('an id is recorded once across relaunches, as an event or a merged mention', () => {
  code.advanceTo(60);
  recordWatchEvent('first', 10, EPINEPHRINE);
  recordWatchEvent('second', 20, EPINEPHRINE);
  const store = code.relaunch().codeStore.getActiveStore();
  const statuses = ['first', 'second'].map(
    id => recordWatchEvent(id, 10, EPINEPHRINE, store).status,
  );
  expect(statuses).toEqual(['duplicate', 'duplicate']);
});

test('a resent id does not revive a voided event', () => {
  code.store.voidEvent(recordWatchEvent('first', 0, EPINEPHRINE).event.id);
  recordWatchEvent('first', 0, EPINEPHRINE);
  expect(code.getLiveEvents('drug')).toEqual([]);
});

test('an id is saved only once its write succeeds', () => {
  code.storage.failWrites();
  recordWatchEvent('first', 0, EPINEPHRINE);
  expect(isMentionSaved(code, 'first')).toBe(false);
  code.storage.restoreWrites();
  code.advanceTo(1);
  expect(isMentionSaved(code, 'first')).toBe(true);
});

test('a shock assumes the energy in use at its own time, and is flagged', () => {
  code.tapEvent(10, createShockContent(150));
  code.tapEvent(300, createShockContent(360));
  const {event} = recordWatchEvent('late', 140, createShockContent());
  expect(event).toMatchObject({
    energyJ: 150,
    ordinal: 2,
    reviewReasons: ['assumedEnergy'],
  });
});

test('a spoken energy replaces the assumed one', () => {
  recordWatchEvent('first', 0, createShockContent());
  const {event} = code.speakEvent(3, createShockContent(300));
  expect(event).toMatchObject({energyJ: 300, reviewReasons: []});
});

test('a late tap that precedes a spoken completion sets the time', () => {
  code.speakEvent(30, EPINEPHRINE);
  const {event} = recordWatchEvent('late', 25, EPINEPHRINE);
  expect(event.occurredAt.epochMs).toBe(getTimeMs(25));
});

test('a late tap does not complete an order for the following dose', () => {
  code.speakEvent(80, EPINEPHRINE, 'order');
  expect(recordWatchEvent('late', 10, EPINEPHRINE).status).toBe('created');
});

test('a late shock does not end a later pulse check', () => {
  code.tapEvent(120, createPulseCheckContent());
  recordWatchEvent('late', 30, createShockContent());
  expect(code.getState().isPulseCheckPending).toBe(true);
});

test('epinephrine during ROSC is flagged', () => {
  code.tapEvent(10, createRoscContent());
  const {event} = recordWatchEvent('first', 10, EPINEPHRINE);
  expect(event.reviewReasons).toEqual(['duringRosc']);
});

test.each([
  [50, 'afterEnd'],
  [130, 'outsideCode'],
  [-30, 'outsideCode'],
])('an event at %i s of an ended code is flagged %s', (seconds, reason) => {
  code.advanceTo(100);
  code.store.endCode('rosc');
  code.advanceTo(200);
  const store = code.relaunch().codeStore.openCode(code.store.codeId);
  const {event} = recordWatchEvent('late', seconds, EPINEPHRINE, store);
  expect(event.occurredAt.epochMs).toBe(getTimeMs(seconds));
  expect(event.reviewReasons).toEqual([reason]);
});

test('recordedEvents$ emits new events and merged mentions, but no duplicate', () => {
  const emissions = [];
  code.codeStore.recordedEvents$.subscribe(({source, status}) =>
    emissions.push([source, status]),
  );
  code.speakEvent(10, EPINEPHRINE, 'order');
  recordWatchEvent('first', 10, EPINEPHRINE);
  recordWatchEvent('first', 10, EPINEPHRINE);
  expect(emissions).toEqual([
    ['voice', 'created'],
    ['watch', 'merged'],
  ]);
});
