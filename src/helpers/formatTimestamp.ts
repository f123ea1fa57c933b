import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {messages} from '@locales/messages';
import type {Timestamp} from './timestamp';
import {MINUTE_MS} from './timeUnits';

/** The wall-clock reading at the stored offset, as `YYYY-MM-DDTHH:mm:ss.sssZ`. */
function formatWallClock({epochMs, utcOffsetMin}: Timestamp): string {
  return new Date(epochMs + utcOffsetMin * MINUTE_MS).toISOString();
}

/** `03:12` */
export function formatClockTime(timestamp: Timestamp): string {
  return formatWallClock(timestamp).slice(11, 16);
}

/** `03:12:08` */
export function formatClockTimeWithSeconds(timestamp: Timestamp): string {
  return formatWallClock(timestamp).slice(11, 19);
}

/** `2027-01-07` */
export function formatIsoDate(timestamp: Timestamp): string {
  return formatWallClock(timestamp).slice(0, 10);
}

/** `Today`, `Yesterday`, `Tomorrow` or `Thursday, 7 January`, with the year if it differs. */
export function formatDay(timestamp: Timestamp, nowMs: number): string {
  const day = parseISO(formatIsoDate(timestamp));
  switch (differenceInCalendarDays(day, nowMs)) {
    case -1:
      return messages.common.yesterday;
    case 0:
      return messages.common.today;
    case 1:
      return messages.common.tomorrow;
    default:
      return day.getFullYear() === new Date(nowMs).getFullYear()
        ? format(day, 'EEEE, d MMMM')
        : format(day, 'd MMMM yyyy');
  }
}
