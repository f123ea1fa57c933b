import {formatDueTime} from '@helpers/formatDueTime';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CrrtWindow, ScheduledVolume} from '../types';
import {isVolumeCounted} from './calculatePull';

export function getVolumeState(
  volume: ScheduledVolume,
  window: CrrtWindow | null,
  nowMs: number,
) {
  if (volume.status !== 'pending') {
    return volume.status;
  }
  if (volume.dueAt.epochMs <= nowMs) {
    return 'overdue';
  }
  return window && !isVolumeCounted(volume, window) ? 'afterWindow' : 'pending';
}

/** When the volume is due, and whether the pull counts it. */
export function describeVolumeStatus(
  volume: ScheduledVolume,
  window: CrrtWindow | null,
  nowMs: number,
): string {
  return formatMessage(
    messages.crrt.volumes.states[getVolumeState(volume, window, nowMs)],
    {time: formatDueTime(volume.dueAt.epochMs, nowMs)},
  );
}
