import {createFakeClock} from '../fakes/createFakeClock';

const OFFSET_KEY = 'preview:clockOffsetMs';
const SYNC_INTERVAL_MS = 50;

/** Real time plus an adjustable offset that survives a reload. */
export function createPreviewClock() {
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  const clock = createFakeClock(Date.now() + offsetMs);

  function addOffset(durationMs: number) {
    offsetMs += durationMs;
    localStorage.setItem(OFFSET_KEY, String(offsetMs));
  }

  setInterval(
    () => clock.advance(Date.now() + offsetMs - clock.getNowMs()),
    SYNC_INTERVAL_MS,
  );

  return {
    getNowMs: clock.getNowMs,
    getMonotonicMs: clock.getMonotonicMs,
    startTimer: clock.startTimer,
    advance(durationMs: number) {
      addOffset(durationMs);
      clock.advance(durationMs);
    },
    setTime(epochMs: number) {
      addOffset(epochMs - clock.getNowMs());
      clock.setTime(epochMs);
    },
  };
}
