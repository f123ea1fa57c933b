import type {Timestamp} from '@helpers/timestamp';
import type {CodeLog, EventOfType, LogEvent} from '../types';
import {
  isDefibrillation,
  isUnconfirmedOrder,
  isVoided,
} from './eventPredicates';
import {findLast} from './findLast';

export const AIRWAY_CONFIRMATION_ID = 'tubeConfirmation';

const ADVANCED_AIRWAY_IDS = ['intubation', 'supraglottic', 'surgicalAirway'];

/** Something that a code sheet requires and the log lacks. */
export type ChartGap = {
  kind: 'initialRhythm' | 'airwayConfirmation';
  /** The earliest time at which it can have happened. */
  earliestAt: Timestamp;
};

function isCharted(event: LogEvent): boolean {
  return !isVoided(event) && !isUnconfirmedOrder(event);
}

/** The first rhythm, unless a defibrillation or ROSC precedes it. */
export function findInitialRhythm(
  events: readonly LogEvent[],
): EventOfType<'rhythm'> | null {
  const first = events.find(
    event =>
      isCharted(event) &&
      (event.type === 'rhythm' ||
        event.type === 'rosc' ||
        isDefibrillation(event)),
  );
  return first?.type === 'rhythm' ? first : null;
}

function findUnconfirmedAirway(events: readonly LogEvent[]): LogEvent | null {
  const last = findLast(
    events,
    event =>
      isCharted(event) &&
      event.type === 'airway' &&
      [...ADVANCED_AIRWAY_IDS, AIRWAY_CONFIRMATION_ID].includes(
        event.catalogId,
      ),
  );
  return last?.type === 'airway' && last.catalogId !== AIRWAY_CONFIRMATION_ID
    ? last
    : null;
}

/** An active code has no gaps: its recorder can still log them as they happen. */
export function findChartGaps({code, events}: CodeLog): ChartGap[] {
  if (code.status === 'active') {
    return [];
  }
  const gaps: ChartGap[] = [];
  if (!findInitialRhythm(events)) {
    gaps.push({kind: 'initialRhythm', earliestAt: code.startedAt});
  }
  const airway = findUnconfirmedAirway(events);
  if (airway) {
    gaps.push({kind: 'airwayConfirmation', earliestAt: airway.occurredAt});
  }
  return gaps;
}
