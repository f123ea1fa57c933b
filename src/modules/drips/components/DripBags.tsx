import {ActionButton} from '@components/ActionButton';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {BagSection} from '@modules/bags/components/BagSection';
import {RateSheet} from '@modules/bags/components/RateSheet';
import {findDoseBasis} from '@modules/bags/helpers/calculateDose';
import type {Bag} from '@modules/bags/types';
import type {Bed} from '@modules/beds/types';
import type {InfusionValues} from '../helpers/infusionForm';
import {
  applyPreset,
  getBagValues,
  getBlankValues,
} from '../helpers/infusionValues';
import {DripBagSheet} from './DripBagSheet';
import {PresetPickerSheet} from './PresetPickerSheet';
import {TitrateSheet} from './TitrateSheet';

type Props = {bed: Bed; onEditPresets: () => void};

export function DripBags({bed, onEditPresets}: Props) {
  const {openSheet} = useSheet();

  function openBagForm(initialValues: InfusionValues, bag?: Bag) {
    openSheet(
      <DripBagSheet bed={bed} bag={bag} initialValues={initialValues} />,
    );
  }

  function openPresetPicker() {
    const blankValues = getBlankValues(bed);
    openSheet(
      <PresetPickerSheet
        title={messages.bags.addBag}
        onSelect={preset => openBagForm(applyPreset(blankValues, preset))}
        onEditPresets={onEditPresets}
        renderFooter={name => (
          <ActionButton
            variant="tonal"
            label={messages.drips.enterByHand}
            onPress={() =>
              openBagForm({...blankValues, name, entryMode: 'rate'})
            }
          />
        )}
      />,
    );
  }

  function openTitration(bag: Bag) {
    const basis = findDoseBasis(bag, bed.weightKg);
    openSheet(
      basis ? (
        <TitrateSheet bag={bag} bed={bed} basis={basis} />
      ) : (
        <RateSheet bag={bag} bed={bed} />
      ),
    );
  }

  return (
    <BagSection
      bed={bed}
      kind="drip"
      onAdd={openPresetPicker}
      onEdit={bag => openBagForm(getBagValues(bag, bed), bag)}
      onChangeRate={openTitration}
    />
  );
}
