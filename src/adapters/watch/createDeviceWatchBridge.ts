import {BehaviorSubject, NEVER} from 'rxjs';
import type {WatchBridge, WatchLinkState} from '@services/WatchBridge';

export function createDeviceWatchBridge(): WatchBridge {
  return {
    linkState$: new BehaviorSubject<WatchLinkState>('notPaired'),
    messages$: NEVER,
    send: () => {},
  };
}
