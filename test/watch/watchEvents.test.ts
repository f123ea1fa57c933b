import {
  createCompressionsContent,
  createDrugContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {createLinkedDevices} from './createLinkedDevices';

function startLinkedCode(options) {
  const devices = createLinkedDevices(options);
  const logStore = devices.startCode();
  devices.advanceClocks(60_000);
  devices.deliverMessages();
  return Object.assign(devices, {
    logStore,
    getState: () => logStore.log$.value.state,
    findTap: () => logStore.log$.value.events.find(({id}) => id === 'tap-1'),
    /** Taps `action`, and delivers it `delayMs` later. Returns the tap time on the phone's clock. */
    sendTap(action, delayMs = 0) {
      const tappedAtMs = devices.services.clock.getNowMs();
      devices.watch.tapAction(action);
      devices.advanceClocks(delayMs);
      devices.deliverMessages();
      return tappedAtMs;
    },
  });
}

describe('Epi and Shock', () => {
  test('Epi logs the default dose at the tap time, not the arrival time', () => {
    const {sendTap, findTap} = startLinkedCode();
    const tappedAtMs = sendTap('epinephrine', 45_000);
    expect(findTap()).toMatchObject({
      label: 'Epinephrine',
      dose: 1,
      unit: 'mg',
      source: 'watch',
      occurredAt: {epochMs: tappedAtMs},
    });
  });

  test('Shock logs the last energy, flagged as assumed', () => {
    const {logStore, advanceClocks, sendTap, findTap} = startLinkedCode();
    logStore.recordEvent({content: createShockContent(150), source: 'tap'});
    advanceClocks(120_000);
    sendTap('shock');
    expect(findTap()).toMatchObject({
      energyJ: 150,
      reviewReasons: ['assumedEnergy'],
    });
  });

  test('a dose that was also spoken is charted once', () => {
    const {logStore, sendTap, getState} = startLinkedCode();
    const content = createDrugContent('epinephrine');
    logStore.recordEvent({content, source: 'voice', cues: {kind: 'order'}});
    sendTap('epinephrine');
    expect(getState().lastDoses.epinephrine).toMatchObject({
      ordinal: 1,
      mentions: [{source: 'voice'}, {source: 'watch'}],
    });
  });

  test('a double tap queues one event', () => {
    const {watch, advanceClocks} = startLinkedCode();
    watch.tapAction('shock');
    advanceClocks(400);
    watch.tapAction('shock');
    expect(watch.state$.value.queue).toHaveLength(1);
  });

  test.each([-300_000, 300_000])(
    'a watch clock that is off by %d ms does not shift the charted time',
    watchSkewMs => {
      const {sendTap, findTap} = startLinkedCode({watchSkewMs});
      const tappedAtMs = sendTap('epinephrine', 20_000);
      expect(findTap().occurredAt.epochMs).toBe(tappedAtMs);
    },
  );

  test('a tap that arrives after its code ended is flagged in that code', () => {
    const devices = startLinkedCode();
    devices.watch.tapAction('epinephrine');
    devices.advanceClocks(30_000);
    devices.logStore.endCode('rosc');
    const nextLogStore = devices.startCode();
    expect(devices.findTap().reviewReasons).toContain('afterEnd');
    expect(nextLogStore.log$.value.state.lastDoses).toEqual({});
  });

  test('a tap whose time is outside its code is flagged', () => {
    const {watchClock, sendTap, findTap} = startLinkedCode();
    watchClock.setTime(watchClock.getNowMs() - 3_600_000);
    sendTap('epinephrine');
    expect(findTap().reviewReasons).toContain('outsideCode');
  });
});

describe('Pulse Check', () => {
  const LATE_ENTRY = {type: 'procedure', label: 'Pulse check'};

  test('pauses compressions and makes a pulse check pending', () => {
    const {sendTap, getState} = startLinkedCode();
    const tappedAtMs = sendTap('pulseCheck', 10_000);
    expect(getState()).toMatchObject({
      isPulseCheckPending: true,
      compressions: {status: 'paused', sinceMs: tappedAtMs},
    });
  });

  test('is only charted, at the tap time, once it is over 10 s old', () => {
    const {sendTap, getState, findTap} = startLinkedCode();
    const epochMs = sendTap('pulseCheck', 10_001);
    expect(findTap()).toMatchObject({...LATE_ENTRY, occurredAt: {epochMs}});
    expect(getState().compressions.status).toBe('running');
  });

  test.each([
    [
      'a restart',
      [createCompressionsContent('pause'), createCompressionsContent('start')],
    ],
    ['ROSC', [createRoscContent()]],
  ])('is only charted if it arrives after %s', (_name, contents) => {
    const devices = startLinkedCode();
    devices.watch.tapAction('pulseCheck');
    for (const content of contents) {
      devices.advanceClocks(2000);
      devices.logStore.recordEvent({content, source: 'tap'});
    }
    devices.deliverMessages();
    expect(devices.findTap()).toMatchObject(LATE_ENTRY);
    expect(devices.getState().isPulseCheckPending).toBe(false);
  });

  test('is only charted if its time is far in the future', () => {
    const {watchClock, sendTap, findTap} = startLinkedCode();
    watchClock.setTime(watchClock.getNowMs() + 3_600_000);
    sendTap('pulseCheck');
    expect(findTap()).toMatchObject(LATE_ENTRY);
  });

  test('a resend after a lost acknowledgement does not pause again', () => {
    const devices = startLinkedCode();
    devices.watch.tapAction('pulseCheck');
    devices.services.watchBridge.messages$.next(devices.messagesToPhone.pop());
    const content = createCompressionsContent('start');
    devices.logStore.recordEvent({content, source: 'tap'});
    devices.dropMessages();
    devices.advanceClocks(2000);
    devices.deliverMessages();
    expect(devices.getState().compressions.status).toBe('running');
    expect(devices.watch.state$.value.queue).toEqual([]);
  });

  test('Shock then restarts compressions', () => {
    const {sendTap, getState} = startLinkedCode();
    sendTap('pulseCheck', 5000);
    sendTap('shock');
    expect(getState().compressions.status).toBe('running');
  });
});
