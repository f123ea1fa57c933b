import Weight from 'lucide-react-native/icons/weight';
import {Notice} from '@components/Notice';
import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {WeightChangeNotice} from '@modules/bags/components/WeightChangeNotice';
import type {Bed} from '@modules/beds/types';
import {useInfusionResult} from '../hooks/useInfusionResult';
import {InfusionResult} from './InfusionResult';

/** The bag form's result, and what its weight does to the bed. */
export function DripBagPreview({bed, bagId}: {bed: Bed; bagId?: string}) {
  const result = useInfusionResult();
  if (result === null) {
    return null;
  }
  const weightKg = result.basis.weightKg ?? bed.weightKg;
  return (
    <>
      {weightKg !== null &&
        bed.weightKg !== null &&
        weightKg !== bed.weightKg && (
          <Notice
            tone="warning"
            icon={Weight}
            title={formatMessage(messages.drips.changesBedWeight, {
              bed: bed.label,
              previousWeight: formatQuantity(bed.weightKg, 'kg'),
              weight: formatQuantity(weightKg, 'kg'),
            })}
          />
        )}
      <WeightChangeNotice bed={bed} weightKg={weightKg} excludedBagId={bagId} />
      <InfusionResult {...result} />
    </>
  );
}
