import fc from 'fast-check';
import {createLinkedDevices} from './createLinkedDevices';

const SCHEDULE_COUNT = 1000;

const createStep = (type, fields = {}) =>
  fc.record({type: fc.constant(type), ...fields});
/** Any message in flight, so deliveries are reordered and delayed. */
const messageFields = {
  direction: fc.constantFrom('messagesToPhone', 'messagesToWatch'),
  index: fc.nat(),
};
const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: createStep('tap', {
      action: fc.constantFrom('epinephrine', 'shock', 'pulseCheck'),
    }),
  },
  {
    weight: 4,
    arbitrary: createStep('advance', {
      durationMs: fc.constantFrom(300, 2500, 12_000, 100_000),
    }),
  },
  {weight: 6, arbitrary: createStep('deliver', messageFields)},
  {weight: 3, arbitrary: createStep('repeat', messageFields)},
  {weight: 3, arbitrary: createStep('drop', messageFields)},
  {weight: 2, arbitrary: createStep('relaunch')},
  createStep('failWrites', {writeCount: fc.nat(2)}),
  createStep('restoreWrites'),
  createStep('setPhoneClock', {shiftMs: fc.constantFrom(-600_000, 600_000)}),
  createStep('startNextCode'),
);
const scheduleArbitrary = fc.record({
  watchSkewMs: fc.integer({min: -90_000, max: 90_000}),
  steps: fc.array(stepArbitrary, {minLength: 20, maxLength: 40}),
});

function runSchedule({watchSkewMs, steps}) {
  const devices = createLinkedDevices({watchSkewMs});
  const {services, watch} = devices;
  const codeIds = [devices.startCode().codeId];
  const tapsById = new Map();
  watch.state$.subscribe(({queue}) =>
    queue.forEach(tap => tapsById.set(tap.id, tap)),
  );

  function takeMessage({direction, index}) {
    return devices[direction].splice(index % devices[direction].length, 1)[0];
  }

  function deliverMessage(step) {
    const message = takeMessage(step);
    if (message !== undefined && step.direction === 'messagesToPhone') {
      services.watchBridge.messages$.next(message);
    } else if (message !== undefined) {
      watch.receiveMessage(message);
    }
    return message;
  }

  function restoreWrites() {
    services.storage.restoreWrites();
    devices.advanceClocks(1000);
  }

  const handlers = {
    tap: ({action}) => watch.tapAction(action),
    advance({durationMs}) {
      devices.advanceClocks(durationMs);
      // Of the identical resends of a long wait, a few are enough.
      devices.messagesToPhone.splice(2, devices.messagesToPhone.length - 5);
    },
    deliver: deliverMessage,
    repeat(step) {
      const message = deliverMessage(step);
      if (message !== undefined) {
        devices[step.direction].push(message);
      }
    },
    drop: takeMessage,
    relaunch: devices.relaunchPhone,
    failWrites: ({writeCount}) => services.storage.failWrites(writeCount),
    restoreWrites,
    setPhoneClock: ({shiftMs}) =>
      services.clock.setTime(services.clock.getNowMs() + shiftMs),
    startNextCode() {
      restoreWrites();
      devices.phone.codeStore.getActiveStore().endCode('death');
      codeIds.push(devices.phone.codeStore.startCode().codeId);
    },
  };
  steps.forEach(step => handlers[step.type](step));

  restoreWrites();
  devices.advanceClocks(10_000);
  devices.deliverMessages();
  // What follows is read from storage alone.
  devices.relaunchPhone();

  const storedTaps = codeIds
    .flatMap(devices.readEvents)
    .filter(event => event.impliedByMentionId === null)
    .flatMap(({codeId, mentions}) =>
      mentions
        .filter(mention => mention.source === 'watch')
        .map(({id, occurredAt}) => `${id} ${codeId} ${occurredAt.epochMs}`),
    );
  const expectedTaps = [...tapsById.values()].map(
    ({id, codeId, occurredAt}) => `${id} ${codeId} ${occurredAt}`,
  );
  return {storedTaps, expectedTaps, codeIds, watchState: watch.state$.value};
}

test('1,000 faulty schedules store every tap once, in its code, at its time', () => {
  let tapCount = 0;
  fc.assert(
    fc.property(scheduleArbitrary, schedule => {
      const {storedTaps, expectedTaps, codeIds, watchState} =
        runSchedule(schedule);
      tapCount += expectedTaps.length;

      expect(storedTaps.sort()).toEqual(expectedTaps.sort());
      expect(watchState.queue).toEqual([]);
      expect(watchState.code.id).toBe(codeIds.at(-1));
    }),
    {numRuns: SCHEDULE_COUNT},
  );
  expect(tapCount).toBeGreaterThan(3 * SCHEDULE_COUNT);
}, 120_000);
