import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {describeBed} from '@modules/beds/helpers/bedLabels';
import type {Bed} from '@modules/beds/types';
import {BedListSheet} from './BedListSheet';

/** The button shares the header's row with the title. */
const MAX_LABEL_SCALE = 1.3;

export function BedButton({bed}: {bed: Bed}) {
  const {openSheet} = useSheet();
  return (
    <Touchable
      aria-label={formatMessage(messages.criticalCare.switchBed, {
        bed: describeBed(bed),
      })}
      onPress={() => openSheet(<BedListSheet />)}
      className="min-h-12 max-w-[38%] flex-row items-center gap-1 rounded-sheet bg-surface py-1 pl-4 pr-2">
      <View className="shrink">
        <Typography
          variant="labelLarge"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {bed.label}
        </Typography>
        <Typography
          variant="bodySmall"
          color="muted"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {bed.weightKg === null
            ? messages.criticalCare.noWeight
            : formatQuantity(bed.weightKg, 'kg')}
        </Typography>
      </View>
      <Glyph icon={ChevronDown} size={18} />
    </Touchable>
  );
}
