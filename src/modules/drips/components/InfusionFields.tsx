import {useController, useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {messages} from '@locales/messages';
import {DOSE_UNIT_PARTS} from '@modules/bags/helpers/doseUnits';
import {DOSE_UNITS} from '@modules/bags/types';
import type {InfusionValues} from '../helpers/infusionForm';
import {useUnitPicker} from '../hooks/useUnitPicker';
import {ConcentrationFields} from './ConcentrationFields';
import {DoseUnitRow} from './DoseUnitRow';

const {fields} = messages.drips;

type Props = {
  /** Lets a typed rate stand without a drug, as for a plain fluid. */
  isDrugOptional?: boolean;
  /** Hides the rate of a bag that only Titrate can change. */
  isRateFixed?: boolean;
  autoFocus?: boolean;
};

/** The enclosing form's dose or rate, weight and concentration. */
export function InfusionFields({
  isDrugOptional = false,
  isRateFixed = false,
  autoFocus,
}: Props) {
  const {control} = useFormContext<InfusionValues>();
  const [entryMode, amount] = useWatch({
    control,
    name: ['entryMode', 'amount'],
  });
  const {field: doseUnitField} = useController({control, name: 'doseUnit'});
  const unitPicker = useUnitPicker({
    label: fields.doseUnit,
    units: DOSE_UNITS,
    unit: doseUnitField.value,
    onChange: doseUnitField.onChange,
  });
  const isByDose = entryMode === 'dose';
  const isPlainFluid = isDrugOptional && !isByDose && amount.trim() === '';

  return (
    <View className="gap-2">
      <FieldGrid isFirstWide>
        {!isRateFixed && (
          <NumberField
            key={entryMode}
            control={control}
            name={entryMode}
            label={fields[entryMode]}
            autoFocus={autoFocus}
            {...(isByDose ? {suffix: unitPicker.button} : {unit: 'mL/h'})}
          />
        )}
        {!isPlainFluid && DOSE_UNIT_PARTS[doseUnitField.value].isPerKg && (
          <NumberField
            control={control}
            name="weight"
            label={messages.beds.weight}
            unit="kg"
          />
        )}
      </FieldGrid>
      {isByDose && unitPicker.choices}
      <ConcentrationFields
        placeholder={isPlainFluid ? fields.noDrug : undefined}
      />
      {!isByDose && !isPlainFluid && (
        <DoseUnitRow
          unit={doseUnitField.value}
          onChange={doseUnitField.onChange}
        />
      )}
    </View>
  );
}
