import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '@styles/tones';
import type {IconComponent} from './Glyph';
import {GlyphCircle} from './GlyphCircle';
import {Typography} from './Typography';

type Props = {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** What to do next. */
  detail: string;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  tone = 'brand',
  title,
  detail,
  children,
}: Props) {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-6">
      <GlyphCircle icon={icon} tone={tone} diameter={72} />
      <View className="max-w-80 gap-1">
        <Typography variant="titleLarge" role="heading" className="text-center">
          {title}
        </Typography>
        <Typography color="muted" className="text-center">
          {detail}
        </Typography>
      </View>
      {children}
    </View>
  );
}
