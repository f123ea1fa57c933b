import {useController, useFormContext} from 'react-hook-form';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {messages} from '@locales/messages';
import {AMOUNT_UNITS} from '@modules/bags/types';
import type {InfusionValues} from '../helpers/infusionForm';
import {useUnitPicker} from '../hooks/useUnitPicker';

type Values = Pick<InfusionValues, 'amount' | 'amountUnit' | 'volume'>;

/** The enclosing form's drug amount, its unit and the bag volume. */
export function ConcentrationFields({placeholder}: {placeholder?: string}) {
  const {control} = useFormContext<Values>();
  const {field} = useController({control, name: 'amountUnit'});
  const unitPicker = useUnitPicker({
    label: messages.drips.fields.amountUnit,
    units: AMOUNT_UNITS,
    unit: field.value,
    onChange: field.onChange,
  });

  return (
    <>
      <FieldGrid isFirstWide>
        <NumberField
          control={control}
          name="amount"
          label={messages.bags.fields.amount}
          placeholder={placeholder}
          suffix={unitPicker.button}
        />
        <NumberField
          control={control}
          name="volume"
          label={messages.bags.fields.volume}
          unit="mL"
        />
      </FieldGrid>
      {unitPicker.choices}
    </>
  );
}
