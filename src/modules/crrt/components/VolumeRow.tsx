import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {ListRow} from '@components/ListRow';
import {formatMessage} from '@helpers/formatMessage';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {messages} from '@locales/messages';
import {
  describeVolumeStatus,
  getVolumeState,
} from '../helpers/describeVolumeStatus';
import {describeVolume} from '../helpers/formatCrrt';
import type {CrrtWindow, ScheduledVolume} from '../types';

const {volumes: text} = messages.crrt;

const STATE_STYLES = {
  pending: {icon: Clock, tone: 'info'},
  afterWindow: {icon: Clock, tone: 'muted'},
  overdue: {icon: CircleAlert, tone: 'danger'},
  given: {icon: Check, tone: 'success'},
  inBalance: {icon: CheckCheck, tone: 'muted'},
} as const;

type Props = {
  volume: ScheduledVolume;
  window: CrrtWindow | null;
  nowMs: number;
  onEdit: () => void;
  onGiven: () => void;
};

export function VolumeRow({volume, window, nowMs, onEdit, onGiven}: Props) {
  const title = describeVolume(volume);
  const isLargeText = useIsLargeText();
  const rowProps = {
    title,
    detail: describeVolumeStatus(volume, window, nowMs),
    accessibilityHint: text.edit,
    onPress: onEdit,
    ...STATE_STYLES[getVolumeState(volume, window, nowMs)],
  };

  if (volume.status !== 'pending') {
    return <ListRow {...rowProps} />;
  }
  return (
    <View className={isLargeText ? '' : 'flex-row items-center gap-2'}>
      <View className={isLargeText ? '' : 'flex-1'}>
        {/* Null omits the chevron, whose space the button takes. */}
        <ListRow {...rowProps}>{null}</ListRow>
      </View>
      <ActionButton
        variant="secondary"
        label={text.statuses.given}
        aria-label={formatMessage(text.markGiven, {volume: title})}
        onPress={onGiven}
      />
    </View>
  );
}
