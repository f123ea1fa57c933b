import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {ProgressTrack} from '@components/ProgressTrack';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {
  convertContainedMl,
  getBagStatus,
  getBagTone,
  getRemainingMl,
} from '../helpers/bagStatus';
import {
  describeFinishTime,
  describeRemainingVolume,
} from '../helpers/describeBag';
import {useBagNowMs} from '../hooks/useBagNowMs';
import type {Bag} from '../types';

/** A card's level, volume and finish time. A press corrects the volume. */
export function BagVolume({bag, onPress}: {bag: Bag; onPress: () => void}) {
  const nowMs = useBagNowMs(bag);
  const remainingMl = getRemainingMl(bag, nowMs);
  return (
    <Touchable
      accessibilityHint={messages.bags.correctVolume}
      onPress={onPress}
      className="min-h-12 justify-center gap-2 py-1">
      <ProgressTrack
        fraction={convertContainedMl(bag, remainingMl) / bag.volumeMl}
        color={getBagTone(getBagStatus(bag, nowMs))}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-1">
          <Typography
            variant="labelLarge"
            color="brand"
            isTabular
            className="shrink">
            {describeRemainingVolume(bag, remainingMl)}
          </Typography>
          <Glyph icon={Pencil} color="brand" size={14} />
        </View>
        <Typography variant="bodyMedium" color="muted" isTabular>
          {describeFinishTime(bag, nowMs)}
        </Typography>
      </View>
    </Touchable>
  );
}
