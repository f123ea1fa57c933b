import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** The code screens do not scroll, so their text grows less than elsewhere. */
export const CODE_SCREEN_FONT_SCALE = 1.3;

const MIN_REGULAR_HEIGHT = 740;
const MIN_TALL_HEIGHT = 900;

/** True on a short phone, where the code screens use smaller gaps, buttons and figures. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}

/** True on a tall phone, where the latest entries have room for more padding. */
export function useIsTall(): boolean {
  return useSafeAreaFrame().height >= MIN_TALL_HEIGHT;
}
