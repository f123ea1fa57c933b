import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import type {Tone} from '@styles/tones';
import {Glyph, type IconComponent} from './Glyph';
import {ListRow} from './ListRow';

type Props = {
  title: string;
  detail?: string;
  icon?: IconComponent;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A list row that is one switch, so that the whole row is the target. */
export function ToggleRow({value, onChange, ...rowProps}: Props) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...rowProps}>
      <View
        className={`h-8 w-14 justify-center rounded-full px-1 ${
          value ? 'items-end bg-brandFill' : 'items-start bg-outline'
        }`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-onFill">
          {value && <Glyph icon={Check} color="brandFill" size={16} />}
        </View>
      </View>
    </ListRow>
  );
}
