import {zodResolver} from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useForm, useWatch} from 'react-hook-form';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {Notice} from '@components/Notice';
import {FormSheet} from '@components/sheet/FormSheet';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumberInput} from '@helpers/formatNumber';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {applyNextBag} from '../helpers/bagTransitions';
import {describeBagContents, describeBagRate} from '../helpers/describeBag';
import {formatRate} from '../helpers/formatInfusion';
import {createNextBagSchema} from '../helpers/nextBagForm';
import {useBagChange} from '../hooks/useBagChange';
import type {Bag} from '../types';
import {HungAtField} from './HungAtField';

const {fields, next} = messages.bags;

export function NextBagSheet({bag, bed}: {bag: Bag; bed: Bed}) {
  const {clock} = useServices();
  const {hangNextBag} = useBagChange(bag);
  const schema = createNextBagSchema(bag, () => clock.getNowMs());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: formatNumberInput(bag.concentration?.amount ?? null),
      volume: formatNumberInput(bag.volumeMl),
      hungAt: new Date(clock.getNowMs()),
    },
  });
  const {control} = form;
  const nextBag = schema.safeParse(useWatch({control})).data;

  return (
    <FormSheet
      form={form}
      title={messages.bags.nextBag}
      subtitle={`${bag.name} · ${bed.label}`}
      submitLabel={next.submit}
      onSubmit={hangNextBag}>
      <FieldGrid>
        {bag.concentration && (
          <NumberField
            control={control}
            name="amount"
            label={fields.amount}
            unit={bag.concentration.amountUnit}
          />
        )}
        <NumberField
          control={control}
          name="volume"
          label={fields.volume}
          unit="mL"
        />
      </FieldGrid>
      {nextBag && (
        <RatePreview bag={bag} nextBag={applyNextBag(bag, nextBag)} bed={bed} />
      )}
      <HungAtField />
    </FormSheet>
  );
}

type PreviewProps = {bag: Bag; nextBag: Bag; bed: Bed};

function RatePreview({bag, nextBag, bed}: PreviewProps) {
  const rate = formatRate(nextBag.resumeRateMlH);
  if (rate === formatRate(bag.resumeRateMlH)) {
    return (
      <Typography color="muted">
        {describeBagRate(nextBag, bed.weightKg)}
      </Typography>
    );
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={formatMessage(next.newRate, {rate})}
      detail={describeBagContents(nextBag)}
    />
  );
}
