import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Notice} from '@components/Notice';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {describeWeightChange} from '../helpers/describeWeightChange';
import {useBedBags} from '../hooks/useBedBags';

type Props = {
  bed: Bed;
  weightKg: number | null;
  /** The bag that the enclosing form edits, which shows its own dose. */
  excludedBagId?: string;
};

/** Shows, before it is saved, what a new dosing weight does to the bed's doses. */
export function WeightChangeNotice({bed, weightKg, excludedBagId}: Props) {
  const bags = useBedBags(bed.id).filter(bag => bag.id !== excludedBagId);
  const lines = describeWeightChange(bags, bed.weightKg, weightKg);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={messages.bags.weightChange.title}
      detail={lines.join('\n')}
    />
  );
}
