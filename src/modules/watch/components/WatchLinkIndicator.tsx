import Watch from 'lucide-react-native/icons/watch';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {messages} from '@locales/messages';
import {useWatchLinkState} from '../hooks/useWatchLinkState';
import {WatchOff} from './WatchOff';

/** "Not connected" is muted: an Apple Watch reports it whenever the wrist is lowered. */
export function WatchLinkIndicator() {
  const linkState = useWatchLinkState();
  if (linkState === 'notPaired') {
    return null;
  }
  const isConnected = linkState === 'connected';
  return (
    <View accessible role="img" aria-label={messages.watch.status[linkState]}>
      <Glyph
        icon={isConnected ? Watch : WatchOff}
        color={isConnected ? 'success' : 'muted'}
      />
    </View>
  );
}
