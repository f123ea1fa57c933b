import type {Observable} from 'rxjs';

export type WatchLinkState = 'notPaired' | 'unreachable' | 'connected';

/** An unreliable channel: messages may be dropped, repeated or reordered. */
export interface WatchBridge {
  /** Emits the current state on subscription, then each change. */
  readonly linkState$: Observable<WatchLinkState>;
  /** Unvalidated JSON text from the watch. */
  readonly messages$: Observable<string>;
  /** Never throws. */
  send(message: string): void;
}
