import {useFormContext} from 'react-hook-form';
import {ChoiceField} from '@components/form/ChoiceField';
import {messages} from '@locales/messages';
import type {WindowValues} from '../helpers/formSchemas';

const {balanceSigns, fields} = messages.crrt;

const SIGN_CHOICES = (['negative', 'positive'] as const).map(value => ({
  value,
  label: balanceSigns[value],
}));

/** The `balance.sign` of the enclosing FormProvider. */
export function BalanceSignField() {
  const {control} = useFormContext<Pick<WindowValues, 'balance'>>();
  return (
    <ChoiceField
      control={control}
      name="balance.sign"
      label={fields.balanceSign}
      choices={SIGN_CHOICES}
    />
  );
}
