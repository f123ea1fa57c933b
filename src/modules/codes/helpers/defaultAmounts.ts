import {findDrug} from '@modules/catalog/helpers/drugs';
import {getDefaultDoses} from '@modules/settings/helpers/getDefaultDoses';
import type {Settings} from '@modules/settings/types';
import type {CodeState} from '../types';
import {getDoseCount} from './codeState';

const FIRST_SHOCK_ENERGY_J = 200;

/** The default for the next bolus of `drugId`, in the drug's unit, or null if it has none. */
export function getNextDefaultDose(
  state: CodeState,
  settings: Settings,
  drugId: string,
): number | null {
  const drug = findDrug(drugId);
  const doses = drug ? getDefaultDoses(settings, drug) : [];
  return doses[getDoseCount(state, drugId)] ?? doses.at(-1) ?? null;
}

/** 200 J first, then the last defibrillation energy. */
export function getNextEnergyJ(state: CodeState): number {
  return state.lastEnergyJ ?? FIRST_SHOCK_ENERGY_J;
}
