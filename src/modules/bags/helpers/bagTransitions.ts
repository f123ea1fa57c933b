import {createTimestamp} from '@helpers/timestamp';
import type {Bag, BagDetails, NewBag, NextBag} from '../types';
import {getFinishAtMs, getRemainingMl} from './bagStatus';
import {getAmountPerMl} from './doseUnits';

function createHangCheckpoint({hungAt, volumeMl}: NextBag): Bag['checkpoint'] {
  return {at: hungAt, remainingMl: volumeMl, isMeasured: false};
}

export function createBag(id: string, newBag: NewBag): Bag {
  return {
    ...newBag,
    id,
    resumeRateMlH: newBag.rateMlH,
    checkpoint: createHangCheckpoint(newBag),
    changeCount: 0,
  };
}

/** A `rateMlH` of 0 pauses the bag. */
export function applyRate(bag: Bag, rateMlH: number, nowMs: number): Bag {
  return {
    ...bag,
    rateMlH,
    resumeRateMlH: rateMlH > 0 ? rateMlH : bag.resumeRateMlH,
    checkpoint: {
      ...bag.checkpoint,
      // A finished bag keeps the time at which it finished.
      at: createTimestamp(Math.min(nowMs, getFinishAtMs(bag) ?? nowMs)),
      remainingMl: getRemainingMl(bag, nowMs),
    },
  };
}

export function applyMeasuredVolume(
  bag: Bag,
  remainingMl: number,
  nowMs: number,
): Bag {
  return {
    ...bag,
    checkpoint: {at: createTimestamp(nowMs), remainingMl, isMeasured: true},
  };
}

/** If the concentration differs, the rate changes so that the dose does not. */
export function applyNextBag(bag: Bag, nextBag: NextBag): Bag {
  const previous = bag.concentration;
  const rateFactor =
    previous && nextBag.concentration
      ? getAmountPerMl(previous, previous.amountUnit) /
        getAmountPerMl(nextBag.concentration, previous.amountUnit)
      : 1;
  return {
    ...bag,
    ...nextBag,
    rateMlH: bag.rateMlH * rateFactor,
    resumeRateMlH: bag.resumeRateMlH * rateFactor,
    checkpoint: createHangCheckpoint(nextBag),
  };
}

/** True until the first rate change or volume correction of the bag that is hanging. */
export function isUnchangedSinceHung({checkpoint, hungAt}: Bag): boolean {
  return checkpoint.at.epochMs === hungAt.epochMs && !checkpoint.isMeasured;
}

/**
 * Corrects what was entered. `details.hungAt` and `details.rateMlH` apply only
 * while `isUnchangedSinceHung`, and a measured volume outranks a computed one.
 */
export function applyDetails(bag: Bag, details: BagDetails): Bag {
  if (isUnchangedSinceHung(bag)) {
    return {
      ...bag,
      ...details,
      resumeRateMlH: details.rateMlH > 0 ? details.rateMlH : bag.resumeRateMlH,
      checkpoint: createHangCheckpoint(details),
    };
  }
  const {checkpoint, hungAt, rateMlH} = bag;
  const isRemainingKnown = checkpoint.isMeasured && !bag.isEffluent;
  const addedMl = isRemainingKnown ? 0 : details.volumeMl - bag.volumeMl;
  const remainingMl = Math.min(
    details.volumeMl,
    Math.max(0, checkpoint.remainingMl + addedMl),
  );
  return {
    ...bag,
    ...details,
    hungAt,
    rateMlH,
    checkpoint: {...checkpoint, remainingMl},
  };
}
