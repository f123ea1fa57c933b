import {BehaviorSubject, type Observable, type Subscription} from 'rxjs';
import {z} from 'zod';
import type {Code} from '@modules/codes/types';
import type {AppLifecycle} from '@services/AppLifecycle';
import type {Clock} from '@services/Clock';
import type {Repository} from '@storage/createRepository';

const OFFSET_KEY = 'clock/offsetMs';
/** A smaller difference between the two clocks is drift or jitter. */
const MIN_CLOCK_CHANGE_MS = 2000;

export type SteadyClock = ReturnType<typeof createSteadyClock>;

/**
 * The device clock plus an offset that cancels each change made to it during a
 * code, so that the code's timers and intervals stay true. The offset is stored,
 * and returns to 0 when the code ends.
 *
 * Two changes are not cancelled: one made while the app is not running, and a
 * forward one in the background, which cannot be told from device sleep.
 */
export function createSteadyClock(deviceClock: Clock, repository: Repository) {
  let offsetMs = repository.readRecord(OFFSET_KEY, z.int()) ?? 0;
  const offsetMs$ = new BehaviorSubject(offsetMs);
  /** The device clock minus the monotonic clock, at the last reading. */
  let originMs = deviceClock.getNowMs() - deviceClock.getMonotonicMs();
  let hasActiveCode = false;
  let isForeground = false;

  function publishOffset() {
    if (offsetMs === offsetMs$.value) {
      return;
    }
    if (offsetMs === 0) {
      repository.removeRecord(OFFSET_KEY);
    } else {
      repository.writeRecord(OFFSET_KEY, offsetMs);
    }
    offsetMs$.next(offsetMs);
  }

  function getNowMs(): number {
    const deviceNowMs = deviceClock.getNowMs();
    const changeMs = deviceNowMs - deviceClock.getMonotonicMs() - originMs;
    originMs += changeMs;
    const isClockChange =
      Math.abs(changeMs) >= MIN_CLOCK_CHANGE_MS &&
      (changeMs < 0 || isForeground);
    if (hasActiveCode && isClockChange) {
      offsetMs -= Math.round(changeMs);
      // Deferred, because the time is read during rendering and inside commands.
      deviceClock.startTimer(0, publishOffset);
    }
    return deviceNowMs + offsetMs;
  }

  return {
    getNowMs,
    getMonotonicMs: () => deviceClock.getMonotonicMs(),
    startTimer: (delayMs: number, callback: () => void) =>
      deviceClock.startTimer(delayMs, callback),
    /** This clock minus the device clock. */
    offsetMs$,

    /** Converts a past reading of the device clock. */
    convertDeviceTime(deviceTimeMs: number): number {
      return Math.min(getNowMs(), deviceTimeMs + offsetMs);
    },

    connectClock(
      activeCode$: Observable<Code | null>,
      {isForeground$}: AppLifecycle,
    ): Subscription {
      // Each handler reads the time first, so that a change is judged by the state in which it was made.
      const subscription = activeCode$.subscribe(code => {
        getNowMs();
        hasActiveCode = code !== null;
        offsetMs = hasActiveCode ? offsetMs : 0;
        publishOffset();
      });
      subscription.add(
        isForeground$.subscribe(value => {
          getNowMs();
          isForeground = value;
          publishOffset();
        }),
      );
      return subscription;
    },
  };
}
