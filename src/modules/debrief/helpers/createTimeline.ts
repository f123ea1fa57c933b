import {isUnconfirmedOrder} from '@modules/codes/helpers/eventPredicates';
import type {CodeLog, LogEvent} from '@modules/codes/types';
import type {MarkerLane, Timeline} from '../types';
import {
  getDurationMs,
  getLiveEvents,
  getOffsetMs,
  isEpinephrineBolus,
} from './codeEvents';
import {getPeriods} from './getPeriods';

function getLane(event: LogEvent): MarkerLane | null {
  switch (event.type) {
    case 'shock':
      return 'shocks';
    case 'drug':
      return isEpinephrineBolus(event) ? 'epinephrine' : 'drugs';
    case 'airway':
    case 'access':
    case 'fluid':
    case 'procedure':
      return 'other';
    default:
      return null;
  }
}

/** An event outside the code is placed at the nearer end. */
export function createTimeline(log: CodeLog, nowMs: number): Timeline {
  const liveEvents = getLiveEvents(log);
  const durationMs = getDurationMs(log.code, nowMs);
  const markers: Timeline['markers'] = {
    shocks: [],
    epinephrine: [],
    drugs: [],
    other: [],
  };
  for (const event of liveEvents) {
    const lane = getLane(event);
    if (lane) {
      const offsetMs = getOffsetMs(log.code, event);
      markers[lane].push({
        offsetMs: Math.min(Math.max(offsetMs, 0), durationMs),
        isUnconfirmed: isUnconfirmedOrder(event),
      });
    }
  }
  return {
    durationMs,
    periods: getPeriods(log.code, liveEvents, durationMs),
    markers,
  };
}
