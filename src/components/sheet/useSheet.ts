import type {ReactElement} from 'react';
import type {BehaviorSubject, Observable} from 'rxjs';
import {createRequiredContext} from '@hooks/createRequiredContext';

export type SheetControls = {
  /** True from `openSheet` until the sheet has left the screen. */
  isSheetOpen$: BehaviorSubject<boolean>;
  /** Emits when the sheet starts to close. */
  closings$: Observable<unknown>;
  /**
   * Shows `content` in the app's one sheet, replacing what it shows. The element
   * keeps the props of this call, so it reads changing data through hooks.
   */
  openSheet: (content: ReactElement) => void;
  /** Closes at once. Navigate or share in `onClosed`: iOS ignores both under a modal. */
  closeSheet: (onClosed?: () => void) => void;
  /** Closes, but asks first if the content has unsaved changes. */
  dismissSheet: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
};

export const [SheetContext, useSheet] =
  createRequiredContext<SheetControls>('SheetContext');
