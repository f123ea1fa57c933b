import {useEffect} from 'react';
import {filter} from 'rxjs';
import {isUnconfirmedOrder} from '../../helpers/eventPredicates';
import {useCodeStore} from '../../hooks/useCodeStore';
import type {LogEvent} from '../../types';

/** Calls `onShock` for each shock since `sinceMs` whose delivery is spoken or tapped on the watch. */
export function useHandsFreeShock(
  sinceMs: number,
  isSynchronized: boolean,
  onShock: (shock: LogEvent) => void,
) {
  const {recordedEvents$} = useCodeStore();

  useEffect(() => {
    const subscription = recordedEvents$
      .pipe(
        filter(
          ({event, source}) =>
            source !== 'tap' &&
            event.type === 'shock' &&
            event.isSynchronized === isSynchronized &&
            event.occurredAt.epochMs >= sinceMs &&
            !isUnconfirmedOrder(event),
        ),
      )
      .subscribe(({event}) => onShock(event));
    return () => subscription.unsubscribe();
  }, [isSynchronized, onShock, recordedEvents$, sinceMs]);
}
