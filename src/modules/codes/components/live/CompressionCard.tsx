import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {SECOND_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {createCompressionsContent} from '../../helpers/createContent';
import {
  COMPRESSION_CYCLE_MS,
  getCompressionTimer,
  LONG_PAUSE_MS,
} from '../../helpers/timers';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {TimerCard} from './TimerCard';

const text = messages.liveCode.compressions;

type Props = {store: CodeLogStore; onCheckPulse?: () => void};

export function CompressionCard({store, onCheckPulse}: Props) {
  const compressions = useSubjectSelector(
    store.log$,
    log => log.state.compressions,
  );
  const nowMs = useNowMs(
    SECOND_MS,
    compressions.status === 'notStarted' ? 0 : compressions.sinceMs,
  );
  const timer = getCompressionTimer(compressions, nowMs);

  const createRecorder = (action: 'start' | 'pause') => () =>
    store.recordEvent({
      content: createCompressionsContent(action),
      source: 'tap',
    });

  if (timer.status === 'notStarted') {
    return (
      <TimerCard
        title={text.title}
        time={formatDuration(COMPRESSION_CYCLE_MS)}
        detail={text.notStarted}
        action={{
          icon: Play,
          label: text.start,
          onPress: createRecorder('start'),
        }}
      />
    );
  }

  if (timer.status === 'paused') {
    const tone = timer.isLongPause ? 'danger' : 'warning';
    return (
      <TimerCard
        tone={tone}
        title={text.paused}
        time={formatDuration(timer.pausedMs)}
        progress={{fraction: timer.pausedMs / LONG_PAUSE_MS, tone}}
        detail={timer.isLongPause ? text.longPause : text.shortPause}
        action={{
          label: text.resume,
          caption: text.resume,
          onPress: createRecorder('start'),
        }}
      />
    );
  }

  if (timer.phase === 'overdue') {
    return (
      <TimerCard
        tone="danger"
        title={text.overdue}
        time={`+${formatDuration(timer.overdueMs)}`}
        progress={{fraction: 1, tone: 'danger'}}
        detail={text.overdueDetail}
        action={
          onCheckPulse && {
            label: text.overdue,
            onPress: onCheckPulse,
          }
        }
      />
    );
  }

  const isCharging = timer.phase === 'charge';
  // A countdown rounds up, so that it reads 0:00 only when the cycle is over.
  const displayedMs = Math.ceil(timer.remainingMs / SECOND_MS) * SECOND_MS;
  return (
    <TimerCard
      tone={isCharging ? 'warning' : undefined}
      title={isCharging ? text.charge : text.title}
      time={formatDuration(displayedMs)}
      progress={{
        fraction: timer.remainingMs / COMPRESSION_CYCLE_MS,
        tone: isCharging ? 'warning' : 'info',
      }}
      detail={formatMessage(text.cycle, {number: timer.cycleNumber})}
      action={{
        icon: Pause,
        label: text.pause,
        onPress: createRecorder('pause'),
      }}
    />
  );
}
