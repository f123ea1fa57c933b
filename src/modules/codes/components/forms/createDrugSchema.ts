import {createOptionalNumberSchema} from '@helpers/fieldSchemas';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumber, formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {getDrug} from '@modules/catalog/helpers/drugs';
import {isImplausibleDose} from '../../helpers/amounts';
import {createDrugContent} from '../../helpers/createContent';
import {formValuesSchema, getDoseKey} from './eventFormValues';

const MAX_DOSE = 100_000;

function describePlausibleRange(drugId: string): string {
  const {plausibleDoses, unit} = getDrug(drugId);
  return formatMessage(messages.eventForms.drug.unusualDose, {
    min: formatNumber(plausibleDoses.min),
    max: formatQuantity(plausibleDoses.max, unit),
  });
}

/** An implausible dose fails on `confirmedDoseKey` until that field holds the dose's key. */
export function createDrugSchema() {
  return formValuesSchema
    .extend({amount: createOptionalNumberSchema({max: MAX_DOSE})})
    .transform((values, context) => {
      const {catalogId, amount: dose, unit, route, isInfusion} = values;
      const content = createDrugContent(catalogId, {
        dose,
        unit,
        route,
        isInfusion,
      });
      if (
        isImplausibleDose(content) &&
        values.confirmedDoseKey !== getDoseKey(content)
      ) {
        context.addIssue({
          code: 'custom',
          path: ['confirmedDoseKey'],
          message: describePlausibleRange(catalogId),
        });
      }
      return content;
    });
}
