import type * as ExpoKeepAwake from 'expo-keep-awake';
import {BehaviorSubject, combineLatest, noop} from 'rxjs';
import type {AppLifecycle} from '@services/AppLifecycle';
import type {KeepAwake} from '@services/KeepAwake';

export function createKeepAwake(
  library: typeof ExpoKeepAwake,
  {isForeground$}: AppLifecycle,
): KeepAwake {
  const isEnabled$ = new BehaviorSubject(false);

  // On Android the flag belongs to the activity's window, and both calls reject
  // while there is no activity. Each return to the foreground applies it again.
  combineLatest([isEnabled$, isForeground$]).subscribe(
    ([isEnabled, isForeground]) => {
      const update =
        isEnabled && isForeground
          ? library.activateKeepAwakeAsync()
          : library.deactivateKeepAwake();
      update.catch(noop);
    },
  );

  return {setEnabled: isEnabled => isEnabled$.next(isEnabled)};
}
