import {useState, type ReactNode} from 'react';
import {createSheetController} from './createSheetController';
import {SheetModal} from './SheetModal';
import {SheetContext} from './useSheet';

/** Hosts the app's only sheet, because iOS cannot present two sibling modals. */
export function SheetProvider({children}: {children: ReactNode}) {
  const [controller] = useState(createSheetController);
  return (
    <SheetContext value={controller.controls}>
      {children}
      <SheetModal controller={controller} />
    </SheetContext>
  );
}
