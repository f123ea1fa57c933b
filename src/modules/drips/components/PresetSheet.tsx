import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {useForm, useWatch} from 'react-hook-form';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {TextField} from '@components/form/TextField';
import {GlyphButton} from '@components/GlyphButton';
import {FormSheet} from '@components/sheet/FormSheet';
import {useSheet} from '@components/sheet/useSheet';
import {useShowToast} from '@components/ToastProvider';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {DoseUnit} from '@modules/bags/types';
import {
  createPresetSchema,
  getPresetValues,
  getRangeValues,
} from '../helpers/presetForm';
import {useDripPresets} from '../hooks/useDripPresets';
import {useDripPresetStore} from '../hooks/useDripPresetStore';
import type {DripPreset} from '../types';
import {ConcentrationFields} from './ConcentrationFields';
import {DoseUnitRow} from './DoseUnitRow';

const {fields, presets: text} = messages.drips;

/** Adds a preset, or edits `preset`. */
export function PresetSheet({preset}: {preset?: DripPreset}) {
  const presetStore = useDripPresetStore();
  const {closeSheet} = useSheet();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(createPresetSchema(useDripPresets(), preset)),
    defaultValues: getPresetValues(preset),
  });
  const {control} = form;
  const doseUnit = useWatch({control, name: 'doseUnit'});

  /** A stored range never carries over to another unit. A typed one stays. */
  function selectDoseUnit(nextUnit: DoseUnit) {
    const previousRange = getRangeValues(doseUnit, preset);
    const nextRange = getRangeValues(nextUnit, preset);
    for (const name of ['min', 'max'] as const) {
      if (form.getValues(name) === previousRange[name]) {
        form.setValue(name, nextRange[name]);
      }
    }
    form.setValue('doseUnit', nextUnit, {shouldDirty: true});
  }

  function removePreset(removed: DripPreset) {
    presetStore.removePreset(removed.id);
    closeSheet();
    showToast({
      message: formatMessage(text.removed, {name: removed.drug}),
      action: {
        label: messages.common.undo,
        onPress: () => presetStore.savePreset(removed, removed.id),
      },
    });
  }

  return (
    <FormSheet
      form={form}
      title={preset ? text.edit : text.add}
      headerAction={
        preset && (
          <GlyphButton
            icon={Trash}
            color="danger"
            label={text.remove}
            onPress={() => removePreset(preset)}
          />
        )
      }
      onSubmit={details => presetStore.savePreset(details, preset?.id)}>
      <TextField
        control={control}
        name="drug"
        label={fields.drug}
        autoFocus={!preset}
      />
      <ConcentrationFields />
      <DoseUnitRow unit={doseUnit} onChange={selectDoseUnit} />
      <FieldGrid>
        {(['min', 'max'] as const).map(name => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={fields[name]}
            placeholder={fields.noLimit}
          />
        ))}
      </FieldGrid>
    </FormSheet>
  );
}
