import {formatDuration} from '@helpers/formatDuration';
import {SECOND_MS} from '@helpers/timeUnits';
import type {CodeSnapshot} from '@modules/watch/types';
import type {Tone} from '@styles/tones';
import {
  getEpinephrineDueAt,
  getLastEpinephrineAt,
  type WatchState,
} from './watchState';

const NO_TIME = '–:––';

export type TimerReading = {label: string; value: string; tone: Tone};

export function getCompressionReading(
  {roscAt, compressionsPausedAt, compressionsDueAt}: CodeSnapshot,
  phoneNowMs: number,
): TimerReading {
  const formatSince = (timeMs: number) => formatDuration(phoneNowMs - timeMs);
  if (roscAt !== null) {
    return {label: 'ROSC', value: formatSince(roscAt), tone: 'success'};
  }
  if (compressionsPausedAt !== null) {
    const value = formatSince(compressionsPausedAt);
    return {label: 'Paused', value, tone: 'warning'};
  }
  if (compressionsDueAt === null) {
    return {label: 'CPR', value: NO_TIME, tone: 'muted'};
  }
  if (phoneNowMs >= compressionsDueAt) {
    const value = `+${formatSince(compressionsDueAt)}`;
    return {label: 'Check pulse', value, tone: 'danger'};
  }
  const roundedUpMs = compressionsDueAt - phoneNowMs + SECOND_MS - 1;
  return {label: 'CPR', value: formatDuration(roundedUpMs), tone: 'info'};
}

export function getEpinephrineReading(
  state: WatchState,
  phoneNowMs: number,
): TimerReading {
  const lastDoseAt = getLastEpinephrineAt(state);
  if (lastDoseAt === null) {
    return {label: 'No epi yet', value: NO_TIME, tone: 'muted'};
  }
  const value = formatDuration(phoneNowMs - lastDoseAt);
  return phoneNowMs >= (getEpinephrineDueAt(state) ?? Infinity)
    ? {label: 'Epi due', value, tone: 'danger'}
    : {label: 'Since epi', value, tone: 'brand'};
}
