import {BehaviorSubject, Subject} from 'rxjs';
import type {WatchBridge, WatchLinkState} from '@services/WatchBridge';

/** The native module in modules/watch-link, identical on iOS and Android. */
export type WatchLinkModule = {
  addListener(
    eventName: 'onLinkState',
    listener: (event: {linkState: WatchLinkState}) => void,
  ): unknown;
  addListener(
    eventName: 'onMessage',
    listener: (event: {message: string}) => void,
  ): unknown;
  /** Opens the link, and emits `onLinkState` once the state is known. */
  start(): void;
  /** Best effort: a failed delivery is not reported. */
  send(message: string): void;
};

export function createWatchBridge(watchLink: WatchLinkModule): WatchBridge {
  const linkState$ = new BehaviorSubject<WatchLinkState>('notPaired');
  const messages$ = new Subject<string>();

  watchLink.addListener('onLinkState', event =>
    linkState$.next(event.linkState),
  );
  watchLink.addListener('onMessage', event => messages$.next(event.message));
  watchLink.start();

  return {
    linkState$,
    messages$,
    send(message) {
      try {
        watchLink.send(message);
      } catch {
        // Equivalent to a dropped message, which the watch's next request repairs.
      }
    },
  };
}
