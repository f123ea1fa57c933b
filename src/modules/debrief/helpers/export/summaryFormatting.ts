import {formatOffset} from '@helpers/formatDuration';
import {SECOND_MS} from '@helpers/timeUnits';
import type {SummaryField, SummaryRow} from '../../types';

export function formatField({label, value}: SummaryField): string {
  return `${label}: ${value}`;
}

/** `+01:31`, or `-00:20` for an event before the start. */
export function formatElapsed({offsetMs}: SummaryRow): string {
  return offsetMs <= -SECOND_MS
    ? `-${formatOffset(-offsetMs)}`
    : `+${formatOffset(offsetMs)}`;
}

/** True for the first row, and for each row after midnight passes. */
export function startsNewDate(rows: readonly SummaryRow[], index: number) {
  return rows[index]?.date !== rows[index - 1]?.date;
}
