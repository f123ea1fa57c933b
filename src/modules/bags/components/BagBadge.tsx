import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import {Badge} from '@components/Badge';
import {getBagStatus, getBagTone} from '../helpers/bagStatus';
import {describeBagStatus} from '../helpers/describeBag';
import {useBagNowMs} from '../hooks/useBagNowMs';
import type {Bag} from '../types';

const TONE_ICONS = {
  danger: ClockAlert,
  warning: Hourglass,
  success: Clock,
  muted: Pause,
};

export function BagBadge({bag}: {bag: Bag}) {
  const nowMs = useBagNowMs(bag);
  const status = getBagStatus(bag, nowMs);
  const tone = getBagTone(status);
  return (
    <Badge
      tone={tone}
      icon={status.state === 'finished' ? CircleAlert : TONE_ICONS[tone]}
      label={describeBagStatus(bag, nowMs)}
    />
  );
}
