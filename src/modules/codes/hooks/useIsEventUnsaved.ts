import {useSubjectSelector} from '@hooks/useSubjectValue';
import {getEventKey} from '../observables/codeKeys';
import type {LogEvent} from '../types';
import {useCodeStore} from './useCodeStore';

/** True while the row must show "Not saved yet". */
export function useIsEventUnsaved(event: LogEvent): boolean {
  return useSubjectSelector(useCodeStore().unsavedKeys$, unsavedKeys =>
    unsavedKeys.has(getEventKey(event)),
  );
}
