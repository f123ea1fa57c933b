import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {IoItem, ScheduledVolume} from '../types';

const {crrt: text} = messages;

/** Whole milliliters: `1,500 mL`. */
export function formatMl(volumeMl: number): string {
  return formatQuantity(volumeMl, 'mL', 0);
}

/** `+300 mL`, `−1,500 mL` or `0 mL`. */
export function formatSignedMl(volumeMl: number): string {
  const magnitude = formatMl(Math.abs(volumeMl));
  return volumeMl === 0 ? magnitude : `${volumeMl > 0 ? '+' : '−'}${magnitude}`;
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
