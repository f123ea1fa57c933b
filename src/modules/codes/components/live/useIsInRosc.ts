import {useSubjectSelector} from '@hooks/useSubjectValue';
import type {CodeLogStore} from '../../observables/createCodeLogStore';

export function useIsInRosc(store: CodeLogStore): boolean {
  return useSubjectSelector(store.log$, log => log.state.roscEvent !== null);
}
