import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import type {Bag} from '../types';

const DANGER_LIMIT_MIN = 30;
const WARNING_LIMIT_MIN = 120;

/** `finished` is empty, or full for an effluent bag. */
export type BagStatus =
  | {state: 'finished' | 'paused'}
  | {state: 'running'; remainingMin: number};

type BagTone = 'danger' | 'warning' | 'success' | 'muted';

/** When the bag is, or was, finished. Null while it is paused with volume left. */
export function getFinishAtMs({checkpoint, rateMlH}: Bag): number | null {
  if (checkpoint.remainingMl === 0) {
    return checkpoint.at.epochMs;
  }
  // Whole milliseconds, so that floating-point error never adds a minute.
  return rateMlH === 0
    ? null
    : checkpoint.at.epochMs +
        Math.round((checkpoint.remainingMl / rateMlH) * HOUR_MS);
}

/** The volume left to run, or an effluent bag's unused capacity. */
export function getRemainingMl(bag: Bag, nowMs: number): number {
  if (nowMs >= (getFinishAtMs(bag) ?? Infinity)) {
    return 0;
  }
  const elapsedMs = Math.max(0, nowMs - bag.checkpoint.at.epochMs);
  return Math.max(
    0,
    bag.checkpoint.remainingMl - (bag.rateMlH * elapsedMs) / HOUR_MS,
  );
}

/** Converts `remainingMl` to the volume inside the bag, and back: they differ for effluent. */
export function convertContainedMl(bag: Bag, volumeMl: number): number {
  return bag.isEffluent ? Math.max(0, bag.volumeMl - volumeMl) : volumeMl;
}

export function getBagStatus(bag: Bag, nowMs: number): BagStatus {
  const finishAtMs = getFinishAtMs(bag);
  if (finishAtMs === null) {
    return {state: 'paused'};
  }
  const remainingMs = finishAtMs - Math.max(nowMs, bag.checkpoint.at.epochMs);
  return remainingMs > 0
    ? {state: 'running', remainingMin: Math.ceil(remainingMs / MINUTE_MS)}
    : {state: 'finished'};
}

export function getBagTone(status: BagStatus): BagTone {
  if (status.state !== 'running') {
    return status.state === 'finished' ? 'danger' : 'muted';
  }
  if (status.remainingMin <= DANGER_LIMIT_MIN) {
    return 'danger';
  }
  return status.remainingMin <= WARNING_LIMIT_MIN ? 'warning' : 'success';
}

/** Soonest finished first and paused last. The passing of time never changes this order. */
export function sortBagsByUrgency(bags: readonly Bag[]): Bag[] {
  const getSortKey = (bag: Bag) =>
    getFinishAtMs(bag) ?? Number.MAX_SAFE_INTEGER;
  return [...bags].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}
