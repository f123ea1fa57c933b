import {createContext, useContext} from 'react';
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

export function Typography({
  variant = 'bodyLarge',
  color = 'foreground',
  isTabular = false,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[
        TYPE_SCALE[variant],
        {color: colors[color]},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
