import {formatDuration} from '@helpers/formatDuration';
import {SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Measure, Measures, Metric, Metrics} from '../types';
import {
  FIRST_EPINEPHRINE_LIMIT_MS,
  FIRST_SHOCK_LIMIT_MS,
  MAX_EPINEPHRINE_INTERVAL_MS,
} from './calculateMetrics';

const {assessments, measures} = messages.debrief;

/** Offsets the floating-point error in products such as 0.57 * 100. */
const PERCENT_TOLERANCE = 1e-9;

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

export function describeMeasures(metrics: Metrics): Measures {
  return {
    firstShockMs: describeMeasure(
      metrics.firstShockMs,
      measures.firstShock,
      offsetMs => formatAgainstLimit(offsetMs, FIRST_SHOCK_LIMIT_MS),
    ),
    firstEpinephrineMs: describeMeasure(
      metrics.firstEpinephrineMs,
      measures.firstEpinephrine,
      offsetMs => formatAgainstLimit(offsetMs, FIRST_EPINEPHRINE_LIMIT_MS),
    ),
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
