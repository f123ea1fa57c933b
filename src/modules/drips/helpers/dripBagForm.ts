import {z} from 'zod';
import {
  bagNameSchema,
  createHungAtSchema,
} from '@modules/bags/helpers/bagFieldSchemas';
import {formatRate} from '@modules/bags/helpers/formatInfusion';
import type {Bag, BagDetails} from '@modules/bags/types';
import {infusionValuesSchema, parseField, parseInfusion} from './infusionForm';

/** The form that adds a drip bag, or that edits `bag`. */
export function createDripBagSchema(getNowMs: () => number, bag?: Bag) {
  const hungAtSchema = createHungAtSchema(getNowMs, {stored: bag?.hungAt});
  return infusionValuesSchema
    .extend({hungAt: z.date()})
    .transform((values, context) => {
      const name = parseField(values, 'name', bagNameSchema, context);
      const hungAt = parseField(values, 'hungAt', hungAtSchema, context);
      const {rateMlH, volumeMl, concentration, weightKg} = parseInfusion(
        values,
        context,
        values.entryMode === 'dose',
      );
      if (!name || !hungAt || context.issues.length > 0) {
        return z.NEVER;
      }
      // The field shows a rounded rate. Left as it is, it keeps the exact one.
      const isRateKept = bag && formatRate(bag.rateMlH) === formatRate(rateMlH);
      const details: BagDetails = {
        name,
        hungAt,
        volumeMl,
        concentration,
        doseUnit: concentration && values.doseUnit,
        rateMlH: isRateKept ? bag.rateMlH : rateMlH,
        isEffluent: false,
      };
      return {details, weightKg};
    });
}
