import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {GlyphButton} from '@components/GlyphButton';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {BagBadge} from '@modules/bags/components/BagBadge';
import {useBedBags} from '@modules/bags/hooks/useBedBags';
import {describeBed} from '@modules/beds/helpers/bedLabels';
import type {Bed} from '@modules/beds/types';
import {OverdueReminderBadge} from './OverdueReminderBadge';

type Props = {
  bed: Bed;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
};

/** A bed in the switcher, with the name and badge of its most urgent bag. */
export function BedRow({bed, isSelected, onSelect, onEdit}: Props) {
  const [urgentBag] = useBedBags(bed.id);
  return (
    <View className="-mr-2 flex-row items-center">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2">
        <Glyph
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'brand' : 'outline'}
          size={24}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink">
            <Typography variant="titleMedium">{describeBed(bed)}</Typography>
            <Typography variant="bodyMedium" color="muted">
              {urgentBag?.name ?? messages.criticalCare.noBags}
            </Typography>
          </View>
          {urgentBag && <BagBadge bag={urgentBag} />}
          <OverdueReminderBadge bedId={bed.id} />
        </View>
      </Touchable>
      <GlyphButton
        icon={Pencil}
        color="muted"
        label={formatMessage(messages.beds.edit, {label: bed.label})}
        onPress={onEdit}
      />
    </View>
  );
}
