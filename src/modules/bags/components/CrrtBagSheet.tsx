import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {TextField} from '@components/form/TextField';
import {FormSheet} from '@components/sheet/FormSheet';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {isUnchangedSinceHung} from '../helpers/bagTransitions';
import {
  createCrrtBagSchema,
  CRRT_BAG_ROLES,
  getCrrtBagValues,
} from '../helpers/crrtBagForm';
import {useBagStore} from '../hooks/useBagStore';
import type {Bag} from '../types';
import {HungAtField} from './HungAtField';

const {addBag, editBag, crrtRoles, fields} = messages.bags;

const ROLE_CHOICES = CRRT_BAG_ROLES.map(value => ({
  value,
  label: crrtRoles[value],
}));

/** Adds a CRRT bag, or edits `bag`. */
export function CrrtBagSheet({bed, bag}: {bed: Bed; bag?: Bag}) {
  const {clock} = useServices();
  const bagStore = useBagStore();
  const form = useForm({
    resolver: zodResolver(createCrrtBagSchema(() => clock.getNowMs(), bag)),
    defaultValues: getCrrtBagValues(clock.getNowMs(), bag),
  });
  const {control} = form;
  const role = useWatch({control, name: 'role'});

  function selectRole(nextRole: typeof role) {
    if (form.getValues('name') === crrtRoles[role]) {
      form.setValue('name', crrtRoles[nextRole]);
    }
    form.setValue('role', nextRole);
  }

  return (
    <FormSheet
      form={form}
      title={bag ? editBag : addBag}
      subtitle={bed.label}
      onSubmit={details =>
        bag
          ? bagStore.editBag(bag.id, details)
          : bagStore.addBag({...details, bedId: bed.id, kind: 'crrt'})
      }>
      {!bag && (
        <ChoiceGroup
          label={fields.role}
          isLabelHidden
          choices={ROLE_CHOICES}
          value={role}
          onChange={selectRole}
        />
      )}
      <TextField control={control} name="name" label={fields.name} />
      <FieldGrid>
        <NumberField
          control={control}
          name="volume"
          label={fields.volume}
          unit="mL"
        />
        {(!bag || isUnchangedSinceHung(bag)) && (
          <NumberField
            control={control}
            name="rate"
            label={messages.bags.rate}
            unit="mL/h"
          />
        )}
      </FieldGrid>
      <HungAtField bag={bag} />
    </FormSheet>
  );
}
