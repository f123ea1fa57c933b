import type {PressableProps} from 'react-native';
import type {ColorName} from '@styles/tokens';
import {Glyph, type IconComponent} from './Glyph';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

export const BUTTON_VARIANTS = {
  primary: {className: 'bg-brandFill', color: 'onFill'},
  tonal: {className: 'bg-brandTint', color: 'brand'},
  secondary: {className: 'bg-raised', color: 'foreground'},
  inverse: {className: 'bg-foreground', color: 'inverse'},
  danger: {className: 'bg-dangerFill', color: 'onFill'},
  success: {className: 'bg-successFill', color: 'onFill'},
  outline: {className: 'border border-outline', color: 'foreground'},
  dangerOutline: {className: 'border-2 border-danger', color: 'danger'},
  text: {className: '', color: 'brand'},
  dangerText: {className: '', color: 'danger'},
} satisfies Record<string, {className: string; color: ColorName}>;
export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

type Props = Omit<PressableProps, 'children'> & {
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  /** 56 pt high, for the main action of a screen or sheet. Otherwise 48 pt. */
  isLarge?: boolean;
};

/** A pill button. */
export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isLarge = false,
  className = '',
  ...pressableProps
}: Props) {
  const {className: variantClassName, color} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`min-w-12 flex-row items-center justify-center gap-2 rounded-sheet py-2 ${
        isLarge ? 'min-h-14 px-4' : 'min-h-12 px-3'
      } ${variantClassName} ${className}`}
      {...pressableProps}>
      {icon && <Glyph icon={icon} color={color} size={isLarge ? 20 : 18} />}
      <Typography
        variant={isLarge ? 'titleMedium' : 'labelLarge'}
        color={color}
        className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
