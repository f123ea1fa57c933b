import {useWindowDimensions} from 'react-native';

const MAX_COLUMN_FONT_SCALE = 1.3;

/** True if the system text size leaves no room for side-by-side columns of text. */
export function useIsLargeText(maxFontScale = MAX_COLUMN_FONT_SCALE): boolean {
  return useWindowDimensions().fontScale > maxFontScale;
}
