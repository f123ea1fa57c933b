import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import {
  isNonShockableRhythm,
  isShockableRhythm,
} from '@modules/catalog/helpers/rhythms';
import {
  isDefibrillation,
  isUnconfirmedOrder,
  isVoided,
} from '@modules/codes/helpers/eventPredicates';
import type {Code, CodeLog, EventOfType, LogEvent} from '@modules/codes/types';

const ADVANCED_AIRWAY_IDS = ['intubation', 'supraglottic', 'surgicalAirway'];

export function getLiveEvents({events}: CodeLog): LogEvent[] {
  return events.filter(event => !isVoided(event));
}

/** Negative for an event before the start. */
export function getOffsetMs(code: Code, event: LogEvent): number {
  return event.occurredAt.epochMs - code.startedAt.epochMs;
}

/** An active code lasts until `nowMs`. */
export function getDurationMs(code: Code, nowMs: number): number {
  return Math.max(0, (code.endedAt?.epochMs ?? nowMs) - code.startedAt.epochMs);
}

export function isEpinephrineBolus(event: LogEvent): boolean {
  return (
    event.type === 'drug' &&
    event.catalogId === EPINEPHRINE_ID &&
    !event.isInfusion
  );
}

export function isAdvancedAirway(event: LogEvent): boolean {
  return (
    event.type === 'airway' && ADVANCED_AIRWAY_IDS.includes(event.catalogId)
  );
}

/** The first arrest rhythm, unless a delivered defibrillation or ROSC precedes it. */
export function findInitialRhythm(
  liveEvents: readonly LogEvent[],
): EventOfType<'rhythm'> | null {
  const first = liveEvents.find(event =>
    event.type === 'rhythm'
      ? isShockableRhythm(event.rhythm) || isNonShockableRhythm(event.rhythm)
      : event.type === 'rosc' ||
        (isDefibrillation(event) && !isUnconfirmedOrder(event)),
  );
  return first?.type === 'rhythm' ? first : null;
}

/** The events of each arrest. Events during ROSC belong to none. */
export function groupByArrest(liveEvents: readonly LogEvent[]): LogEvent[][] {
  let current: LogEvent[] | null = [];
  const arrests = [current];
  for (const event of liveEvents) {
    if (event.type === 'rosc') {
      current = null;
    } else if (event.isRearrest) {
      current = [];
      arrests.push(current);
    }
    current?.push(event);
  }
  return arrests;
}
