import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {DoseUnit} from '@modules/catalog/types';

/** `1 mg`, `300 mg, then 150 mg` or `None`. */
export function describeDefaultDoses(
  doses: readonly number[],
  unit: DoseUnit,
): string {
  const [first, later] = doses.map(dose => formatQuantity(dose, unit));
  if (first === undefined) {
    return messages.settings.defaultDoses.none;
  }
  return later === undefined
    ? first
    : formatMessage(messages.settings.defaultDoses.thenDose, {first, later});
}
