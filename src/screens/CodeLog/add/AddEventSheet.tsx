import {useState, type ReactNode} from 'react';
import {GuardedSheet} from '@components/sheet/GuardedSheet';
import {SheetLayout} from '@components/sheet/SheetLayout';
import type {Timestamp} from '@helpers/timestamp';
import {EVENT_APPEARANCES} from '@modules/codes/components/EventIcon';
import {CatalogPicker} from '@modules/codes/components/forms/CatalogPicker';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {BackButton} from '../BackButton';
import type {MenuEntry} from './eventMenu';
import {NewEventSheet} from './NewEventSheet';

type Props = {
  store: CodeLogStore;
  menu: MenuEntry;
  initialTime: Timestamp;
  backButton?: ReactNode;
  onDone: () => void;
};

/** Descends through `menu` to one event's form. */
export function AddEventSheet({menu, backButton, ...formProps}: Props) {
  const [pickedEntry, setPickedEntry] = useState<MenuEntry | null>(null);

  if ('content' in menu) {
    return (
      <GuardedSheet>
        <NewEventSheet
          title={menu.label}
          initialContent={menu.content}
          backButton={backButton}
          {...formProps}
        />
      </GuardedSheet>
    );
  }
  if (pickedEntry) {
    return (
      <AddEventSheet
        menu={pickedEntry}
        backButton={<BackButton onPress={() => setPickedEntry(null)} />}
        {...formProps}
      />
    );
  }
  const hasSeveralTypes = new Set(menu.entries.map(({type}) => type)).size > 1;
  return (
    <GuardedSheet>
      <SheetLayout title={menu.label} headerAction={backButton}>
        <CatalogPicker
          entries={menu.entries}
          getAppearance={
            hasSeveralTypes ? ({type}) => EVENT_APPEARANCES[type] : undefined
          }
          onPick={setPickedEntry}
        />
      </SheetLayout>
    </GuardedSheet>
  );
}
