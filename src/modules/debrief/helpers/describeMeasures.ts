import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Assessment, Measure, Measures, Metric, Metrics} from '../types';
import {
  FIRST_EPINEPHRINE_LIMIT_MS,
  FIRST_SHOCK_LIMIT_MS,
  MAX_EPINEPHRINE_INTERVAL_MS,
} from './calculateMetrics';

const {assessments, measures} = messages.debrief;

/** Offsets the floating-point error in products such as 0.57 * 100. */
const PERCENT_TOLERANCE = 1e-9;

/** With one of these, a null value means that the event is absent, not that its time is unknown. */
const ABSENT_EVENT_ASSESSMENTS: Assessment[] = [
  'missed',
  'otherRhythm',
  'noInitialRhythm',
  'earlyRosc',
];

type MeasureMessages = {
  title: string;
  met: string;
  missed: string;
};

/** Truncates as the log does, except that a duration over `limitMs` never reads as the limit. */
function formatAgainstLimit(durationMs: number, limitMs: number): string {
  return formatDuration(
    durationMs > limitMs
      ? Math.max(durationMs, limitMs + SECOND_MS)
      : durationMs,
  );
}

export function formatEpinephrineInterval(intervalMs: number): string {
  return formatAgainstLimit(intervalMs, MAX_EPINEPHRINE_INTERVAL_MS);
}

/** Rounds down, so that 79.9% never reads as 80%. */
function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100 + PERCENT_TOLERANCE)}%`;
}

function describeMeasure<Value>(
  {value, assessment}: Metric<Value>,
  measureMessages: MeasureMessages,
  formatValue: (value: Value) => string,
): Measure {
  return {
    title: measureMessages.title,
    value: value === null ? null : formatValue(value),
    assessment,
    verdict: {...assessments, ...measureMessages}[assessment],
  };
}

/** Reads "None" if the log has no such event at all. */
function describeFirstEvent(
  metric: Metric<number>,
  measureMessages: MeasureMessages,
  limitMs: number,
): Measure {
  const measure = describeMeasure(metric, measureMessages, offsetMs =>
    formatAgainstLimit(offsetMs, limitMs),
  );
  return ABSENT_EVENT_ASSESSMENTS.includes(metric.assessment)
    ? {...measure, value: measure.value ?? measures.none}
    : measure;
}

function describeFirstEpinephrine(metric: Metrics['firstEpinephrineMs']) {
  const {precedingShockCount: count} = metric;
  const {afterShock, otherRhythm} = measures.firstEpinephrine;
  const measureMessages = {
    ...measures.firstEpinephrine,
    otherRhythm: count ? formatMessage(afterShock, {count}) : otherRhythm,
  };
  return describeFirstEvent(
    metric,
    measureMessages,
    FIRST_EPINEPHRINE_LIMIT_MS,
  );
}

export function describeMeasures(metrics: Metrics): Measures {
  return {
    firstShockMs: describeFirstEvent(
      metrics.firstShockMs,
      measures.firstShock,
      FIRST_SHOCK_LIMIT_MS,
    ),
    firstEpinephrineMs: describeFirstEpinephrine(metrics.firstEpinephrineMs),
    compressionFraction: describeMeasure(
      metrics.compressionFraction,
      measures.compressionFraction,
      formatPercent,
    ),
    longestPauseMs: describeMeasure(
      metrics.longestPauseMs,
      measures.longestPause,
      formatDuration,
    ),
    epinephrineIntervalsMs: describeMeasure(
      metrics.epinephrineIntervalsMs,
      measures.epinephrineIntervals,
      intervalsMs => intervalsMs.map(formatEpinephrineInterval).join(', '),
    ),
  };
}

/** `1:31 (Within 2 min)`, or the verdict alone if there is no value. */
export function describeResult({value, verdict}: Measure): string {
  return value === null ? verdict : `${value} (${verdict})`;
}
