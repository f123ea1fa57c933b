import type {ReactNode} from 'react';
import {DoubleTapGuard} from '../DoubleTapGuard';

/** Wraps sheet content that appears under the finger. Give each step of one sheet its own `key`. */
export function GuardedSheet({children}: {children: ReactNode}) {
  return <DoubleTapGuard className="shrink">{children}</DoubleTapGuard>;
}
