import {BehaviorSubject, map, Subject} from 'rxjs';
import type {Clock} from '@services/Clock';
import type {WatchBridge} from '@services/WatchBridge';
import {createWatchClient} from './createWatchClient';

export type SimulatedWatch = ReturnType<typeof createSimulatedWatch>;

/** A watch for the preview, linked to the phone's `bridge` while `isConnected$` is true. */
export function createSimulatedWatch({
  clock,
  createId,
}: {
  clock: Clock;
  createId: () => string;
}) {
  const isConnected$ = new BehaviorSubject(true);
  const messages$ = new Subject<string>();

  function transmitMessage(deliverMessage: () => void) {
    if (isConnected$.value) {
      queueMicrotask(deliverMessage);
    }
  }

  const client = createWatchClient({
    clock,
    createId,
    send: message => transmitMessage(() => messages$.next(message)),
  });
  const bridge: WatchBridge = {
    linkState$: isConnected$.pipe(
      map(isConnected => (isConnected ? 'connected' : 'unreachable')),
    ),
    messages$,
    send: message => transmitMessage(() => client.receiveMessage(message)),
  };

  return {
    bridge,
    client,
    clock,
    isConnected$,
    setConnected(isConnected: boolean) {
      isConnected$.next(isConnected);
      client.isPhoneReachable$.next(isConnected);
    },
  };
}
