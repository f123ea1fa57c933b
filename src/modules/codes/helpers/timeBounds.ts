import {formatMessage} from '@helpers/formatMessage';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {createTimestamp, type Timestamp} from '@helpers/timestamp';
import {HOUR_MS, SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Code, CodeLog, LogEvent, Result, TimeBounds} from '../types';
import {isClinical, isVoided} from './eventPredicates';

/** Limits a mistaken pick, which would otherwise resolve to the day before. */
const MAX_START_SHIFT_MS = 3 * HOUR_MS;

function getLater(first: Timestamp, second: Timestamp): Timestamp {
  return second.epochMs > first.epochMs ? second : first;
}

/** From the start of the code to its end, or to now while it is active. */
export function getEventBounds(code: Code, nowMs: number): TimeBounds {
  return {
    earliest: code.startedAt,
    latest: code.endedAt ?? getLater(code.startedAt, createTimestamp(nowMs)),
  };
}

/** The "Compressions started" event of Start Code, while it is still at the start. */
export function findOpeningEvent({code, events}: CodeLog) {
  return events.find(
    event =>
      event.sequence === 0 &&
      event.type === 'compressions' &&
      event.occurredAt.epochMs === code.startedAt.epochMs,
  );
}

function isInsideCode(event: LogEvent): boolean {
  return (
    !isVoided(event) &&
    isClinical(event) &&
    !event.reviewReasons.includes('outsideCode')
  );
}

/** The start can move earlier, or later as far as the first other clinical event. */
export function getStartBounds(log: CodeLog, nowMs: number): TimeBounds {
  const {code, events} = log;
  const openingEvent = findOpeningEvent(log);
  const firstEvent = events.find(
    event => event !== openingEvent && isInsideCode(event),
  );
  return {
    earliest: createTimestamp(code.startedAt.epochMs - MAX_START_SHIFT_MS),
    latest: getLater(
      code.startedAt,
      firstEvent?.occurredAt ?? getEventBounds(code, nowMs).latest,
    ),
  };
}

/** The end lies between the last clinical event and now. */
export function getEndBounds(log: CodeLog, nowMs: number): TimeBounds {
  const earliest = log.events
    .filter(isInsideCode)
    .map(event => event.occurredAt)
    .reduce(getLater, log.code.startedAt);
  return {earliest, latest: getLater(earliest, createTimestamp(nowMs))};
}

export function formatBoundsError({earliest, latest}: TimeBounds): string {
  return formatMessage(messages.codes.errors.timeOutOfBounds, {
    earliest: formatClockTimeWithSeconds(earliest),
    latest: formatClockTimeWithSeconds(latest),
  });
}

/** Returns null unless `timeMs` is within `bounds` when both are truncated to `precisionMs`. */
export function clampToBounds(
  timeMs: number,
  {earliest, latest}: TimeBounds,
  precisionMs: number,
): number | null {
  const truncateTime = (epochMs: number) => Math.floor(epochMs / precisionMs);
  return truncateTime(timeMs) >= truncateTime(earliest.epochMs) &&
    truncateTime(timeMs) <= truncateTime(latest.epochMs)
    ? Math.min(Math.max(timeMs, earliest.epochMs), latest.epochMs)
    : null;
}

/** Checks `timeMs` to the second. The result keeps the code's UTC offset if the device has since changed zone. */
export function validateTime(
  timeMs: number,
  bounds: TimeBounds,
): Result<Timestamp> {
  const epochMs = clampToBounds(timeMs, bounds, SECOND_MS);
  if (epochMs === null) {
    return {error: formatBoundsError(bounds)};
  }
  const {utcOffsetMin} = bounds.earliest;
  return {
    value:
      utcOffsetMin === bounds.latest.utcOffsetMin
        ? {epochMs, utcOffsetMin}
        : createTimestamp(epochMs),
  };
}
