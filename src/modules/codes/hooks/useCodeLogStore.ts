import {useMemo} from 'react';
import type {CodeLogStore} from '../observables/createCodeLogStore';
import {useCodeStore} from './useCodeStore';

/**
 * Opens a code for as long as the caller is mounted. Null if it was deleted
 * before, or is unreadable. Read it with `useSubjectSelector(store.log$, ...)`.
 */
export function useCodeLogStore(codeId: string): CodeLogStore | null {
  const codeStore = useCodeStore();
  return useMemo(() => codeStore.openCode(codeId), [codeStore, codeId]);
}
