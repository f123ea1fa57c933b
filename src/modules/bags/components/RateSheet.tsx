import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {NumberField} from '@components/form/NumberField';
import {FormSheet} from '@components/sheet/FormSheet';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {createRateSchema} from '../helpers/bagFieldSchemas';
import {describeCurrentRate} from '../helpers/describeBag';
import {useBagChange} from '../hooks/useBagChange';
import type {Bag} from '../types';

/** Changes the rate of a bag that has no dose. */
export function RateSheet({bag, bed}: {bag: Bag; bed: Bed}) {
  const {changeRate} = useBagChange(bag);
  const form = useForm({
    resolver: zodResolver(z.object({rate: createRateSchema(bag.kind)})),
    defaultValues: {rate: ''},
  });

  return (
    <FormSheet
      form={form}
      title={bag.name}
      subtitle={describeCurrentRate(bag, bed)}
      onSubmit={({rate}) => changeRate(rate)}>
      <NumberField
        control={form.control}
        name="rate"
        label={messages.bags.fields.newRate}
        unit="mL/h"
        autoFocus
      />
      {bag.concentration && (
        <Typography variant="bodyMedium" color="muted">
          {messages.bags.titrationNeedsWeight}
        </Typography>
      )}
    </FormSheet>
  );
}
