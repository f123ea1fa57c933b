import type {Timestamp} from '@helpers/timestamp';
import {isUnconfirmedOrder} from '@modules/codes/helpers/eventPredicates';
import {findLast} from '@modules/codes/helpers/findLast';
import type {CodeLog, LogEvent} from '@modules/codes/types';
import {findInitialRhythm, getLiveEvents, isAdvancedAirway} from './codeEvents';

export const AIRWAY_CONFIRMATION_ID = 'tubeConfirmation';

/** Something that a code sheet requires and the log lacks. */
export type ChartGap = {
  kind: 'initialRhythm' | 'airwayConfirmation';
  /** The earliest time at which it can have happened. */
  earliestAt: Timestamp;
};

function isAirwayConfirmation(event: LogEvent): boolean {
  return event.type === 'airway' && event.catalogId === AIRWAY_CONFIRMATION_ID;
}

function findUnconfirmedAirway(events: readonly LogEvent[]): LogEvent | null {
  const last = findLast(
    events,
    event =>
      !isUnconfirmedOrder(event) &&
      (isAdvancedAirway(event) || isAirwayConfirmation(event)),
  );
  return last && isAdvancedAirway(last) ? last : null;
}

/** An active code has no gaps: its recorder can still log them as they happen. */
export function findChartGaps(log: CodeLog): ChartGap[] {
  const {code} = log;
  if (code.status === 'active') {
    return [];
  }
  const events = getLiveEvents(log);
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
