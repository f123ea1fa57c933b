import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Notice} from '@components/Notice';
import {Typography} from '@components/Typography';
import {
  calculateDose,
  type DoseBasis,
} from '@modules/bags/helpers/calculateDose';
import {
  formatDoseValue,
  formatRateValue,
} from '@modules/bags/helpers/formatInfusion';
import {describeWorking} from '../helpers/describeWorking';
import {findPresetForBag, findRangeWarning} from '../helpers/presets';
import {useDripPresets} from '../hooks/useDripPresets';
import type {EntryMode} from '../types';

type Props = {
  /** Selects the preset whose usual range applies. */
  drugName: string;
  entryMode: EntryMode;
  rateMlH: number;
  basis: DoseBasis;
};

/** The calculated rate or dose, its working, and a warning outside the usual range. */
export function InfusionResult({drugName, entryMode, rateMlH, basis}: Props) {
  const preset = findPresetForBag(useDripPresets(), drugName);
  const warning = preset && findRangeWarning(preset, rateMlH, basis);
  const [value, unit] =
    entryMode === 'dose'
      ? [formatRateValue(rateMlH), 'mL/h']
      : [formatDoseValue(calculateDose(rateMlH, basis).value), basis.doseUnit];

  return (
    <View className="gap-2">
      <View
        accessible
        aria-live="polite"
        className="min-h-20 rounded-button bg-brandTint px-4 py-2">
        <Typography variant="displaySmall" color="brand" isTabular>
          {value}
          <Typography variant="titleLarge" color="brand">
            {` ${unit}`}
          </Typography>
        </Typography>
        <Typography variant="bodyMedium" color="muted">
          {describeWorking(entryMode, rateMlH, basis)}
        </Typography>
      </View>
      {warning ? (
        <Notice tone="warning" icon={TriangleAlert} title={warning} />
      ) : null}
    </View>
  );
}
