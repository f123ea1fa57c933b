import {useCallback, type ReactElement} from 'react';
import {GuardedSheet} from '@components/sheet/GuardedSheet';
import {useSheet} from '@components/sheet/useSheet';
import {MaxFontScaleContext} from '@components/Typography';
import {CODE_SCREEN_FONT_SCALE} from './screenSizes';

/** `openSheet` for the code screens, whose sheets open under the finger and share their text scale. */
export function useOpenGuardedSheet() {
  const {openSheet} = useSheet();
  return useCallback(
    (content: ReactElement) =>
      openSheet(
        <MaxFontScaleContext value={CODE_SCREEN_FONT_SCALE}>
          <GuardedSheet>{content}</GuardedSheet>
        </MaxFontScaleContext>,
      ),
    [openSheet],
  );
}
