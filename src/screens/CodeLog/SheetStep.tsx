import type {ReactNode} from 'react';
import {DoubleTapGuard} from '@modules/codes/components/live/DoubleTapGuard';

/** Wraps sheet content that replaces other content under the finger. Give each step its own `key`. */
export function SheetStep({children}: {children: ReactNode}) {
  return <DoubleTapGuard className="shrink">{children}</DoubleTapGuard>;
}
