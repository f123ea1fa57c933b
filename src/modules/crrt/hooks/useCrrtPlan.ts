import {useMemo} from 'react';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {createEmptyPlan} from '../helpers/planTransitions';
import type {CrrtPlan} from '../types';
import {useCrrtStore} from './useCrrtStore';

export function useCrrtPlan(bedId: string): CrrtPlan {
  const savedPlan = useSubjectSelector(useCrrtStore().plans$, plans =>
    plans.find(plan => plan.id === bedId),
  );
  return useMemo(() => savedPlan ?? createEmptyPlan(bedId), [savedPlan, bedId]);
}
