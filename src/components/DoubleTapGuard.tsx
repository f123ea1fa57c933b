import {useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {EMPTY, map, startWith, switchMap, timer, type Observable} from 'rxjs';

const DOUBLE_TAP_INTERVAL_MS = 300;

type Props = ViewProps & {
  /** Emits whenever a control can replace another one under the finger. */
  triggers$?: Observable<unknown>;
};

/**
 * Ignores touches just after it mounts and after each of `triggers$`, so that the
 * second half of a double tap cannot press a control that has just appeared.
 * Like an animation, the interval is independent of `services.clock`.
 */
export function DoubleTapGuard({triggers$ = EMPTY, ...viewProps}: Props) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const subscription = triggers$
      .pipe(
        startWith(null),
        switchMap(() =>
          timer(DOUBLE_TAP_INTERVAL_MS).pipe(
            map(() => false),
            startWith(true),
          ),
        ),
      )
      .subscribe(setIsBlocking);
    return () => subscription.unsubscribe();
  }, [triggers$]);

  return <View pointerEvents={isBlocking ? 'none' : 'auto'} {...viewProps} />;
}
