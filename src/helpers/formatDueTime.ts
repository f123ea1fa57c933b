import {isSameDay} from 'date-fns/isSameDay';
import {formatClockTime, formatDay} from './formatTimestamp';
import {createTimestamp} from './timestamp';

/** `06:00` today, otherwise `Tomorrow 06:00`, in the device's current time zone. */
export function formatDueTime(epochMs: number, nowMs: number): string {
  const timestamp = createTimestamp(epochMs);
  return isSameDay(epochMs, nowMs)
    ? formatClockTime(timestamp)
    : `${formatDay(timestamp, nowMs)} ${formatClockTime(timestamp)}`;
}
