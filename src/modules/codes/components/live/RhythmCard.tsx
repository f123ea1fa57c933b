import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {
  getRhythmLabel,
  isShockableRhythm,
} from '@modules/catalog/helpers/rhythms';
import type {Rhythm} from '@modules/catalog/types';
import {RhythmStrip} from '../RhythmStrip';
import {useIsCompact} from './screenSizes';

type Props = {
  rhythm: Rhythm;
  /** True if this rhythm was already logged in this check. */
  isSelected: boolean;
  onPress: () => void;
};

/** An arrest rhythm. The card fills the height of its row. */
export function RhythmCard({rhythm, isSelected, onPress}: Props) {
  const isCompact = useIsCompact();
  const label = getRhythmLabel(rhythm);
  const color = isShockableRhythm(rhythm) ? 'danger' : 'info';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      className={`flex-1 gap-1 rounded-card border-2 bg-surface p-2.5 ${
        isSelected ? 'border-foreground' : 'border-surface'
      }`}
      onPress={onPress}>
      <View className="flex-1">
        <View className="absolute inset-0">
          <RhythmStrip rhythm={rhythm} color={color} />
        </View>
      </View>
      <View className="flex-row items-center justify-between">
        <Typography variant={isCompact ? 'titleLarge' : 'headlineSmall'}>
          {label}
        </Typography>
        {isSelected && <Glyph icon={Check} size={24} />}
      </View>
    </Touchable>
  );
}
