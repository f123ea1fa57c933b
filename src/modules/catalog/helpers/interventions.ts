import interventionData from '@assets/catalog/interventions.json';
import type {Intervention} from '../types';

type InterventionCategory = keyof typeof interventionData;

export const INTERVENTIONS: Readonly<
  Record<InterventionCategory, readonly Intervention[]>
> = interventionData;

const interventionsById = new Map(
  Object.values(INTERVENTIONS)
    .flat()
    .map(intervention => [intervention.id, intervention]),
);

export function getIntervention(catalogId: string): Intervention {
  const intervention = interventionsById.get(catalogId);
  if (!intervention) {
    throw new Error(
      `catalogId "${catalogId}" is not in the intervention catalog`,
    );
  }
  return intervention;
}
