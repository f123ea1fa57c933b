import {ScrollContent} from '@components/ScrollContent';
import type {Bed} from '@modules/beds/types';
import {DripBags} from '@modules/drips/components/DripBags';
import {DripCalculator} from '@modules/drips/components/DripCalculator';

type Props = {
  bed: Bed;
  /** Each new value returns the carousel to the most urgent bag. */
  visitCount: number;
  onEditPresets: () => void;
};

export function DripsTab({bed, visitCount, onEditPresets}: Props) {
  return (
    <ScrollContent>
      <DripBags key={visitCount} bed={bed} onEditPresets={onEditPresets} />
      <DripCalculator bed={bed} onEditPresets={onEditPresets} />
    </ScrollContent>
  );
}
