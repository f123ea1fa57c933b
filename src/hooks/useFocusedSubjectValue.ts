import {useIsFocused} from '@react-navigation/native';
import {NEVER, type BehaviorSubject} from 'rxjs';
import {useSubjectSelector} from './useSubjectValue';

/** Like `useSubjectValue`, but a change renders nothing while another screen covers the caller's. */
export function useFocusedSubjectValue<Value>(
  subject$: BehaviorSubject<Value>,
): Value {
  const changes$ = useIsFocused() ? subject$ : NEVER;
  return useSubjectSelector(subject$, value => value, changes$);
}
