import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {NumberField} from '@components/form/NumberField';
import {FormSheet} from '@components/sheet/FormSheet';
import {messages} from '@locales/messages';
import type {DoseBasis} from '@modules/bags/helpers/calculateDose';
import {describeCurrentRate} from '@modules/bags/helpers/describeBag';
import {useBagChange} from '@modules/bags/hooks/useBagChange';
import type {Bag} from '@modules/bags/types';
import type {Bed} from '@modules/beds/types';
import {createTitrationSchema} from '../helpers/infusionForm';
import {useLiveValidation} from '../hooks/useLiveValidation';
import {EntryModeTabs} from './EntryModeTabs';
import {InfusionResult} from './InfusionResult';

type Props = {bag: Bag; bed: Bed; basis: DoseBasis};

export function TitrateSheet({bag, bed, basis}: Props) {
  const {changeRate} = useBagChange(bag);
  const schema = createTitrationSchema(basis);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {entryMode: 'dose' as const, dose: '', rate: ''},
  });
  useLiveValidation(form);
  const values = useWatch({control: form.control});
  const {entryMode = 'dose'} = values;
  const result = schema.safeParse(values).data;
  const isByDose = entryMode === 'dose';

  return (
    <FormSheet
      form={form}
      title={bag.name}
      subtitle={describeCurrentRate(bag, bed)}
      onSubmit={({rateMlH}) => changeRate(rateMlH)}>
      <EntryModeTabs />
      <NumberField
        key={entryMode}
        control={form.control}
        name={entryMode}
        label={
          isByDose
            ? messages.drips.fields.newDose
            : messages.bags.fields.newRate
        }
        unit={isByDose ? basis.doseUnit : 'mL/h'}
        autoFocus
      />
      {result && (
        <InfusionResult
          drugName={bag.name}
          entryMode={entryMode}
          rateMlH={result.rateMlH}
          basis={basis}
        />
      )}
    </FormSheet>
  );
}
