import {ScrollContent} from '@components/ScrollContent';
import type {Bed} from '@modules/beds/types';
import {DripBags} from '@modules/drips/components/DripBags';
import {DripCalculator} from '@modules/drips/components/DripCalculator';

type Props = {bed: Bed; onEditPresets: () => void};

export function DripsTab({bed, onEditPresets}: Props) {
  return (
    <ScrollContent>
      <DripBags bed={bed} onEditPresets={onEditPresets} />
      <DripCalculator bed={bed} onEditPresets={onEditPresets} />
    </ScrollContent>
  );
}
