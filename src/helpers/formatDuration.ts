import {millisecondsToSeconds} from 'date-fns/millisecondsToSeconds';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1:18`, or `1:02:05` from one hour. A negative duration is `0:00`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = millisecondsToSeconds(Math.max(0, durationMs));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** An offset from the start of a code: `formatDuration` with two minute digits. */
export function formatOffset(offsetMs: number): string {
  return formatDuration(offsetMs).padStart('00:00'.length, '0');
}
