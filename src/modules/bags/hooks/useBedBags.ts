import {useMemo} from 'react';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {sortBagsByUrgency} from '../helpers/bagStatus';
import type {Bag, BagKind} from '../types';
import {useBagStore} from './useBagStore';

/** The bed's bags of `kind`, or of every kind, soonest finished first. */
export function useBedBags(bedId: string, kind?: BagKind): readonly Bag[] {
  const bags = useSubjectValue(useBagStore().bags$);
  return useMemo(
    () =>
      sortBagsByUrgency(
        bags.filter(
          bag => bag.bedId === bedId && bag.kind === (kind ?? bag.kind),
        ),
      ),
    [bags, bedId, kind],
  );
}
