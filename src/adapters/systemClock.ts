import type {Clock} from '@services/Clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, Math.max(0, delayMs));
    return () => clearTimeout(timerId);
  },
};
