import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import {Badge} from '@components/Badge';
import {ListRow} from '@components/ListRow';
import {messages} from '@locales/messages';
import type {PermissionState} from '../hooks/usePermissions';

const ICONS = {
  microphone: Mic,
  speechRecognition: AudioLines,
  notifications: Bell,
  exactAlarms: AlarmClock,
};

const {permissions} = messages.settings;

type Props = {
  permission: PermissionState;
  onGrant: (permission: PermissionState) => void;
};

export function PermissionRow({permission, onGrant}: Props) {
  const {name, status} = permission;
  const isGranted = status === 'granted';
  return (
    <ListRow
      icon={ICONS[name]}
      title={permissions[name].title}
      detail={permissions[name].purpose}
      onPress={isGranted ? undefined : () => onGrant(permission)}>
      <Badge
        tone={isGranted ? 'success' : 'warning'}
        icon={isGranted ? Check : undefined}
        label={permissions.statuses[status]}
      />
    </ListRow>
  );
}
