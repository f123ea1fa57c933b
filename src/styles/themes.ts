import {DefaultTheme, type Theme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {COLORS, FONTS, TYPE_SCALE} from './tokens';

export type ThemeName = keyof typeof COLORS;

function createPaperTheme(name: ThemeName, base: MD3Theme): MD3Theme {
  const colors = COLORS[name];
  return {
    ...base,
    fonts: configureFonts({
      config: {
        ...configureFonts({
          config: {fontFamily: FONTS.regular, fontWeight: '400'},
        }),
        ...Object.fromEntries(
          Object.entries(TYPE_SCALE).map(([role, style]) => [
            role,
            {...style, fontWeight: '400'},
          ]),
        ),
      },
    }),
    colors: {
      ...base.colors,
      primary: colors.brand,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.raised,
      onSurface: colors.foreground,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: colors.foreground,
      inverseOnSurface: colors.inverse,
      inversePrimary: COLORS[name === 'dark' ? 'light' : 'dark'].brand,
    },
  };
}

function createNavigationTheme(name: ThemeName): Theme {
  const colors = COLORS[name];
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme('light', MD3LightTheme),
  dark: createPaperTheme('dark', MD3DarkTheme),
};

export const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
