import {z} from 'zod';
import {formatNumberInput} from '@helpers/formatNumber';
import {getDrug} from '@modules/catalog/helpers/drugs';
import {getIntervention} from '@modules/catalog/helpers/interventions';
import {getRhythmLabel} from '@modules/catalog/helpers/rhythms';
import {
  doseUnitSchema,
  rhythmSchema,
  routeSchema,
} from '@modules/catalog/types';
import type {ContentOfType, EventContent} from '../../eventContent';
import {createShockContent} from '../../helpers/createContent';

/** The fields of every event form. Each event type uses some of them. */
export const formValuesSchema = z.object({
  catalogId: z.string(),
  /** The text of a dose, an energy, a volume, a result or a vital sign. */
  amount: z.string(),
  diastolic: z.string(),
  /** A note, an access site or a procedure's name. */
  text: z.string(),
  unit: doseUnitSchema,
  route: routeSchema.nullable(),
  isInfusion: z.boolean(),
  /** The `getDoseKey` of the implausible dose that the user confirmed. */
  confirmedDoseKey: z.string().nullable(),
  isSynchronized: z.boolean(),
  rhythm: rhythmSchema,
});
export type EventFormValues = z.infer<typeof formValuesSchema>;

const UNUSED_VALUES: EventFormValues = {
  catalogId: '',
  amount: '',
  diastolic: '',
  text: '',
  unit: 'mg',
  route: null,
  isInfusion: false,
  confirmedDoseKey: null,
  isSynchronized: false,
  rhythm: 'other',
};

/** Changes with the drug, the dose and the unit, so a confirmation applies to one dose only. */
export function getDoseKey({
  catalogId,
  dose,
  unit,
}: Pick<ContentOfType<'drug'>, 'catalogId' | 'dose' | 'unit'>): string {
  return [catalogId, dose, unit].join(' ');
}

function getUsedValues(content: EventContent): Partial<EventFormValues> {
  switch (content.type) {
    case 'drug':
      return {
        amount: formatNumberInput(content.dose),
        unit: content.unit ?? getDrug(content.catalogId).unit,
        route: content.route,
        isInfusion: content.isInfusion,
      };
    case 'shock':
      return {
        amount: formatNumberInput(content.energyJ),
        isSynchronized: content.isSynchronized,
      };
    case 'rhythm':
      return {rhythm: content.rhythm};
    case 'access':
      return {text: content.site ?? ''};
    case 'fluid':
      return {amount: formatNumberInput(content.dose)};
    case 'diagnostic':
      return {amount: formatNumberInput(content.value)};
    case 'observation': {
      const [amount = '', diastolic = ''] = content.value.split('/');
      return {amount, diastolic};
    }
    case 'note':
    case 'procedure':
      return {text: content.label};
    default:
      return {};
  }
}

export function getFormValues(content: EventContent): EventFormValues {
  const catalogId = 'catalogId' in content ? content.catalogId : null;
  return {
    ...UNUSED_VALUES,
    catalogId: catalogId ?? '',
    ...getUsedValues(content),
  };
}

export function getSelectedLabel(
  initial: EventContent,
  {catalogId, isSynchronized, rhythm}: EventFormValues,
): string {
  switch (initial.type) {
    case 'drug':
      return getDrug(catalogId).label;
    case 'shock':
      return createShockContent(null, {isSynchronized}).label;
    case 'rhythm':
      return getRhythmLabel(rhythm);
    default:
      return catalogId === ''
        ? initial.label
        : getIntervention(catalogId).label;
  }
}
