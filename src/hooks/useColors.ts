import {useColorScheme} from 'react-native';
import type {ThemeName} from '@styles/themes';
import {COLORS, type Colors} from '@styles/tokens';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Token values, for props that take no class name (SVG, Paper, navigators). */
export function useColors(): Colors {
  return COLORS[useThemeName()];
}
