import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {Bag} from '../types';
import {findBagDose} from './calculateDose';
import {formatDose, formatDoseValue} from './formatInfusion';

/** One line for each bag whose dose reads differently at the new weight. Rates never change. */
export function describeWeightChange(
  bags: readonly Bag[],
  previousWeightKg: number | null,
  weightKg: number | null,
): string[] {
  const {changedDose, hiddenDose} = messages.bags.weightChange;
  return bags.flatMap(bag => {
    const runningBag = {...bag, rateMlH: bag.resumeRateMlH};
    const previousDose = findBagDose(runningBag, previousWeightKg);
    const dose = findBagDose(runningBag, weightKg);
    if (previousDose === null || previousDose.value === dose?.value) {
      return [];
    }
    return formatMessage(dose ? changedDose : hiddenDose, {
      name: bag.name,
      previousDose: formatDoseValue(previousDose.value),
      dose: dose ? formatDose(dose) : '',
    });
  });
}
