import {memo, type ComponentType} from 'react';
import {useColors} from '@hooks/useColors';
import type {ColorName} from '@styles/tokens';

export type IconProps = {size?: number; color?: string; fill?: string};
/** A lucide icon, or one of ours from components/icons. */
export type IconComponent = ComponentType<IconProps>;

type Props = {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
};

/** A decorative icon. The control or text beside it carries the label. */
export const Glyph = memo(function GlyphView({
  icon: Icon,
  color = 'foreground',
  size = 20,
  isFilled = false,
}: Props) {
  const colorValue = useColors()[color];
  return (
    <Icon
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
    />
  );
});
