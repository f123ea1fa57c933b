import {useMemo} from 'react';
import {distinctUntilChanged, map} from 'rxjs';
import {DoubleTapGuard} from '@components/DoubleTapGuard';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {CompressionCard} from './CompressionCard';
import {EpinephrineCard} from './EpinephrineCard';
import {RoscCard} from './RoscCard';

type Props = {
  store: CodeLogStore;
  /** Makes the card of an overdue cycle a button. */
  onCheckPulse?: () => void;
};

export function TimerCards({store, onCheckPulse}: Props) {
  const roscAtMs = useSubjectSelector(
    store.log$,
    log => log.state.roscEvent?.occurredAt.epochMs,
  );
  // Pause and Resume take each other's position.
  const statusChanges$ = useMemo(
    () =>
      store.log$.pipe(
        map(log => log.state.compressions.status),
        distinctUntilChanged(),
      ),
    [store],
  );

  return (
    <DoubleTapGuard triggers$={statusChanges$} className="flex-row gap-2">
      {roscAtMs === undefined ? (
        <CompressionCard store={store} onCheckPulse={onCheckPulse} />
      ) : (
        <RoscCard store={store} sinceMs={roscAtMs} />
      )}
      <EpinephrineCard store={store} isInRosc={roscAtMs !== undefined} />
    </DoubleTapGuard>
  );
}
