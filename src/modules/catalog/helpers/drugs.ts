import {z} from 'zod';
import drugData from '@assets/catalog/drugs.json';
import {drugSchema, type Drug} from '../types';

export const EPINEPHRINE_ID = 'epinephrine';

export const DRUGS: readonly Drug[] = z.array(drugSchema).parse(drugData);

const drugsById = new Map(DRUGS.map(drug => [drug.id, drug]));

/** For ids from stored records, which the catalog may not contain. */
export function findDrug(drugId: string): Drug | undefined {
  return drugsById.get(drugId);
}

/** For ids from the app's own code and assets. */
export function getDrug(drugId: string): Drug {
  const drug = findDrug(drugId);
  if (!drug) {
    throw new Error(`drugId "${drugId}" is not in the drug catalog`);
  }
  return drug;
}
