import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {Bed} from '../types';

/** `Bed 4` */
export function formatBedLabel(number: number | string): string {
  return formatMessage(messages.beds.numberedLabel, {number});
}

/** `Bed 4 · 80 kg`, or `Bed 4` without a weight. */
export function describeBed({label, weightKg}: Bed): string {
  return weightKg === null
    ? label
    : `${label} · ${formatQuantity(weightKg, 'kg')}`;
}
