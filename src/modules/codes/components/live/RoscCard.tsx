import {formatDuration} from '@helpers/formatDuration';
import {SECOND_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {messages} from '@locales/messages';
import {getElapsedMs} from '../../helpers/timers';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {PostRoscSheet} from './PostRoscSheet';
import {TimerCard} from './TimerCard';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';

const text = messages.liveCode.rosc;

type Props = {store: CodeLogStore; sinceMs: number};

export function RoscCard({store, sinceMs}: Props) {
  const openSheet = useOpenGuardedSheet();
  const nowMs = useNowMs(SECOND_MS, sinceMs);
  return (
    <TimerCard
      tone="success"
      title={messages.codes.labels.rosc}
      time={formatDuration(getElapsedMs(sinceMs, nowMs))}
      detail={text.compressionsPaused}
      action={{
        label: text.addRhythm,
        caption: text.rhythm,
        onPress: () => openSheet(<PostRoscSheet store={store} />),
      }}
    />
  );
}
