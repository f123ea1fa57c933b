import {formatMessage} from '@helpers/formatMessage';
import {formatNumber, formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {IoItem, ScheduledVolume} from '../types';

const {crrt: text} = messages;

/** Whole milliliters: `1,500 mL`. */
export function formatMl(volumeMl: number): string {
  return formatQuantity(volumeMl, 'mL', 0);
}

/** `+300`, `−1,500` or `0`. */
export function formatSigned(value: number, fractionDigits?: number): string {
  const magnitude = formatNumber(Math.abs(value), fractionDigits);
  if (value === 0) {
    return magnitude;
  }
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatSignedMl(volumeMl: number): string {
  return `${formatSigned(volumeMl, 0)} mL`;
}

export function formatRate(rateMlH: number): string {
  return formatQuantity(rateMlH, 'mL/h', 1);
}

export function formatHours(hours: number): string {
  return formatQuantity(hours, 'h', 2);
}

/** `Remove 1,000 mL`, `Even` or `Gain 500 mL`. */
export function formatGoal(goalNetMl: number): string {
  const {remove, even, gain} = text.goalDirections;
  if (goalNetMl === 0) {
    return even;
  }
  return `${goalNetMl < 0 ? remove : gain} ${formatMl(Math.abs(goalNetMl))}`;
}

export function getIoLabel({
  name,
  category,
  direction,
}: Omit<IoItem, 'rateMlH'>): string {
  const standardLabel =
    category === 'other'
      ? text.io.other[direction]
      : text.io.categories[category];
  return name ?? standardLabel;
}

export function getVolumeLabel({name, kind}: ScheduledVolume): string {
  return name === '' ? text.volumes.kinds[kind] : name;
}

/** `PRBC 300 mL` */
export function describeVolume(volume: ScheduledVolume): string {
  return formatMessage(text.volumes.summary, {
    name: getVolumeLabel(volume),
    volume: formatQuantity(volume.volumeMl, 'mL'),
  });
}
