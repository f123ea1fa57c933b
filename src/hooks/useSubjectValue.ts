import {useCallback, useSyncExternalStore} from 'react';
import type {BehaviorSubject, Observable} from 'rxjs';

/**
 * Re-renders only when `select(subject$.value)` changes identity, so `select`
 * must return a primitive or an object that the subject's value already holds.
 * The value is read again on each emission of `changes$`.
 */
export function useSubjectSelector<Value, Selection>(
  subject$: BehaviorSubject<Value>,
  select: (value: Value) => Selection,
  changes$: Observable<unknown> = subject$,
): Selection {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = changes$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [changes$],
  );
  return useSyncExternalStore(subscribe, () => select(subject$.value));
}

export function useSubjectValue<Value>(
  subject$: BehaviorSubject<Value>,
): Value {
  return useSubjectSelector(subject$, value => value);
}
