import {z} from 'zod';
import type {Bag, NextBag} from '../types';
import {
  bagVolumeSchema,
  createHungAtSchema,
  drugAmountSchema,
  findRateError,
} from './bagFieldSchemas';
import {applyNextBag} from './bagTransitions';

/** The next bag of the same drug, which cannot be hung before the last change of `bag`. */
export function createNextBagSchema(bag: Bag, getNowMs: () => number) {
  const {concentration} = bag;
  return z
    .object({
      amount: concentration ? drugAmountSchema : z.string().transform(() => 0),
      volume: bagVolumeSchema,
      hungAt: createHungAtSchema(getNowMs, {earliest: bag.checkpoint.at}),
    })
    .transform(({amount, volume: volumeMl, hungAt}, context): NextBag => {
      const nextBag = {
        volumeMl,
        hungAt,
        concentration: concentration && {...concentration, amount, volumeMl},
      };
      const {resumeRateMlH} = applyNextBag(bag, nextBag);
      const message = findRateError(resumeRateMlH, bag.kind);
      if (message !== null) {
        context.addIssue({code: 'custom', path: ['amount'], message});
      }
      return nextBag;
    });
}
