import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createWatchClient} from '../../dev/preview/watch/createWatchClient';
import {createTestServices} from '../support/createTestServices';
import {launchPhone} from './launchPhone';

/** A phone and a watch, each with its own clock. Messages move only when the test delivers them. */
export function createLinkedDevices({watchSkewMs = 0} = {}) {
  const services = createTestServices();
  const {clock, watchBridge} = services;
  const watchClock = createFakeClock(clock.getNowMs() + watchSkewMs);
  const messagesToPhone = [];
  const messagesToWatch = watchBridge.sentMessages;
  let tapCount = 0;
  const watch = createWatchClient({
    clock: watchClock,
    createId: () => `tap-${++tapCount}`,
    send: message => messagesToPhone.push(message),
  });
  watchBridge.linkState$.next('connected');

  const devices = {
    services,
    watch,
    watchClock,
    messagesToPhone,
    messagesToWatch,
    phone: launchPhone(services),

    advanceClocks(durationMs) {
      clock.advance(durationMs);
      watchClock.advance(durationMs);
    },

    /** Delivers in order until both directions are empty. */
    deliverMessages() {
      while (messagesToPhone.length + messagesToWatch.length > 0) {
        messagesToWatch.splice(0).forEach(watch.receiveMessage);
        messagesToPhone
          .splice(0)
          .forEach(message => watchBridge.messages$.next(message));
      }
    },

    dropMessages() {
      messagesToPhone.length = 0;
      messagesToWatch.length = 0;
    },

    relaunchPhone() {
      devices.phone.killPhone();
      devices.phone = launchPhone(services);
    },

    /** Starts a code, and lets the watch learn of it. */
    startCode() {
      const logStore = devices.phone.codeStore.startCode();
      devices.deliverMessages();
      return logStore;
    },

    readEvents: codeId =>
      devices.phone.codeStore.openCode(codeId).log$.value.events,
  };
  return devices;
}
