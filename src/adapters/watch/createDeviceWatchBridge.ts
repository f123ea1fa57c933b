import {requireNativeModule} from 'expo';
import type {WatchBridge} from '@services/WatchBridge';
import {createWatchBridge, type WatchLinkModule} from './createWatchBridge';

export function createDeviceWatchBridge(): WatchBridge {
  return createWatchBridge(requireNativeModule<WatchLinkModule>('WatchLink'));
}
