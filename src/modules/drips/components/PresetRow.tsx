import {ListRow} from '@components/ListRow';
import {formatConcentration} from '@modules/bags/helpers/formatInfusion';
import {formatDoseRange} from '../helpers/presets';
import type {DripPreset} from '../types';

type Props = {preset: DripPreset; hasRanges?: boolean; onPress: () => void};

export function PresetRow({preset, hasRanges = false, onPress}: Props) {
  const lines = [
    formatConcentration(preset, preset.doseUnit),
    ...(hasRanges ? preset.usualRanges.map(formatDoseRange) : []),
  ];
  return (
    <ListRow title={preset.drug} detail={lines.join('\n')} onPress={onPress} />
  );
}
