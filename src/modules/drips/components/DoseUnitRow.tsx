import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {DOSE_UNITS, type DoseUnit} from '@modules/bags/types';
import {useUnitPicker} from '../hooks/useUnitPicker';

type Props = {unit: DoseUnit; onChange: (unit: DoseUnit) => void};

/** Selects the dose unit where there is no dose field to carry it. */
export function DoseUnitRow({unit, onChange}: Props) {
  const label = messages.drips.fields.doseUnit;
  const unitPicker = useUnitPicker({label, units: DOSE_UNITS, unit, onChange});
  return (
    <>
      <View className="flex-row items-center justify-between gap-2 rounded-button border border-outline px-3 py-3">
        <Typography variant="bodyMedium" color="muted" className="shrink">
          {label}
        </Typography>
        {unitPicker.button}
      </View>
      {unitPicker.choices}
    </>
  );
}
