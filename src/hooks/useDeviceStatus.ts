import {useEffect, useReducer, useState} from 'react';
import {catchError, defer, EMPTY, filter, switchMap} from 'rxjs';
import {useServices} from './useServices';

/**
 * Reads a status that the user can change in the system settings: now, on each
 * return to the foreground, and on the returned refresh call. It is undefined
 * until a read succeeds. `readStatus` must be memoized.
 */
export function useDeviceStatus<Status>(readStatus: () => Promise<Status>) {
  const {appLifecycle} = useServices();
  const [status, setStatus] = useState<Status>();
  const [refreshCount, refreshStatus] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    const subscription = appLifecycle.isForeground$
      .pipe(
        filter(Boolean),
        switchMap(() => defer(readStatus).pipe(catchError(() => EMPTY))),
      )
      .subscribe(setStatus);
    return () => subscription.unsubscribe();
  }, [appLifecycle, readStatus, refreshCount]);

  return [status, refreshStatus] as const;
}
