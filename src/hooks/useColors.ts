import {createContext, useContext} from 'react';
import type {ThemeName} from '@styles/themes';
import {COLORS, type Colors} from '@styles/tokens';

/** A context, so that each text and icon does not subscribe to the system appearance itself. */
export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** Token values, for props that take no class name (SVG, Paper, navigators). */
export function useColors(): Colors {
  return COLORS[useThemeName()];
}
