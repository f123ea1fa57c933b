import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {describeBagContents} from '../helpers/describeBag';
import {useBagStore} from '../hooks/useBagStore';
import type {Bag} from '../types';
import {BagHistory} from './BagHistory';

type Props = {bag: Bag; bed: Bed; onEdit: (bag: Bag) => void};

export function BagDetailsSheet({bag, bed, onEdit}: Props) {
  const bagStore = useBagStore();
  const {openSheet} = useSheet();

  function confirmRemoval() {
    openSheet(
      <ConfirmationSheet
        title={formatMessage(messages.bags.removal.title, {name: bag.name})}
        detail={messages.bags.removal.detail}
        confirmLabel={messages.common.remove}
        onConfirm={() => bagStore.removeBag(bag.id)}
      />,
    );
  }

  return (
    <SheetLayout
      title={bag.name}
      subtitle={`${bed.label} · ${describeBagContents(bag)}`}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <ActionButton
            variant="dangerText"
            icon={Trash}
            label={messages.common.remove}
            onPress={confirmRemoval}
            className="grow"
          />
          <ActionButton
            variant="tonal"
            icon={Pencil}
            label={messages.common.edit}
            onPress={() => onEdit(bag)}
            className="grow"
          />
        </View>
      }>
      <BagHistory bag={bag} />
    </SheetLayout>
  );
}
