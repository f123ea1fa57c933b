import {useIsFocused} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {NEVER, type BehaviorSubject} from 'rxjs';

/** Like `useSubjectValue`, but a change renders nothing while another screen covers the caller's. */
export function useFocusedSubjectValue<Value>(
  subject$: BehaviorSubject<Value>,
): Value {
  const changes$ = useIsFocused() ? subject$ : NEVER;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = changes$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [changes$],
  );
  return useSyncExternalStore(subscribe, () => subject$.value);
}
