import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {findBagDose} from '../helpers/calculateDose';
import {
  formatDose,
  formatRate,
  formatRateValue,
} from '../helpers/formatInfusion';
import type {Bag} from '../types';

function describeDose(bag: Bag, weightKg: number | null): string | null {
  if (bag.rateMlH === 0) {
    const rate = formatRate(bag.resumeRateMlH);
    return bag.resumeRateMlH > 0
      ? formatMessage(messages.bags.previousRate, {rate})
      : null;
  }
  const dose = findBagDose(bag, weightKg);
  if (dose === null) {
    return bag.concentration && messages.bags.doseNeedsWeight;
  }
  return formatDose(dose);
}

/** A card's rate, with the dose that it delivers at `weightKg`. */
export function BagRate({bag, weightKg}: {bag: Bag; weightKg: number | null}) {
  const hasDose = bag.rateMlH > 0 && findBagDose(bag, weightKg) !== null;
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Typography
        variant="headlineLarge"
        color={bag.rateMlH > 0 ? 'foreground' : 'muted'}
        isTabular>
        {formatRateValue(bag.rateMlH)}
        <Typography variant="bodyMedium" color="muted">
          {' mL/h'}
        </Typography>
      </Typography>
      <Typography
        variant={hasDose ? 'titleMedium' : 'bodyMedium'}
        color={hasDose ? 'foreground' : 'muted'}
        isTabular>
        {describeDose(bag, weightKg)}
      </Typography>
    </View>
  );
}
