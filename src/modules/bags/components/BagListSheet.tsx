import {View} from 'react-native';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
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
          <Touchable
            key={bag.id}
            onPress={() => {
              onSelect(bag.id);
              closeSheet();
            }}
            className="min-h-14 justify-center py-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Typography variant="titleMedium" className="shrink">
                {bag.name}
              </Typography>
              <BagBadge bag={bag} />
            </View>
            <Typography variant="bodyMedium" color="muted">
              {describeBagRate(bag, bed.weightKg)}
            </Typography>
          </Touchable>
        ))}
      </View>
    </SheetLayout>
  );
}
