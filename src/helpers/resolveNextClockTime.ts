import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import {HOUR_MS} from './timeUnits';

/** The first instant from `earliestMs` at which the clock shows the hour and minute of `time`. */
export function resolveNextClockTime(time: Date, earliestMs: number): Date {
  const clockTime = {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  };
  const sameDay = set(earliestMs, clockTime);
  if (sameDay.getTime() >= earliestMs) {
    return sameDay;
  }
  // One hour occurs twice on the night that daylight saving ends.
  const repeated = new Date(sameDay.getTime() + HOUR_MS);
  const isRepeatedHour = repeated.getHours() === clockTime.hours;
  return isRepeatedHour && repeated.getTime() >= earliestMs
    ? repeated
    : set(addDays(earliestMs, 1), clockTime);
}
