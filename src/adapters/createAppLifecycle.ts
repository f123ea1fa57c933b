import type {AppState} from 'react-native';
import {BehaviorSubject} from 'rxjs';
import type {AppLifecycle} from '@services/AppLifecycle';

/**
 * The iOS state `inactive` (Control Center, a system prompt) counts as
 * foreground, because timers and audio keep running.
 */
export function createAppLifecycle(appState: AppState): AppLifecycle {
  const isForeground$ = new BehaviorSubject(
    appState.currentState !== 'background',
  );
  appState.addEventListener('change', state => {
    const isForeground = state !== 'background';
    if (isForeground !== isForeground$.value) {
      isForeground$.next(isForeground);
    }
  });
  return {isForeground$};
}
