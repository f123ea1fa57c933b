import {MINUTE_MS} from '@helpers/timeUnits';
import {
  isNonShockableRhythm,
  isShockableRhythm,
} from '@modules/catalog/helpers/rhythms';
import type {Rhythm} from '@modules/catalog/types';
import {
  isDefibrillation,
  isUnconfirmedOrder,
} from '@modules/codes/helpers/eventPredicates';
import {LONG_PAUSE_MS} from '@modules/codes/helpers/timers';
import type {CodeLog, LogEvent} from '@modules/codes/types';
import type {Assessment, Metric, Metrics, Period} from '../types';
import {
  findInitialRhythm,
  getDurationMs,
  getLiveEvents,
  getOffsetMs,
  groupByArrest,
  isEpinephrineBolus,
} from './codeEvents';
import {getPeriodLengthsMs, getPeriods} from './getPeriods';

export const FIRST_SHOCK_LIMIT_MS = 2 * MINUTE_MS;
export const FIRST_EPINEPHRINE_LIMIT_MS = 5 * MINUTE_MS;
export const MAX_EPINEPHRINE_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_EPINEPHRINE_INTERVAL_MS = 3 * MINUTE_MS;
const MIN_COMPRESSION_FRACTION = 0.8;

type Context = {
  log: CodeLog;
  liveEvents: LogEvent[];
  periods: Period[];
  durationMs: number;
};

type FirstEventRule = {
  isMatch: (event: LogEvent) => boolean;
  isIndicated: (initialRhythm: Rhythm) => boolean;
  limitMs: number;
};

function assessTarget(isMet: boolean): Assessment {
  return isMet ? 'met' : 'missed';
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureFirstEvent(
  {log, liveEvents, periods, durationMs}: Context,
  {isMatch, isIndicated, limitMs}: FirstEventRule,
): Metric<number> {
  const matches = liveEvents.filter(isMatch);
  const firstGiven = matches.find(event => !isUnconfirmedOrder(event));
  const value = firstGiven ? getOffsetMs(log.code, firstGiven) : null;
  if (value !== null && (value < 0 || value > durationMs)) {
    return {value: null, assessment: 'outsideCode'};
  }
  if (matches[0] !== firstGiven) {
    return {value, assessment: 'unconfirmedOrder'};
  }
  const initialRhythm = findInitialRhythm(liveEvents);
  if (!initialRhythm) {
    return {value, assessment: 'noInitialRhythm'};
  }
  if (!isIndicated(initialRhythm.rhythm)) {
    return {value, assessment: 'otherRhythm'};
  }
  const roscMs = periods.find(({kind}) => kind === 'rosc')?.startMs ?? Infinity;
  if (roscMs <= limitMs && roscMs < (value ?? Infinity)) {
    return {value, assessment: 'earlyRosc'};
  }
  if (value === null) {
    return {value, assessment: durationMs > limitMs ? 'missed' : 'notLogged'};
  }
  return {value, assessment: assessTarget(value <= limitMs)};
}

function measureFirstEpinephrine(
  context: Context,
): Metrics['firstEpinephrineMs'] {
  const givenEvents = context.liveEvents.filter(
    event => !isUnconfirmedOrder(event),
  );
  const doseIndex = Math.max(0, givenEvents.findIndex(isEpinephrineBolus));
  return {
    ...measureFirstEvent(context, {
      isMatch: isEpinephrineBolus,
      isIndicated: isNonShockableRhythm,
      limitMs: FIRST_EPINEPHRINE_LIMIT_MS,
    }),
    precedingShockCount: givenEvents
      .slice(0, doseIndex)
      .filter(isDefibrillation).length,
  };
}

export function isEpinephrineIntervalMet(intervalMs: number): boolean {
  return (
    intervalMs >= MIN_EPINEPHRINE_INTERVAL_MS &&
    intervalMs <= MAX_EPINEPHRINE_INTERVAL_MS
  );
}

function measureEpinephrineIntervals({liveEvents}: Context): Metric<number[]> {
  const dosesByArrest = groupByArrest(liveEvents).map(events =>
    events.filter(isEpinephrineBolus),
  );
  const intervalsMs = dosesByArrest.flatMap(doses => {
    const timesMs = doses
      .filter(dose => !isUnconfirmedOrder(dose))
      .map(dose => dose.occurredAt.epochMs);
    return timesMs
      .slice(1)
      .map((timeMs, index) => timeMs - (timesMs[index] ?? timeMs));
  });
  const value = intervalsMs.length > 0 ? intervalsMs : null;
  if (dosesByArrest.some(doses => doses.some(isUnconfirmedOrder))) {
    return {value, assessment: 'unconfirmedOrder'};
  }
  return {
    value,
    assessment: value
      ? assessTarget(value.every(isEpinephrineIntervalMet))
      : 'tooFewDoses',
  };
}

/** Without a logged pause, a code would score 100% for what nobody recorded. */
function findMissingCompressionData({
  log,
  periods,
}: Context): Assessment | null {
  if (!periods.some(({kind}) => kind === 'compressions')) {
    return 'noCompressions';
  }
  if (!periods.some(({kind}) => kind === 'pause')) {
    return 'noPauses';
  }
  return log.code.outcome === 'rosc' && log.state.roscEvent === null
    ? 'roscNotLogged'
    : null;
}

function measureCompressions(
  context: Context,
): Pick<Metrics, 'compressionFraction' | 'longestPauseMs'> {
  const assessment = findMissingCompressionData(context);
  if (assessment) {
    const metric = {value: null, assessment};
    return {compressionFraction: metric, longestPauseMs: metric};
  }
  const {periods} = context;
  const compressionMs = sumValues(getPeriodLengthsMs(periods, 'compressions'));
  const pausesMs = getPeriodLengthsMs(periods, 'pause');
  const delayMs = periods[0]?.kind === 'idle' ? periods[0].endMs : 0;
  const fraction =
    compressionMs / (delayMs + compressionMs + sumValues(pausesMs));
  const longestMs = Math.max(...pausesMs);
  return {
    compressionFraction: {
      value: fraction,
      assessment: assessTarget(fraction >= MIN_COMPRESSION_FRACTION),
    },
    longestPauseMs: {
      value: longestMs,
      assessment: assessTarget(longestMs < LONG_PAUSE_MS),
    },
  };
}

/** Targets are compared in milliseconds. docs/debrief.md defines each metric. */
export function calculateMetrics(log: CodeLog, nowMs: number): Metrics {
  const liveEvents = getLiveEvents(log);
  if (liveEvents.some(({clockSegment}) => clockSegment > 0)) {
    const metric = {value: null, assessment: 'clockChanged'} as const;
    return {
      firstShockMs: metric,
      firstEpinephrineMs: metric,
      epinephrineIntervalsMs: metric,
      compressionFraction: metric,
      longestPauseMs: metric,
    };
  }
  const durationMs = getDurationMs(log.code, nowMs);
  const periods = getPeriods(log.code, liveEvents, durationMs);
  const context = {log, liveEvents, periods, durationMs};
  return {
    firstShockMs: measureFirstEvent(context, {
      isMatch: isDefibrillation,
      isIndicated: isShockableRhythm,
      limitMs: FIRST_SHOCK_LIMIT_MS,
    }),
    firstEpinephrineMs: measureFirstEpinephrine(context),
    epinephrineIntervalsMs: measureEpinephrineIntervals(context),
    ...measureCompressions(context),
  };
}
