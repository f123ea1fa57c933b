import Watch from 'lucide-react-native/icons/watch';
import {Path} from 'react-native-svg';
import type {IconProps} from '@components/Glyph';

/** The lucide watch with the slash of lucide's "off" icons. */
export function WatchOff(props: IconProps) {
  return (
    <Watch {...props}>
      <Path d="m2 2 20 20" />
    </Watch>
  );
}
