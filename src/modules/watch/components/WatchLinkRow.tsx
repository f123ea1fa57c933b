import Watch from 'lucide-react-native/icons/watch';
import {ListRow} from '@components/ListRow';
import {messages} from '@locales/messages';
import {useWatchLinkState} from '../hooks/useWatchLinkState';
import {WatchOff} from './WatchOff';

const APPEARANCES = {
  connected: {icon: Watch, tone: 'success'},
  unreachable: {icon: WatchOff, tone: 'warning'},
  notPaired: {icon: Watch, tone: 'muted'},
} as const;

export function WatchLinkRow() {
  const linkState = useWatchLinkState();
  return (
    <ListRow
      title={messages.watch.status[linkState]}
      detail={messages.watch.detail[linkState]}
      {...APPEARANCES[linkState]}
    />
  );
}
