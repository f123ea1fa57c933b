import {useSheet} from '@components/sheet/useSheet';
import type {Bed} from '@modules/beds/types';
import {BagSection} from './BagSection';
import {CrrtBagSheet} from './CrrtBagSheet';
import {RateSheet} from './RateSheet';

export function CrrtBags({bed}: {bed: Bed}) {
  const {openSheet} = useSheet();
  return (
    <BagSection
      bed={bed}
      kind="crrt"
      onAdd={() => openSheet(<CrrtBagSheet bed={bed} />)}
      onEdit={bag => openSheet(<CrrtBagSheet bed={bed} bag={bag} />)}
      onChangeRate={bag => openSheet(<RateSheet bed={bed} bag={bag} />)}
    />
  );
}
