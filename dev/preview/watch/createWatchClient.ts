import {BehaviorSubject} from 'rxjs';
import {parseMessage} from '@modules/watch/helpers/parseMessage';
import {stateMessageSchema, type WatchAction} from '@modules/watch/types';
import type {CancelTimer, Clock} from '@services/Clock';
import {
  applyMessage,
  createRequest,
  enqueueTap,
  INITIAL_WATCH_STATE,
} from './watchState';

const REPLY_TIMEOUT_MS = 2000;
const IDLE_DELAY_MS = 8000;
const TAP_LOCKOUT_MS = 2000;

type Dependencies = {
  clock: Clock;
  createId: () => string;
  send: (message: string) => void;
};

/** The watch's side of the protocol, and the reference for both native `WatchController`s. */
export function createWatchClient({clock, createId, send}: Dependencies) {
  const state$ = new BehaviorSubject(INITIAL_WATCH_STATE);
  const isPhoneReachable$ = new BehaviorSubject(true);
  /** Recently tapped actions, whose buttons ignore a second tap. */
  const lockedActions$ = new BehaviorSubject<readonly WatchAction[]>([]);
  let isAwaitingReply = false;
  let cancelSync: CancelTimer | undefined;

  function startSync() {
    cancelSync?.();
    isAwaitingReply = true;
    cancelSync = clock.startTimer(REPLY_TIMEOUT_MS, () => {
      isPhoneReachable$.next(!isAwaitingReply);
      const isIdle = !isAwaitingReply && state$.value.queue.length === 0;
      cancelSync = clock.startTimer(isIdle ? IDLE_DELAY_MS : 0, startSync);
    });
    send(JSON.stringify(createRequest(state$.value, clock.getNowMs())));
  }

  return {
    state$,
    isPhoneReachable$,
    lockedActions$,
    /** Sends a request now, and repeats it until the next call. */
    startSync,

    receiveMessage(text: string) {
      const message = parseMessage(text, stateMessageSchema);
      if (!message) {
        return;
      }
      state$.next(applyMessage(state$.value, message, clock.getNowMs()));
      if (message.requestSentAt === null) {
        startSync();
      } else {
        isAwaitingReply = false;
        isPhoneReachable$.next(true);
      }
    },

    tapAction(action: WatchAction) {
      if (lockedActions$.value.includes(action)) {
        return;
      }
      lockedActions$.next([...lockedActions$.value, action]);
      clock.startTimer(TAP_LOCKOUT_MS, () =>
        lockedActions$.next(
          lockedActions$.value.filter(other => other !== action),
        ),
      );
      const tap = {id: createId(), action};
      state$.next(enqueueTap(state$.value, tap, clock.getNowMs()));
      startSync();
    },
  };
}
