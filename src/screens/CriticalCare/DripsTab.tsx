import {memo} from 'react';
import {ScrollContent} from '@components/ScrollContent';
import type {Bed} from '@modules/beds/types';
import {DripBags} from '@modules/drips/components/DripBags';
import {DripCalculator} from '@modules/drips/components/DripCalculator';

/** Keeps the calculator's result above the keyboard while the dose is typed. */
const RESULT_CLEARANCE = 150;

type Props = {bed: Bed; onEditPresets: () => void};

export const DripsTab = memo(function DripsTabView({
  bed,
  onEditPresets,
}: Props) {
  return (
    <ScrollContent keyboardClearance={RESULT_CLEARANCE}>
      <DripBags bed={bed} onEditPresets={onEditPresets} />
      <DripCalculator bed={bed} onEditPresets={onEditPresets} />
    </ScrollContent>
  );
});
