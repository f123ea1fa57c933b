import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {useBeds, useSelectedBed} from '@modules/beds/hooks/useBeds';
import {useBedStore} from '@modules/beds/hooks/useBedStore';
import {BedFormSheet} from './BedFormSheet';
import {BedRow} from './BedRow';
import {HandoffButton} from './HandoffButton';

export function BedListSheet() {
  const bedStore = useBedStore();
  const beds = useBeds();
  const selectedBed = useSelectedBed();
  const {openSheet, closeSheet} = useSheet();

  return (
    <SheetLayout
      title={messages.beds.title}
      headerAction={
        <ActionButton
          variant="text"
          icon={Plus}
          label={messages.beds.add}
          onPress={() => openSheet(<BedFormSheet />)}
        />
      }
      footer={<HandoffButton bed={selectedBed} />}>
      <View role="radiogroup" aria-label={messages.beds.title}>
        {beds.map(bed => (
          <BedRow
            key={bed.id}
            bed={bed}
            isSelected={bed.id === selectedBed.id}
            onSelect={() => {
              bedStore.selectBed(bed.id);
              closeSheet();
            }}
            onEdit={() => openSheet(<BedFormSheet bed={bed} />)}
          />
        ))}
      </View>
    </SheetLayout>
  );
}
