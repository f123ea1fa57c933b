import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {View} from 'react-native';
import {Subject} from 'rxjs';
import {DoubleTapGuard} from '@components/DoubleTapGuard';
import {Glyph} from '@components/Glyph';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {describeBagContents} from '../helpers/describeBag';
import {useBagChange} from '../hooks/useBagChange';
import type {Bag} from '../types';
import {BagBadge} from './BagBadge';
import {BagDetailsSheet} from './BagDetailsSheet';
import {BagRate} from './BagRate';
import {BagVolume} from './BagVolume';
import {CorrectVolumeSheet} from './CorrectVolumeSheet';
import {NextBagSheet} from './NextBagSheet';

/** Keeps a long drug name, which cannot wrap, inside the card. */
const MAX_NAME_SCALE = 1.5;
/** Above this text scale, a label no longer fits a third of the card. */
const MAX_EQUAL_BUTTON_SCALE = 1.15;

/** The actions whose sheets differ between drips and CRRT bags. */
export type BagActions = {
  onEdit: (bag: Bag) => void;
  onChangeRate: (bag: Bag) => void;
};

type Props = BagActions & {bag: Bag; bed: Bed; isPressable: boolean};

export function BagCard({bag, bed, isPressable, onEdit, onChangeRate}: Props) {
  const {openSheet} = useSheet();
  const {changeRate} = useBagChange(bag);
  const isLargeText = useIsLargeText(MAX_EQUAL_BUTTON_SCALE);
  const isPaused = bag.rateMlH === 0;
  // Pause and Resume take each other's position.
  const [toggles$] = useState(() => new Subject<void>());

  /** Ignores a press that ends a swipe, or that lands on a neighbouring card. */
  function guardPress(onPress: () => void) {
    return () => {
      if (isPressable) {
        onPress();
      }
    };
  }

  function togglePause() {
    if (bag.resumeRateMlH === 0) {
      onChangeRate(bag);
    } else {
      toggles$.next();
      changeRate(isPaused ? bag.resumeRateMlH : 0);
    }
  }

  const buttons = [
    {
      label: bag.kind === 'drip' ? messages.bags.titrate : messages.bags.rate,
      onPress: () => onChangeRate(bag),
    },
    {
      label: isPaused ? messages.bags.resume : messages.bags.pause,
      onPress: togglePause,
    },
    {
      label: messages.bags.nextBag,
      onPress: () => openSheet(<NextBagSheet bag={bag} bed={bed} />),
    },
  ];

  return (
    <View className="px-4 pb-4 pt-3">
      <Touchable
        accessibilityHint={messages.bags.detailsHint}
        onPress={guardPress(() =>
          openSheet(<BagDetailsSheet bag={bag} bed={bed} onEdit={onEdit} />),
        )}
        className="min-h-12 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_NAME_SCALE}
            className="shrink">
            {bag.name}
          </Typography>
          <BagBadge bag={bag} />
        </View>
        <View className="flex-row items-center gap-2">
          <Typography variant="bodyMedium" color="muted" className="flex-1">
            {describeBagContents(bag)}
          </Typography>
          <Glyph icon={Ellipsis} color="brand" />
        </View>
      </Touchable>
      <BagRate bag={bag} weightKg={bed.weightKg} />
      <BagVolume
        bag={bag}
        onPress={guardPress(() =>
          openSheet(<CorrectVolumeSheet bag={bag} bed={bed} />),
        )}
      />
      <DoubleTapGuard triggers$={toggles$} className="flex-row flex-wrap gap-2">
        {buttons.map(({label, onPress}, index) => (
          <Touchable
            key={index}
            aria-label={`${label}, ${bag.name}`}
            onPress={guardPress(onPress)}
            className={`min-h-12 grow items-center justify-center rounded-button bg-raised px-2 ${
              isLargeText ? '' : 'basis-0'
            }`}>
            <Typography variant="labelLarge">{label}</Typography>
          </Touchable>
        ))}
      </DoubleTapGuard>
    </View>
  );
}
