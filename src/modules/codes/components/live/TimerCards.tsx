import {View} from 'react-native';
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
  return (
    <View className="flex-row gap-2">
      {roscAtMs === undefined ? (
        <CompressionCard store={store} onCheckPulse={onCheckPulse} />
      ) : (
        <RoscCard store={store} sinceMs={roscAtMs} />
      )}
      <EpinephrineCard store={store} isInRosc={roscAtMs !== undefined} />
    </View>
  );
}
