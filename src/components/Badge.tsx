import {memo} from 'react';
import {View} from 'react-native';
import {TINT_CLASS_NAMES, type Tone} from '@styles/tones';
import {Glyph, type IconComponent} from './Glyph';
import {Typography} from './Typography';

type Props = {label: string; tone: Tone; icon?: IconComponent};

export const Badge = memo(function BadgeView({label, tone, icon}: Props) {
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-card px-3 py-1 ${TINT_CLASS_NAMES[tone]}`}>
      {icon && <Glyph icon={icon} color={tone} size={14} />}
      <Typography
        variant="labelLarge"
        color={tone}
        isTabular
        className="shrink">
        {label}
      </Typography>
    </View>
  );
});
