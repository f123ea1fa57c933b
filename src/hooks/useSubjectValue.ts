import {useCallback, useSyncExternalStore} from 'react';
import type {BehaviorSubject} from 'rxjs';

/**
 * Re-renders only when `select(subject$.value)` changes identity, so `select`
 * must return a primitive or an object that the subject's value already holds.
 */
export function useSubjectSelector<Value, Selection>(
  subject$: BehaviorSubject<Value>,
  select: (value: Value) => Selection,
): Selection {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = subject$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [subject$],
  );
  return useSyncExternalStore(subscribe, () => select(subject$.value));
}

export function useSubjectValue<Value>(
  subject$: BehaviorSubject<Value>,
): Value {
  return useSubjectSelector(subject$, value => value);
}
