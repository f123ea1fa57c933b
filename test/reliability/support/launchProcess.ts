import {connectStores} from '@app/connectStores';
import {createStores} from '@app/createStores';

/** Everything that a launch runs, without the screens. */
export function launchProcess(services) {
  const stores = createStores(services);
  const subscription = connectStores(services, stores);
  return {
    ...stores,
    /** Drops the pending writes and timers. Writes succeed again afterwards. */
    killProcess() {
      services.storage.failWrites();
      subscription.unsubscribe();
      services.clock.clearTimers();
      services.storage.restoreWrites();
    },
  };
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
