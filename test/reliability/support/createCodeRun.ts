import {createTestServices} from '../../support/createTestServices';
import {launchProcess} from './launchProcess';

/** One code across launches, with a ledger, kept outside the app, of what must be in its log. */
export function createCodeRun() {
  const services = createTestServices();
  const {alertScheduler, clock, storage, watchBridge} = services;
  const startMs = clock.getNowMs();
  let app = launchProcess(services);
  let areWritesFailing = false;
  /** Entered, but shown as "Not saved yet". A kill may lose them. */
  let unsavedMentions = [];
  const savedMentions = [];
  const watchEvents = [];
  const acknowledgedIds = new Set();

  const getStore = () => app.codeStore.getActiveStore();
  const getTrueNowMs = () => startMs + clock.getMonotonicMs();
  const isForeground = () => services.appLifecycle.isForeground$.value;
  const isSaved = () => app.repository.unsavedKeys$.value.size === 0;

  function failWrites(writeCount) {
    storage.failWrites(writeCount);
    areWritesFailing = true;
  }

  function restoreWrites() {
    storage.restoreWrites();
    areWritesFailing = false;
  }

  function relaunchApp() {
    app.killProcess();
    restoreWrites();
    unsavedMentions = [];
    app = launchProcess(services);
  }

  /** Resends every tap, as a watch does whose acknowledgements were lost. */
  function syncWatch() {
    const request = {version: 1, type: 'sync', sentAt: 0, revision: 0};
    watchBridge.messages$.next(
      JSON.stringify({...request, events: watchEvents}),
    );
    JSON.parse(watchBridge.sentMessages.at(-1)).acknowledgedIds.forEach(id =>
      acknowledgedIds.add(id),
    );
  }

  return {
    services,
    savedMentions,
    watchEvents,
    acknowledgedIds,
    getApp: () => app,
    getStore,
    getTrueNowMs,
    isForeground,
    isSaved,
    failWrites,
    restoreWrites,
    relaunchApp,
    syncWatch,

    expectMention(mention) {
      unsavedMentions.push({...mention, occurredAtMs: getTrueNowMs()});
    },

    updateLedger() {
      if (isSaved()) {
        savedMentions.push(...unsavedMentions.splice(0));
      }
    },

    tapWatch(action) {
      watchEvents.push({
        id: `watch-${watchEvents.length}`,
        codeId: getStore().codeId,
        action,
        occurredAt: getTrueNowMs(),
      });
    },

    /** Skipped where the app cannot cancel the change: see createSteadyClock. */
    changeClock(changeMs) {
      if (areWritesFailing || (changeMs > 0 && !isForeground())) {
        return;
      }
      // The system never fires a notification twice, but the fake would list it again.
      for (const {id, fireAtMs} of alertScheduler.notifications.values()) {
        if (fireAtMs <= clock.getNowMs()) {
          alertScheduler.notifications.delete(id);
        }
      }
      clock.setTime(clock.getNowMs() + changeMs);
      // The next tick of a timer on screen.
      app.steadyClock.getNowMs();
      clock.advance(0);
    },
  };
}
