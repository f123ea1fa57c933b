import {createContext, memo, useContext, useMemo} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useColors} from '@hooks/useColors';
import {TYPE_SCALE, type ColorName} from '@styles/tokens';

/** The largest system text scale applied. A screen that cannot scroll lowers it. */
export const MaxFontScaleContext = createContext(2);

export type TextVariant = keyof typeof TYPE_SCALE;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Fixed-width digits, for timers, times and doses. */
  isTabular?: boolean;
};

export const Typography = memo(function TypographyView({
  variant = 'bodyLarge',
  color = 'foreground',
  isTabular = false,
  style,
  'aria-live': liveRegion,
  ...textProps
}: Props) {
  const colorValue = useColors()[color];
  // nativewind resolves the classes again, in a second render, for each new `style`.
  const textStyle = useMemo(
    () => [
      TYPE_SCALE[variant],
      {color: colorValue},
      isTabular && styles.tabular,
      style,
    ],
    [colorValue, isTabular, style, variant],
  );
  return (
    <Text
      // nativewind's wrapper doubles the cost of a Text, and does nothing without a class.
      cssInterop={textProps.className === undefined ? false : undefined}
      // Unlike View, Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={textStyle}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
