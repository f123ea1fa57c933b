import {isNonShockableRhythm} from '@modules/catalog/helpers/rhythms';
import type {CodeState, LogEvent, Mention} from '../types';
import {isCompletion, isDefibrillation, isLateEntry} from './eventPredicates';

/**
 * True if `mention` of `event` restarts compressions: PEA, asystole or a
 * delivered defibrillation during a pending pulse check. During ROSC with no
 * check pending only a tap does, because speech may be about the earlier arrest.
 * `state` is the latest state before the mention.
 */
export function impliesCompressionStart(
  state: CodeState,
  event: LogEvent,
  mention: Mention,
): boolean {
  const isTrigger =
    event.type === 'rhythm'
      ? isNonShockableRhythm(event.rhythm)
      : isDefibrillation(event) && isCompletion(mention);
  const pauseEvent = state.isPulseCheckPending
    ? state.compressionsEvent
    : mention.source === 'tap' && state.roscEvent;
  if (!isTrigger || !pauseEvent || isLateEntry(mention)) {
    return false;
  }
  return (
    event.clockSegment > pauseEvent.clockSegment ||
    mention.occurredAt.epochMs >= pauseEvent.occurredAt.epochMs
  );
}
