import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {NumberField} from '@components/form/NumberField';
import {FormSheet} from '@components/sheet/FormSheet';
import {Typography} from '@components/Typography';
import {createNumberSchema} from '@helpers/fieldSchemas';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {convertContainedMl, getRemainingMl} from '../helpers/bagStatus';
import {describeRemainingVolume, getFlowMessages} from '../helpers/describeBag';
import {useBagChange} from '../hooks/useBagChange';
import {useBagNowMs} from '../hooks/useBagNowMs';
import type {Bag} from '../types';

export function CorrectVolumeSheet({bag, bed}: {bag: Bag; bed: Bed}) {
  const {correctVolume} = useBagChange(bag);
  const remainingMl = getRemainingMl(bag, useBagNowMs(bag));
  const volumeRules = {min: 0, max: bag.volumeMl, unit: 'mL'};
  const form = useForm({
    resolver: zodResolver(z.object({volume: createNumberSchema(volumeRules)})),
    defaultValues: {volume: ''},
  });

  return (
    <FormSheet
      form={form}
      title={messages.bags.correctVolume}
      subtitle={`${bag.name} · ${bed.label}`}
      onSubmit={({volume}) => correctVolume(convertContainedMl(bag, volume))}>
      <NumberField
        control={form.control}
        name="volume"
        label={getFlowMessages(bag).measuredVolume}
        unit="mL"
        autoFocus
      />
      <Typography variant="bodyMedium" color="muted">
        {formatMessage(messages.bags.calculatedVolume, {
          volume: describeRemainingVolume(bag, remainingMl),
        })}
      </Typography>
    </FormSheet>
  );
}
