import {useEffect, useState} from 'react';
import {filter} from 'rxjs';
import type {Code, CodeCounts} from '../types';
import {useCodeStore} from './useCodeStore';

/** For a row of the Codes list, keyed by `code.id`: the counts are read when the row mounts. */
export function useCodeCounts(code: Code): CodeCounts | null {
  const codeStore = useCodeStore();
  const [counts, setCounts] = useState(() => codeStore.readCodeCounts(code));

  useEffect(() => {
    const subscription = codeStore.changedCodeIds$
      .pipe(filter(codeId => codeId === code.id))
      .subscribe(() => setCounts(codeStore.readCodeCounts(code)));
    return () => subscription.unsubscribe();
  }, [codeStore, code]);

  return counts;
}
