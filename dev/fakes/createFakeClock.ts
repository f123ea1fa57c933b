import type {Clock} from '@services/Clock';

type Timer = {dueAtMs: number; callback: () => void};

export type FakeClock = ReturnType<typeof createFakeClock>;

/** A clock that moves only when told to. */
export function createFakeClock(startMs: number) {
  const timers = new Set<Timer>();
  let nowMs = startMs;
  let monotonicOriginMs = startMs;

  function findNextTimer(untilMs: number): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAtMs <= untilMs && (!next || timer.dueAtMs < next.dueAtMs)) {
        next = timer;
      }
    }
    return next;
  }

  const clock: Clock = {
    getNowMs: () => nowMs,
    getMonotonicMs: () => nowMs - monotonicOriginMs,
    startTimer(delayMs, callback) {
      const timer = {dueAtMs: nowMs + Math.max(0, delayMs), callback};
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  return {
    ...clock,

    /** Lets `durationMs` pass, running each due timer at its own time. */
    advance(durationMs: number) {
      const untilMs = nowMs + durationMs;
      for (
        let timer = findNextTimer(untilMs);
        timer;
        timer = findNextTimer(untilMs)
      ) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
      }
      nowMs = untilMs;
    },

    /** Changes the reading as a user would: timers keep their remaining delay. */
    setTime(epochMs: number) {
      timers.forEach(timer => (timer.dueAtMs += epochMs - nowMs));
      monotonicOriginMs += epochMs - nowMs;
      nowMs = epochMs;
    },

    /** Drops every timer, as the end of the process does. */
    clearTimers: () => timers.clear(),
  };
}
