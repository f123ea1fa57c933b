import {ListRow} from '@components/ListRow';
import {MaxFontScaleContext} from '@components/Typography';
import {formatConcentration} from '@modules/bags/helpers/formatInfusion';
import {formatDoseRange} from '../helpers/presets';
import type {DripPreset} from '../types';

/** Keeps a long drug name, which cannot wrap, on one line. */
const MAX_FONT_SCALE = 1.7;

type Props = {preset: DripPreset; hasRanges?: boolean; onPress: () => void};

export function PresetRow({preset, hasRanges = false, onPress}: Props) {
  const lines = [
    formatConcentration(preset, preset.doseUnit),
    ...(hasRanges ? preset.usualRanges.map(formatDoseRange) : []),
  ];
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <ListRow
        title={preset.drug}
        detail={lines.join('\n')}
        onPress={onPress}
      />
    </MaxFontScaleContext>
  );
}
