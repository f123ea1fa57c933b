import {getDrug} from '@modules/catalog/helpers/drugs';
import type {Settings} from '@modules/settings/types';
import type {CodeLog, CodeState, LogEvent} from '../types';
import {convertAmount, getAmount} from './amounts';
import {getNextDefaultDose} from './defaultAmounts';
import {
  getActiveMentions,
  isDefibrillation,
  isUnconfirmedOrder,
  isVoided,
} from './eventPredicates';
import {findLast} from './findLast';
import {getMergeWindowMs, ORDER_WINDOW_MS} from './mergeWindows';

/** True if a sheet's entry at `tappedAtMs` merges into `event`, a recent hands-free dose or shock. */
export function isAwaitingTap(event: LogEvent, tappedAtMs: number): boolean {
  const windowMs =
    event.type === 'drug' && isUnconfirmedOrder(event)
      ? ORDER_WINDOW_MS
      : getMergeWindowMs(event);
  return (
    tappedAtMs - event.occurredAt.epochMs <= windowMs &&
    getActiveMentions(event).every(
      ({source}) => source !== 'tap' && source !== 'backchart',
    )
  );
}

/**
 * The dose that a sheet offers, in the drug's unit: that of the event which the
 * tap confirms, because any other amount would change or double it; otherwise the next default.
 */
export function getPrefilledDose(
  state: CodeState,
  settings: Settings,
  drugId: string,
  tappedAtMs: number,
): number | null {
  const lastDose = state.lastDoses[drugId];
  if (!lastDose || !isAwaitingTap(lastDose, tappedAtMs)) {
    return getNextDefaultDose(state, settings, drugId);
  }
  const amount = getAmount(lastDose);
  return amount && convertAmount(amount, getDrug(drugId).unit);
}

/** The number of the shock that a tap at `tappedAtMs` logs or confirms. */
export function getShockNumber(
  {events, state}: CodeLog,
  tappedAtMs: number,
): number {
  const lastShock = findLast(
    events,
    event => isDefibrillation(event) && !isVoided(event),
  );
  return lastShock && isAwaitingTap(lastShock, tappedAtMs)
    ? state.shockCount
    : state.shockCount + 1;
}
