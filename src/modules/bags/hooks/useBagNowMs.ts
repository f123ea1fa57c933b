import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {getFinishAtMs} from '../helpers/bagStatus';
import type {Bag} from '../types';

/** The current time. It ticks exactly when the bag's displayed minutes change. */
export function useBagNowMs(bag: Bag): number {
  return useNowMs(MINUTE_MS, getFinishAtMs(bag) ?? 0);
}
