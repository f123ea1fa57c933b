import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {TextField} from '@components/form/TextField';
import {FormSheet} from '@components/sheet/FormSheet';
import {useShowToast} from '@components/ToastProvider';
import {formatMessage} from '@helpers/formatMessage';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {HungAtField} from '@modules/bags/components/HungAtField';
import {isUnchangedSinceHung} from '@modules/bags/helpers/bagTransitions';
import {useBagStore} from '@modules/bags/hooks/useBagStore';
import type {Bag, BagDetails} from '@modules/bags/types';
import {useBedStore} from '@modules/beds/hooks/useBedStore';
import type {Bed} from '@modules/beds/types';
import {createDripBagSchema} from '../helpers/dripBagForm';
import type {InfusionValues} from '../helpers/infusionForm';
import {useLiveValidation} from '../hooks/useLiveValidation';
import {DripBagPreview} from './DripBagPreview';
import {EntryModeTabs} from './EntryModeTabs';
import {InfusionFields} from './InfusionFields';

type Props = {
  bed: Bed;
  initialValues: InfusionValues;
  /** The bag to edit. Without it, the sheet adds one. */
  bag?: Bag;
};

export function DripBagSheet({bed, initialValues, bag}: Props) {
  const {clock} = useServices();
  const bagStore = useBagStore();
  const bedStore = useBedStore();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(createDripBagSchema(() => clock.getNowMs(), bag)),
    defaultValues: {
      ...initialValues,
      hungAt: new Date(bag?.hungAt.epochMs ?? clock.getNowMs()),
    },
  });
  useLiveValidation(form);
  const isRateFixed = bag !== undefined && !isUnchangedSinceHung(bag);
  const hasName = initialValues.name !== '';

  function saveBag(details: BagDetails, weightKg: number | null) {
    if (weightKg !== null && weightKg !== bed.weightKg) {
      bedStore.updateBed(bed.id, {weightKg});
    }
    if (bag) {
      bagStore.editBag(bag.id, details);
    } else {
      bagStore.addBag({...details, bedId: bed.id, kind: 'drip'});
      showToast({
        message: formatMessage(messages.drips.bagAdded, {
          name: details.name,
          bed: bed.label,
        }),
      });
    }
  }

  return (
    <FormSheet
      form={form}
      title={bag ? messages.bags.editBag : messages.bags.addBag}
      subtitle={bed.label}
      onSubmit={({details, weightKg}) => saveBag(details, weightKg)}>
      <TextField
        control={form.control}
        name="name"
        label={messages.drips.fields.name}
        autoFocus={!hasName}
      />
      {!isRateFixed && <EntryModeTabs />}
      <InfusionFields
        isDrugOptional
        isRateFixed={isRateFixed}
        autoFocus={hasName && initialValues[initialValues.entryMode] === ''}
      />
      <DripBagPreview bed={bed} bagId={bag?.id} />
      <HungAtField bag={bag} />
    </FormSheet>
  );
}
