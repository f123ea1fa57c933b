import {memo} from 'react';
import {View} from 'react-native';
import {TINT_CLASS_NAMES, type Tone} from '@styles/tones';
import {Glyph, type IconComponent} from './Glyph';

type Props = {
  icon: IconComponent;
  tone: Tone;
  diameter?: number;
  isFilled?: boolean;
};

export const GlyphCircle = memo(function GlyphCircleView({
  icon,
  tone,
  diameter = 36,
  isFilled,
}: Props) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASS_NAMES[tone]}`}
      style={{width: diameter, height: diameter}}>
      <Glyph icon={icon} color={tone} size={diameter / 2} isFilled={isFilled} />
    </View>
  );
});
