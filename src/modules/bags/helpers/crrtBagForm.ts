import {z} from 'zod';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {Bag, BagDetails} from '../types';
import {
  bagNameSchema,
  bagVolumeSchema,
  createHungAtSchema,
  createRateSchema,
} from './bagFieldSchemas';

export const CRRT_BAG_ROLES = ['dialysate', 'replacement', 'effluent'] as const;

const DEFAULT_VOLUME_ML = 5000;

export function createCrrtBagSchema(getNowMs: () => number, bag?: Bag) {
  return z
    .object({
      role: z.enum(CRRT_BAG_ROLES),
      name: bagNameSchema,
      volume: bagVolumeSchema,
      rate: createRateSchema('crrt'),
      hungAt: createHungAtSchema(getNowMs, {stored: bag?.hungAt}),
    })
    .transform(
      ({role, name, volume, rate, hungAt}): BagDetails => ({
        name,
        isEffluent: role === 'effluent',
        volumeMl: volume,
        rateMlH: rate,
        hungAt,
        concentration: null,
        doseUnit: null,
      }),
    );
}

export function getCrrtBagValues(
  nowMs: number,
  bag?: Bag,
): z.input<ReturnType<typeof createCrrtBagSchema>> {
  return {
    role: bag?.isEffluent ? 'effluent' : 'dialysate',
    name: bag?.name ?? messages.bags.crrtRoles.dialysate,
    volume: formatNumberInput(bag?.volumeMl ?? DEFAULT_VOLUME_ML),
    rate: formatNumberInput(bag?.rateMlH ?? null),
    hungAt: new Date(bag?.hungAt.epochMs ?? nowMs),
  };
}
