import {INTERVENTIONS} from '@modules/catalog/helpers/interventions';
import type {EventOfType, LogEvent} from '../types';
import {isVoided} from './eventPredicates';

const CAUSE_IDS = new Set(INTERVENTIONS.reversibleCause.map(({id}) => id));

/** The latest non-voided status of each reversible cause that has one, by catalog id. */
export function getCauseStatuses(events: readonly LogEvent[]) {
  const statuses = new Map<string, EventOfType<'observation'>>();
  for (const event of events) {
    if (
      event.type === 'observation' &&
      CAUSE_IDS.has(event.catalogId) &&
      !isVoided(event)
    ) {
      statuses.set(event.catalogId, event);
    }
  }
  return statuses;
}
