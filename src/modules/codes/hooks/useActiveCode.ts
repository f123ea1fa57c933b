import {useSubjectValue} from '@hooks/useSubjectValue';
import type {Code} from '../types';
import {useCodeStore} from './useCodeStore';

export function useActiveCode(): Code | null {
  return useSubjectValue(useCodeStore().activeCode$);
}
