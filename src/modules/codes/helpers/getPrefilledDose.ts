import {getDrug} from '@modules/catalog/helpers/drugs';
import type {Settings} from '@modules/settings/types';
import type {CodeState} from '../types';
import {convertAmount, getAmount} from './amounts';
import {getNextDefaultDose} from './defaultAmounts';
import {isUnconfirmedOrder} from './eventPredicates';
import {ORDER_WINDOW_MS} from './findMergeTarget';

/**
 * The dose that a sheet offers, in the drug's unit. A tap at `tappedAtMs`
 * completes an open order, so it offers that order's dose and not the next default.
 */
export function getPrefilledDose(
  state: CodeState,
  settings: Settings,
  drugId: string,
  tappedAtMs: number,
): number | null {
  const lastDose = state.lastDoses[drugId];
  if (
    !lastDose ||
    !isUnconfirmedOrder(lastDose) ||
    tappedAtMs - lastDose.occurredAt.epochMs > ORDER_WINDOW_MS
  ) {
    return getNextDefaultDose(state, settings, drugId);
  }
  const amount = getAmount(lastDose);
  return amount && convertAmount(amount, getDrug(drugId).unit);
}
