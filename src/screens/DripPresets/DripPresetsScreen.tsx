import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import {FlatList, View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {EmptyState} from '@components/EmptyState';
import {Panel} from '@components/Panel';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {PresetRow} from '@modules/drips/components/PresetRow';
import {PresetSheet} from '@modules/drips/components/PresetSheet';
import {useDripPresets} from '@modules/drips/hooks/useDripPresets';
import {useDripPresetStore} from '@modules/drips/hooks/useDripPresetStore';
import type {StackScreenProps} from '../routes';

const text = messages.drips.presets;

export function DripPresetsScreen({
  navigation,
}: StackScreenProps<'DripPresets'>) {
  const presets = useDripPresets();
  const {restoreBuiltInPresets} = useDripPresetStore();
  const {openSheet} = useSheet();

  function confirmRestore() {
    openSheet(
      <ConfirmationSheet
        {...text.restoration}
        onConfirm={restoreBuiltInPresets}
      />,
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <FlatList
        data={presets}
        keyExtractor={preset => preset.id}
        contentContainerClassName="grow gap-2 px-4 pb-2"
        renderItem={({item: preset}) => (
          <Panel className="px-4 py-1">
            <PresetRow
              preset={preset}
              hasRanges
              onPress={() => openSheet(<PresetSheet preset={preset} />)}
            />
          </Panel>
        )}
        ListHeaderComponent={
          <Typography variant="bodyMedium" color="muted" className="pb-1">
            {text.caution}
          </Typography>
        }
        ListEmptyComponent={<EmptyState icon={ListPlus} {...text.empty} />}
        ListFooterComponent={
          <ActionButton
            variant="text"
            label={text.restore}
            onPress={confirmRestore}
          />
        }
      />
      <View className="px-4 pt-2">
        <ActionButton
          isLarge
          icon={Plus}
          label={text.add}
          onPress={() => openSheet(<PresetSheet />)}
        />
      </View>
    </ScreenFrame>
  );
}
