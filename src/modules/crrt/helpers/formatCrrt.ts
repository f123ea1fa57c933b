import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {formatClockTime} from '@helpers/formatTimestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {CrrtWindow, IoItem, ScheduledVolume} from '../types';

const {crrt: text} = messages;

/** From this age of the balance, the hours since it differ noticeably from the hours from now. */
const NOTICEABLE_AGE_MS = 15 * MINUTE_MS;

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

/** The hours count from the balance, so an older balance puts its time in the label. */
export function getHoursLabel(
  window: CrrtWindow | null,
  nowMs: number,
): string {
  return window && nowMs - window.balanceRecordedAt.epochMs >= NOTICEABLE_AGE_MS
    ? formatMessage(text.fields.hoursFrom, {
        time: formatClockTime(window.balanceRecordedAt),
      })
    : text.fields.hoursLeft;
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

function getVolumeLabel({name, kind}: ScheduledVolume): string {
  return name === '' ? text.volumes.kinds[kind] : name;
}

/** `PRBC 300 mL` */
export function describeVolume(volume: ScheduledVolume): string {
  return formatMessage(text.volumes.summary, {
    name: getVolumeLabel(volume),
    volume: formatQuantity(volume.volumeMl, 'mL'),
  });
}
