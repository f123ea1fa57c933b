import {useEffect, useState} from 'react';
import {asapScheduler, observeOn, type BehaviorSubject} from 'rxjs';

/** For a subject that can emit while another component renders, as when a screen first reads a record. */
export function useDeferredSubjectValue<Value>(
  subject$: BehaviorSubject<Value>,
): Value {
  const [value, setValue] = useState(subject$.value);
  useEffect(() => {
    const subscription = subject$
      .pipe(observeOn(asapScheduler))
      .subscribe(setValue);
    return () => subscription.unsubscribe();
  }, [subject$]);
  return value;
}
