import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {Panel} from '@components/Panel';
import {formatNumberInput} from '@helpers/formatNumber';
import type {Bed} from '@modules/beds/types';
import {calculatorSchema} from '../helpers/infusionForm';
import {getBlankValues} from '../helpers/infusionValues';
import {useLiveValidation} from '../hooks/useLiveValidation';
import {CalculatorHeader} from './CalculatorHeader';
import {CalculatorResult} from './CalculatorResult';
import {InfusionFields} from './InfusionFields';

type Props = {bed: Bed; onEditPresets: () => void};

/** Holds its own inputs. Key it by `bed.id`, so that none carries over to another bed. */
export function DripCalculator({bed, onEditPresets}: Props) {
  const form = useForm({
    resolver: zodResolver(calculatorSchema),
    defaultValues: getBlankValues(bed),
  });
  const {getValues, setValue} = form;
  useLiveValidation(form);

  useEffect(() => {
    const weight = formatNumberInput(bed.weightKg);
    if (getValues('weight') !== weight) {
      setValue('weight', weight);
    }
  }, [bed.weightKg, getValues, setValue]);

  return (
    <FormProvider {...form}>
      <Panel className="gap-2 px-4 pb-4 pt-1">
        <CalculatorHeader onEditPresets={onEditPresets} />
        <InfusionFields />
        <CalculatorResult bed={bed} />
      </Panel>
    </FormProvider>
  );
}
