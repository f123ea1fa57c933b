import {useCallback} from 'react';
import {createRoscContent} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {PostRoscSheet} from './PostRoscSheet';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';

/** Returns a function that logs ROSC at once and offers the post-ROSC rhythms. */
export function useRecordRosc(store: CodeLogStore) {
  const openSheet = useOpenGuardedSheet();
  return useCallback(() => {
    // The sheet opens first, so that Pulse Check stays beneath it until it closes.
    openSheet(<PostRoscSheet store={store} />);
    store.recordEvent({content: createRoscContent(), source: 'tap'});
  }, [openSheet, store]);
}
