import {
  INITIAL_CODE_STATE,
  reduceCodeState,
} from '@modules/codes/helpers/codeState';
import {findLast} from '@modules/codes/helpers/findLast';
import type {Code, CodeState, LogEvent} from '@modules/codes/types';
import type {Period} from '../types';
import {getOffsetMs} from './codeEvents';

function getPeriodKind({roscEvent, compressions}: CodeState): Period['kind'] {
  if (roscEvent) {
    return 'rosc';
  }
  if (compressions.status === 'running') {
    return 'compressions';
  }
  return compressions.status === 'paused' && compressions.cycleNumber > 0
    ? 'pause'
    : 'idle';
}

function clampOffset(offsetMs: number, {startMs, endMs}: Period): number {
  return Math.min(Math.max(offsetMs, startMs), endMs);
}

/**
 * When resuscitation stopped within `lastPeriod` of a code that ended in death.
 * A final pause is the end of the effort, unless treatment continued in it.
 */
function getEffortEndMs(
  code: Code,
  liveEvents: readonly LogEvent[],
  lastPeriod: Period,
): number {
  if (lastPeriod.kind === 'pause') {
    const treatment = findLast(
      liveEvents,
      ({type}) => type === 'shock' || type === 'drug',
    );
    return treatment ? getOffsetMs(code, treatment) : lastPeriod.startMs;
  }
  const {timeOfDeath} = code.details;
  return timeOfDeath && lastPeriod.kind === 'compressions'
    ? timeOfDeath.epochMs - code.startedAt.epochMs
    : lastPeriod.endMs;
}

/** Divides 0 to `durationMs` into consecutive, non-empty periods. */
export function getPeriods(
  code: Code,
  liveEvents: readonly LogEvent[],
  durationMs: number,
): Period[] {
  let period: Period = {kind: 'idle', startMs: 0, endMs: durationMs};
  const periods = [period];

  function startPeriod(kind: Period['kind'], offsetMs: number) {
    period.endMs = clampOffset(offsetMs, period);
    period = {kind, startMs: period.endMs, endMs: durationMs};
    periods.push(period);
  }

  let state = INITIAL_CODE_STATE;
  for (const event of liveEvents) {
    if (event.type === 'compressions' || event.type === 'rosc') {
      state = reduceCodeState(state, event);
      const kind = getPeriodKind(state);
      if (kind !== period.kind) {
        startPeriod(kind, getOffsetMs(code, event));
      }
    }
  }
  if (code.outcome === 'death') {
    startPeriod('idle', getEffortEndMs(code, liveEvents, period));
  }
  return periods.filter(({startMs, endMs}) => endMs > startMs);
}

export function getPeriodLengthsMs(
  periods: readonly Period[],
  kind: Period['kind'],
): number[] {
  return periods
    .filter(period => period.kind === kind)
    .map(({startMs, endMs}) => endMs - startMs);
}
