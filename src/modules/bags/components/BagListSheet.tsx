import {View} from 'react-native';
import {ListRow} from '@components/ListRow';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {describeBed} from '@modules/beds/helpers/bedLabels';
import type {Bed} from '@modules/beds/types';
import {describeBagRate} from '../helpers/describeBag';
import type {Bag} from '../types';
import {BagBadge} from './BagBadge';

type Props = {
  bed: Bed;
  bags: readonly Bag[];
  onSelect: (bagId: string) => void;
};

export function BagListSheet({bed, bags, onSelect}: Props) {
  const {closeSheet} = useSheet();
  return (
    <SheetLayout title={messages.bags.allBags} subtitle={describeBed(bed)}>
      <View>
        {bags.map(bag => (
          <ListRow
            key={bag.id}
            title={bag.name}
            detail={describeBagRate(bag, bed.weightKg)}
            onPress={() => {
              onSelect(bag.id);
              closeSheet();
            }}>
            <View className="max-w-[45%] flex-row">
              <BagBadge bag={bag} />
            </View>
          </ListRow>
        ))}
      </View>
    </SheetLayout>
  );
}
