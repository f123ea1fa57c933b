import {createRoscContent} from '@modules/codes/helpers/createContent';
import {getCodeKey} from '@modules/codes/observables/codeKeys';
import {getEpinephrineDueAt} from '../../dev/preview/watch/watchState';
import {createLinkedDevices} from './createLinkedDevices';

let devices;
let logStore;
let startedAt;

beforeEach(() => {
  devices = createLinkedDevices();
  logStore = devices.startCode();
  startedAt = devices.services.clock.getNowMs();
});

const getWatchState = () => devices.watch.state$.value;

/** Taps Epi, and loses the message. */
function queueTap() {
  devices.watch.tapAction('epinephrine');
  devices.dropMessages();
}

function waitForResend() {
  devices.advanceClocks(10_000);
  devices.deliverMessages();
}

describe('state', () => {
  test('carries the anchor times of the active code', () => {
    expect(getWatchState().code).toEqual({
      id: logStore.codeId,
      startedAt,
      compressionsDueAt: startedAt + 120_000,
      compressionsPausedAt: null,
      roscAt: null,
      lastEpinephrineAt: null,
      epinephrineIntervalMs: 240_000,
    });
  });

  test('is not sent as time passes, or for an event that moves no timer', () => {
    devices.services.clock.advance(600_000);
    logStore.recordDefaultDose('amiodarone');
    expect(devices.messagesToWatch).toEqual([]);
  });

  test('is not sent while no watch is paired', () => {
    devices.services.watchBridge.linkState$.next('notPaired');
    logStore.recordDefaultDose('epinephrine');
    expect(devices.messagesToWatch).toEqual([]);
  });

  test('follows the epinephrine interval setting', () => {
    logStore.recordDefaultDose('epinephrine');
    devices.phone.settingsStore.updateSettings({epinephrineIntervalMin: 3});
    devices.deliverMessages();
    expect(getEpinephrineDueAt(getWatchState())).toBe(startedAt + 180_000);
  });

  test('during ROSC has no cycle end and no dose due', () => {
    logStore.recordDefaultDose('epinephrine');
    logStore.recordEvent({content: createRoscContent(), source: 'tap'});
    devices.deliverMessages();
    expect(getWatchState().code.compressionsDueAt).toBeNull();
    expect(getEpinephrineDueAt(getWatchState())).toBeNull();
  });

  test('that arrives out of order does not bring back an ended code', () => {
    logStore.recordDefaultDose('epinephrine');
    logStore.endCode('rosc');
    devices.messagesToWatch.reverse().forEach(devices.watch.receiveMessage);
    expect(getWatchState().code).toBeNull();
  });

  test('is accepted after a relaunch with the clock set back', () => {
    devices.services.clock.setTime(startedAt - 86_400_000);
    devices.relaunchPhone();
    devices.phone.codeStore.deleteCode(logStore.codeId);
    devices.deliverMessages();
    expect(getWatchState().code).toBeNull();
  });

  test('that was dropped is repaired by the next request', () => {
    logStore.endCode('rosc');
    devices.dropMessages();
    waitForResend();
    expect(getWatchState().code).toBeNull();
  });
});

describe('the queue', () => {
  test('restarts the epinephrine timer while the phone is unreachable', () => {
    logStore.recordDefaultDose('epinephrine');
    devices.deliverMessages();
    devices.advanceClocks(200_000);
    queueTap();
    expect(getEpinephrineDueAt(getWatchState())).toBe(startedAt + 440_000);
    expect(devices.watch.isPhoneReachable$.value).toBe(false);
  });

  test('keeps a tap until its write succeeds', () => {
    devices.services.storage.failWrites();
    queueTap();
    waitForResend();
    expect(getWatchState().queue).toHaveLength(1);

    devices.services.storage.restoreWrites();
    waitForResend();
    expect(getWatchState().queue).toEqual([]);
  });

  test('delivers more taps than fit in one request', () => {
    for (let index = 0; index < 60; index += 1) {
      devices.advanceClocks(2000);
      queueTap();
    }
    waitForResend();
    waitForResend();
    const mentions = devices
      .readEvents(logStore.codeId)
      .flatMap(event => event.mentions);
    expect(mentions.filter(({source}) => source === 'watch')).toHaveLength(60);
  });

  test('keeps a tap whose code is unreadable', () => {
    queueTap();
    devices.services.storage.setString(getCodeKey(logStore.codeId), '{');
    devices.relaunchPhone();
    waitForResend();
    expect(getWatchState().queue).toHaveLength(1);
  });

  test('is cleared with the code by "Delete all data", and stores nothing', () => {
    queueTap();
    devices.phone.repository.clearRecords();
    devices.relaunchPhone();
    devices.deliverMessages();
    expect(getWatchState()).toMatchObject({code: null, queue: []});
    expect(devices.services.storage.getAllKeys()).toEqual([]);
  });

  test('loses only the taps of a deleted code', () => {
    queueTap();
    logStore.endCode('death');
    const nextLogStore = devices.phone.codeStore.startCode();
    devices.watch.receiveMessage(devices.messagesToWatch.pop());
    devices.advanceClocks(2000);
    queueTap();
    devices.phone.codeStore.deleteCode(logStore.codeId);
    waitForResend();
    expect(getWatchState().queue).toEqual([]);
    expect(nextLogStore.log$.value.state.lastDoses.epinephrine).toMatchObject({
      mentions: [{id: 'tap-2'}],
    });
  });
});
