import {findDrug} from '@modules/catalog/helpers/drugs';
import type {EventOfType, LogEvent} from '../types';
import {convertAmount, getAmount, roundAmount, type Amount} from './amounts';
import {isUnconfirmedOrder, isVoided} from './eventPredicates';

export type DoseSum = {
  doseCount: number;
  /** One sum per unit. Units of mass are converted to the drug's own. */
  amounts: Amount[];
  /** How many of the doses have no amount, and so are missing from `amounts`. */
  unknownAmountCount: number;
};

export type Total = {
  type: 'drug' | 'fluid';
  catalogId: string;
  label: string;
  given: DoseSum;
  /** Ordered, not confirmed. */
  unconfirmed: DoseSum;
};

function createDoseSum(): DoseSum {
  return {doseCount: 0, amounts: [], unknownAmountCount: 0};
}

function getNormalizedAmount(event: EventOfType<'drug' | 'fluid'>) {
  const amount = getAmount(event);
  const unit = event.type === 'drug' ? findDrug(event.catalogId)?.unit : null;
  const value = amount && unit && convertAmount(amount, unit);
  return value && unit ? {value, unit} : amount;
}

function addDose(sum: DoseSum, amount: Amount | null) {
  sum.doseCount += 1;
  if (!amount) {
    sum.unknownAmountCount += 1;
    return;
  }
  const existing = sum.amounts.find(({unit}) => unit === amount.unit);
  if (existing) {
    existing.value = roundAmount(existing.value + amount.value);
  } else {
    sum.amounts.push(amount);
  }
}

/** Boluses and fluids in order of first use. Voided events and infusions are excluded. */
export function calculateTotals(events: readonly LogEvent[]): Total[] {
  const totals = new Map<string, Total>();
  for (const event of events) {
    const isCounted =
      event.type === 'fluid' || (event.type === 'drug' && !event.isInfusion);
    if (!isCounted || isVoided(event)) {
      continue;
    }
    const {type, catalogId, label} = event;
    const total = totals.get(catalogId) ?? {
      type,
      catalogId,
      label,
      given: createDoseSum(),
      unconfirmed: createDoseSum(),
    };
    totals.set(catalogId, total);
    addDose(
      isUnconfirmedOrder(event) ? total.unconfirmed : total.given,
      getNormalizedAmount(event),
    );
  }
  return [...totals.values()];
}
