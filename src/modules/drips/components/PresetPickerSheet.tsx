import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {FlatList} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {TextField} from '@components/form/TextField';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {MaxFontScaleContext, Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {searchPresets} from '../helpers/presets';
import {useDripPresets} from '../hooks/useDripPresets';
import type {DripPreset} from '../types';
import {PresetRow} from './PresetRow';

const text = messages.drips.presets;

/** Covers the built-in presets. */
const INITIAL_ROW_COUNT = 20;
/** In heights of the sheet. */
const WINDOW_SIZE = 5;
/** The action shares a row with the title. */
const MAX_ACTION_SCALE = 1.3;

type Props = {
  title: string;
  onSelect: (preset: DripPreset) => void;
  onEditPresets: () => void;
  /** Receives the trimmed search text. */
  renderFooter?: (query: string) => ReactNode;
};

export function PresetPickerSheet({
  title,
  onSelect,
  onEditPresets,
  renderFooter,
}: Props) {
  const {closeSheet} = useSheet();
  const {control} = useForm({defaultValues: {query: ''}});
  const query = useWatch({control, name: 'query'});
  const presets = searchPresets(useDripPresets(), query);

  return (
    <SheetLayout
      title={title}
      headerAction={
        <MaxFontScaleContext value={MAX_ACTION_SCALE}>
          <ActionButton
            variant="text"
            label={text.editAll}
            onPress={() => closeSheet(onEditPresets)}
          />
        </MaxFontScaleContext>
      }
      footer={renderFooter?.(query.trim())}
      list={
        <FlatList
          data={presets}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          keyboardShouldPersistTaps="handled"
          className="shrink grow-0"
          contentContainerClassName="px-4 pb-3"
          ListHeaderComponent={
            <TextField
              control={control}
              name="query"
              label={text.search}
              className="pb-3"
            />
          }
          ListEmptyComponent={
            <Typography color="muted" className="py-4 text-center">
              {text.noMatch}
            </Typography>
          }
          renderItem={({item: preset}) => (
            <PresetRow preset={preset} onPress={() => onSelect(preset)} />
          )}
        />
      }
    />
  );
}
