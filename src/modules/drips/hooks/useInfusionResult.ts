import {useFormContext, useWatch} from 'react-hook-form';
import {calculatorSchema, type InfusionValues} from '../helpers/infusionForm';

/** The enclosing form's result, or null as soon as an input is missing or invalid. */
export function useInfusionResult() {
  const {control} = useFormContext<InfusionValues>();
  const values = useWatch({control});
  const {name: drugName = '', entryMode = 'dose'} = values;
  const infusion = calculatorSchema.safeParse(values).data;
  return infusion?.basis
    ? {drugName, entryMode, rateMlH: infusion.rateMlH, basis: infusion.basis}
    : null;
}
