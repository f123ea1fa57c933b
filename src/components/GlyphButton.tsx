import type {PressableProps} from 'react-native';
import type {ColorName} from '@styles/tokens';
import {Glyph, type IconComponent} from './Glyph';
import {Touchable} from './Touchable';

type Props = Omit<PressableProps, 'children'> & {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
};

export function GlyphButton({
  icon,
  label,
  color,
  className = '',
  ...pressableProps
}: Props) {
  return (
    <Touchable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${className}`}
      {...pressableProps}>
      <Glyph icon={icon} color={color} size={24} />
    </Touchable>
  );
}
