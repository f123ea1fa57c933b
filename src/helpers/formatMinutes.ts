import {formatQuantity} from './formatNumber';

/** `45 min`, `2 h` or `1 h 30 min`. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutesText = formatQuantity(totalMinutes % 60, 'min');
  if (hours === 0) {
    return minutesText;
  }
  const hoursText = formatQuantity(hours, 'h');
  return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
