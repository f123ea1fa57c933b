import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {ListRow} from '@components/ListRow';
import {formatMessage} from '@helpers/formatMessage';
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
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow
          title={title}
          detail={describeVolumeStatus(volume, window, nowMs)}
          accessibilityHint={text.edit}
          onPress={onEdit}
          {...STATE_STYLES[getVolumeState(volume, window, nowMs)]}>
          {/* Null omits the chevron, whose space the button takes. */}
          {volume.status === 'pending' ? null : undefined}
        </ListRow>
      </View>
      {volume.status === 'pending' && (
        <ActionButton
          variant="secondary"
          label={text.statuses.given}
          aria-label={formatMessage(text.markGiven, {volume: title})}
          onPress={onGiven}
        />
      )}
    </View>
  );
}
