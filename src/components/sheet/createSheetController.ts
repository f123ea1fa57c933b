import type {ReactElement} from 'react';
import {BehaviorSubject, distinctUntilKeyChanged, filter, skip} from 'rxjs';
import type {SheetControls} from './useSheet';

type SheetState = {
  content: ReactElement | null;
  /** Changes with each `openSheet`, so that new content never inherits state. */
  contentKey: number;
  phase: 'open' | 'confirmingDiscard' | 'closed';
};

export type SheetController = ReturnType<typeof createSheetController>;

export function createSheetController() {
  const state$ = new BehaviorSubject<SheetState>({
    content: null,
    contentKey: 0,
    phase: 'closed',
  });
  const isSheetOpen$ = new BehaviorSubject(false);
  let hasUnsavedChanges = false;
  let pendingCallback: (() => void) | undefined;

  function setPhase(phase: SheetState['phase']) {
    state$.next({...state$.value, phase});
  }

  const controls: SheetControls = {
    isSheetOpen$,
    closings$: state$.pipe(
      distinctUntilKeyChanged('phase'),
      skip(1),
      filter(({phase}) => phase === 'closed'),
    ),
    openSheet(content) {
      hasUnsavedChanges = false;
      state$.next({
        content,
        contentKey: state$.value.contentKey + 1,
        phase: 'open',
      });
      isSheetOpen$.next(true);
    },
    closeSheet(onClosed) {
      if (!isSheetOpen$.value) {
        onClosed?.();
        return;
      }
      pendingCallback = onClosed ?? pendingCallback;
      setPhase('closed');
    },
    dismissSheet() {
      if (state$.value.phase === 'confirmingDiscard') {
        setPhase('open');
      } else if (state$.value.phase === 'open') {
        setPhase(hasUnsavedChanges ? 'confirmingDiscard' : 'closed');
      }
    },
    setHasUnsavedChanges(value) {
      hasUnsavedChanges = value;
    },
  };

  /** Called when the modal has left the screen. */
  function finishClosing() {
    if (state$.value.phase !== 'closed') {
      return;
    }
    const callback = pendingCallback;
    pendingCallback = undefined;
    state$.next({...state$.value, content: null});
    callback?.();
    isSheetOpen$.next(state$.value.content !== null);
  }

  return {state$, controls, finishClosing};
}
