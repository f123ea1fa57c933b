import {messages} from '@locales/messages';
import type {Bag, BagChange} from '../types';
import {describeRemainingVolume} from './describeBag';
import {formatRateAndDose} from './formatInfusion';

/** The title and detail of a history row. */
export function describeBagChange(bag: Bag, change: BagChange) {
  const volume = describeRemainingVolume(bag, change.remainingMl);
  return {
    title: messages.bags.changeTypes[change.type],
    detail:
      change.rateMlH > 0
        ? `${formatRateAndDose(change.rateMlH, change.dose)} · ${volume}`
        : volume,
  };
}
