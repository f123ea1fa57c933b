import type {ProcedureTimer, StoredEvent} from '../types';
import {isVoided} from './eventPredicates';

/** Voiding the event of a timer's start hides the timer, and voiding that of its stop resumes it. */
export function getEffectiveTimers(
  timers: readonly ProcedureTimer[],
  eventsById: ReadonlyMap<string, StoredEvent>,
): ProcedureTimer[] {
  function isEventVoided(eventId: string | null): boolean {
    const event = eventId === null ? undefined : eventsById.get(eventId);
    return event !== undefined && isVoided(event);
  }

  return timers
    .filter(timer => !isEventVoided(timer.id))
    .map(timer =>
      isEventVoided(timer.stopEventId)
        ? {...timer, pausedAt: null, stopEventId: null}
        : timer,
    );
}
