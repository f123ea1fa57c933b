import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {TINT_CLASS_NAMES} from '@styles/tones';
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

/** Joins each number to its unit with a no-break space. */
function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** The calculated rate or dose, its working, and a warning outside the usual range. */
export function InfusionResult({drugName, entryMode, rateMlH, basis}: Props) {
  const preset = findPresetForBag(useDripPresets(), drugName);
  const warning = preset && findRangeWarning(preset, rateMlH, basis);
  const [value, unit] =
    entryMode === 'dose'
      ? [formatRateValue(rateMlH), 'mL/h']
      : [formatDoseValue(calculateDose(rateMlH, basis).value), basis.doseUnit];
  const tone = warning ? 'warning' : 'brand';

  // The warning sits directly under the value, where the keyboard cannot hide it.
  return (
    <View
      accessible
      aria-live="polite"
      className={`min-h-20 rounded-button px-4 py-2 ${TINT_CLASS_NAMES[tone]}`}>
      <Typography variant="displaySmall" color={tone} isTabular>
        {value}
        <Typography variant="titleLarge" color={tone}>
          {` ${unit}`}
        </Typography>
      </Typography>
      {warning ? (
        <View className="flex-row items-center gap-2 pb-1">
          <Glyph icon={TriangleAlert} color={tone} size={18} />
          <Typography variant="labelLarge" color={tone} className="flex-1">
            {warning}
          </Typography>
        </View>
      ) : null}
      <Typography variant="bodyMedium" color="muted">
        {preventUnitBreaks(describeWorking(entryMode, rateMlH, basis))}
      </Typography>
    </View>
  );
}
