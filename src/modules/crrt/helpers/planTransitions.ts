import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS} from '@helpers/timeUnits';
import type {
  ActivePlan,
  BalanceUpdate,
  CrrtPlan,
  NextWindow,
  ScheduledVolume,
} from '../types';

export function createEmptyPlan(bedId: string): CrrtPlan {
  return {
    id: bedId,
    window: null,
    ioItems: [],
    scheduledVolumes: [],
    excludedBagIds: [],
    savedDripRateMlH: 0,
  };
}

export function addHoursMs(epochMs: number, hours: number): number {
  return epochMs + Math.round(hours * HOUR_MS);
}

export function applyBalanceUpdate(
  plan: ActivePlan,
  {balanceToDateMl, includedVolumeIds, downtimeMin}: BalanceUpdate,
  nowMs: number,
): ActivePlan {
  return {
    ...plan,
    window: {
      ...plan.window,
      balanceToDateMl,
      balanceRecordedAt: createTimestamp(nowMs),
      downtimeMin,
    },
    scheduledVolumes: plan.scheduledVolumes.map(volume =>
      includedVolumeIds.includes(volume.id)
        ? {...volume, status: 'inBalance'}
        : volume,
    ),
  };
}

/** Keeps the hourly rates, the drip switches and the volumes that no balance includes. */
export function applyNextWindow(
  plan: CrrtPlan,
  {windowHours, includedVolumeIds, ...values}: NextWindow,
  nowMs: number,
): ActivePlan {
  const now = createTimestamp(nowMs);
  return {
    ...plan,
    window: {
      ...values,
      startedAt: now,
      endsAt: createTimestamp(addHoursMs(nowMs, windowHours)),
      balanceRecordedAt: now,
    },
    scheduledVolumes: getOpenVolumes(plan).filter(
      volume => !includedVolumeIds.includes(volume.id),
    ),
  };
}

/** The volumes that no balance includes yet. */
export function getOpenVolumes(plan: CrrtPlan): ScheduledVolume[] {
  return plan.scheduledVolumes.filter(volume => volume.status !== 'inBalance');
}

export function removeVolume(plan: CrrtPlan, volumeId: string): CrrtPlan {
  return {
    ...plan,
    scheduledVolumes: plan.scheduledVolumes.filter(({id}) => id !== volumeId),
  };
}

/** Inserts `volume` or replaces the one that has its id, keeping the order of due times. */
export function putVolume(plan: CrrtPlan, volume: ScheduledVolume): CrrtPlan {
  const {scheduledVolumes} = plan;
  const volumes = scheduledVolumes.some(({id}) => id === volume.id)
    ? scheduledVolumes.map(other => (other.id === volume.id ? volume : other))
    : [...scheduledVolumes, volume];
  return {
    ...plan,
    scheduledVolumes: volumes.sort(
      (left, right) => left.dueAt.epochMs - right.dueAt.epochMs,
    ),
  };
}

export function setDripCounted(
  plan: CrrtPlan,
  bagId: string,
  isCounted: boolean,
): CrrtPlan {
  const otherIds = plan.excludedBagIds.filter(id => id !== bagId);
  return {...plan, excludedBagIds: isCounted ? otherIds : [...otherIds, bagId]};
}

export function getGivenVolumeIds(plan: CrrtPlan): string[] {
  return plan.scheduledVolumes
    .filter(volume => volume.status === 'given')
    .map(volume => volume.id);
}
