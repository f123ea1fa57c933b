import {useSubjectValue} from '@hooks/useSubjectValue';
import type {Bed} from '../types';
import {useBedStore} from './useBedStore';

export function useBeds(): readonly Bed[] {
  return useSubjectValue(useBedStore().beds$);
}

export function useSelectedBed(): Bed {
  return useSubjectValue(useBedStore().selectedBed$);
}
