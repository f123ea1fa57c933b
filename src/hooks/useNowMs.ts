import {useEffect, useReducer} from 'react';
import {filter, skip} from 'rxjs';
import {useServices} from './useServices';

/**
 * Returns the current time, and re-renders the caller at each multiple of
 * `intervalMs` from `anchorMs` and on return to the foreground. Call it in the
 * smallest component that displays the time.
 */
export function useNowMs(intervalMs: number, anchorMs = 0): number {
  const {clock, appLifecycle} = useServices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const nowMs = clock.getNowMs();
  const nextTickMs =
    anchorMs + (Math.floor((nowMs - anchorMs) / intervalMs) + 1) * intervalMs;

  useEffect(
    () => clock.startTimer(nextTickMs - clock.getNowMs(), countTick),
    [clock, nextTickMs, tickCount],
  );

  useEffect(() => {
    const subscription = appLifecycle.isForeground$
      .pipe(skip(1), filter(Boolean))
      .subscribe(() => countTick());
    return () => subscription.unsubscribe();
  }, [appLifecycle]);

  return nowMs;
}
