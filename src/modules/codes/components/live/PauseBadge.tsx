import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Badge} from '@components/Badge';
import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {useCompressionTimer} from './useCompressionTimer';
import {useIsInRosc} from './useIsInRosc';

/** The length of the compression pause. Empty during ROSC, when a pause needs no warning. */
export function PauseBadge({store}: {store: CodeLogStore}) {
  const timer = useCompressionTimer(store);
  const isInRosc = useIsInRosc(store);
  if (timer.status !== 'paused' || isInRosc) {
    return null;
  }
  return (
    <Badge
      tone={timer.isLongPause ? 'danger' : 'warning'}
      icon={timer.isLongPause ? TriangleAlert : Pause}
      label={formatMessage(messages.liveCode.pulseCheck.paused, {
        duration: formatDuration(timer.pausedMs),
      })}
    />
  );
}
