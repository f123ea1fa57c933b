import {BehaviorSubject} from 'rxjs';
import type {CancelTimer, Clock} from '@services/Clock';

const RETRY_DELAY_MS = 1000;

type PendingWrite = {key: string; execute: () => void};

/**
 * Executes writes synchronously and in order. After a failure, later writes
 * wait behind the failed one, so storage always holds a prefix of the history.
 */
export function createWriteQueue(clock: Clock) {
  const unsavedKeys$ = new BehaviorSubject<ReadonlySet<string>>(new Set());
  const pendingWrites: PendingWrite[] = [];
  let cancelRetry: CancelTimer | undefined;

  function publishUnsavedKeys() {
    if (pendingWrites.length > 0 || unsavedKeys$.value.size > 0) {
      unsavedKeys$.next(new Set(pendingWrites.map(write => write.key)));
    }
  }

  function flushWrites() {
    cancelRetry?.();
    try {
      while (pendingWrites[0]) {
        pendingWrites[0].execute();
        pendingWrites.shift();
      }
    } catch {
      cancelRetry = clock.startTimer(RETRY_DELAY_MS, flushWrites);
    }
    publishUnsavedKeys();
  }

  return {
    unsavedKeys$,
    enqueueWrite(write: PendingWrite) {
      pendingWrites.push(write);
      flushWrites();
    },
    discardWrites() {
      pendingWrites.length = 0;
      flushWrites();
    },
  };
}
