import {formatMinutes} from '@helpers/formatMinutes';
import type {Timestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import {getElapsedMs} from '../helpers/timers';

/** `Under 1 min`, `18 min` or `1 h 5 min`. */
export function formatCodeDuration(
  startedAt: Timestamp,
  endMs: number,
): string {
  const durationMs = getElapsedMs(startedAt.epochMs, endMs);
  return durationMs < MINUTE_MS
    ? messages.codeLog.underOneMinute
    : formatMinutes(Math.round(durationMs / MINUTE_MS));
}
