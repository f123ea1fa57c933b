import {formatMessage} from '@helpers/formatMessage';
import {MINUTE_MS} from '@helpers/timeUnits';
import type {Bed} from '@modules/beds/types';
import type {Alert} from '@services/AlertScheduler';
import type {Bag} from '../types';
import {getFinishAtMs} from './bagStatus';
import {describeFinishTime, getFlowMessages} from './describeBag';

/** One alert for each bag that is not paused, `warningMin` before it finishes. */
export function deriveBagAlerts(
  bags: readonly Bag[],
  beds: readonly Bed[],
  warningMin: number,
): Alert[] {
  return bags.flatMap(bag => {
    const bed = beds.find(({id}) => id === bag.bedId);
    const finishAtMs = getFinishAtMs(bag);
    if (!bed || finishAtMs === null || bag.rateMlH === 0) {
      return [];
    }
    const fireAtMs = finishAtMs - warningMin * MINUTE_MS;
    return {
      id: `bag:${bag.id}`,
      title: formatMessage(getFlowMessages(bag).alertTitle, {name: bag.name}),
      body: `${bed.label} · ${describeFinishTime(bag, fireAtMs)}`,
      fireAtMs,
      target: {
        screen: 'criticalCare',
        bedId: bed.id,
        tab: bag.kind === 'crrt' ? 'crrt' : 'drips',
      },
    };
  });
}
