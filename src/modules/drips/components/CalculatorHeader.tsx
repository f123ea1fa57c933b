import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Badge} from '@components/Badge';
import {Glyph} from '@components/Glyph';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import type {InfusionValues} from '../helpers/infusionForm';
import {applyPreset} from '../helpers/infusionValues';
import type {DripPreset} from '../types';
import {PresetPickerSheet} from './PresetPickerSheet';

const text = messages.drips.calculator;

/** The calculator's title, with its preset and its direction. */
export function CalculatorHeader({onEditPresets}: {onEditPresets: () => void}) {
  const {control, getValues, setValue, reset} =
    useFormContext<InfusionValues>();
  const [name, entryMode] = useWatch({control, name: ['name', 'entryMode']});
  const {openSheet, closeSheet} = useSheet();

  function selectPreset(preset: DripPreset) {
    reset(applyPreset(getValues(), preset));
    closeSheet();
  }

  function openPresetPicker() {
    openSheet(
      <PresetPickerSheet
        title={messages.drips.presets.title}
        onSelect={selectPreset}
        onEditPresets={onEditPresets}
      />,
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Touchable
        aria-label={`${text.title}, ${name || text.choosePreset}`}
        onPress={openPresetPicker}
        className="min-h-14 shrink justify-center">
        <Typography variant="titleLarge">{text.title}</Typography>
        <View className="flex-row items-center">
          <Typography variant="labelLarge" color="brand" className="shrink">
            {name || text.choosePreset}
          </Typography>
          <Glyph icon={ChevronDown} color="brand" size={16} />
        </View>
      </Touchable>
      <Touchable
        accessibilityHint={text.reverseHint}
        onPress={() =>
          setValue('entryMode', entryMode === 'dose' ? 'rate' : 'dose')
        }
        className="min-h-12 shrink flex-row items-center">
        <Badge
          tone="brand"
          icon={ArrowLeftRight}
          label={text.directions[entryMode]}
        />
      </Touchable>
    </View>
  );
}
