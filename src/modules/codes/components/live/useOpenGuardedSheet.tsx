import {useCallback, type ReactElement} from 'react';
import {useSheet} from '@components/sheet/useSheet';
import {DoubleTapGuard} from './DoubleTapGuard';

/** `openSheet` for a sheet that opens under the finger and can chart something. */
export function useOpenGuardedSheet() {
  const {openSheet} = useSheet();
  return useCallback(
    (content: ReactElement) =>
      openSheet(<DoubleTapGuard className="shrink">{content}</DoubleTapGuard>),
    [openSheet],
  );
}
