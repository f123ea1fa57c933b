import {useLayoutEffect, useState} from 'react';
import {useServices} from '@hooks/useServices';
import type {WatchLinkState} from '@services/WatchBridge';

export function useWatchLinkState(): WatchLinkState {
  const {watchBridge} = useServices();
  const [linkState, setLinkState] = useState<WatchLinkState>('notPaired');

  useLayoutEffect(() => {
    const subscription = watchBridge.linkState$.subscribe(setLinkState);
    return () => subscription.unsubscribe();
  }, [watchBridge]);

  return linkState;
}
