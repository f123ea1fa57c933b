import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {ActionButton} from '@components/ActionButton';
import {NumberField} from '@components/form/NumberField';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {createOptionalNumberSchema} from '@helpers/fieldSchemas';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {Drug} from '@modules/catalog/types';
import {describeDefaultDoses} from '../helpers/describeDefaultDoses';
import {getDefaultDoses} from '../helpers/getDefaultDoses';
import {useSettings, useSettingsStore} from '../hooks/useSettings';

const text = messages.settings.defaultDoses;

/** A default is charted without being typed, so it must be a plausible dose. */
function createFormSchema(drug: Drug) {
  const doseSchema = createOptionalNumberSchema({
    ...drug.plausibleDoses,
    unit: drug.unit,
  });
  return z
    .object({firstDose: doseSchema, laterDose: doseSchema})
    .refine(
      ({firstDose, laterDose}) => firstDose !== null || laterDose === null,
      {
        path: ['firstDose'],
        message: text.firstDoseRequired,
      },
    );
}

export function DefaultDoseSheet({drug}: {drug: Drug}) {
  const settings = useSettings();
  const {updateSettings} = useSettingsStore();
  const {closeSheet} = useSheet();
  const doses = getDefaultDoses(settings, drug);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createFormSchema(drug)),
    defaultValues: {
      firstDose: formatNumberInput(doses[0] ?? null),
      laterDose: formatNumberInput(doses[1] ?? null),
    },
  });

  function saveDoses(newDoses: number[]) {
    updateSettings({
      defaultDoses: {...settings.defaultDoses, [drug.id]: newDoses},
    });
    closeSheet();
  }

  const submitForm = handleSubmit(({firstDose, laterDose}) =>
    saveDoses([firstDose, laterDose].filter(dose => dose !== null)),
  );
  const isRestorable =
    drug.defaultDoses.length > 0 && doses.join() !== drug.defaultDoses.join();

  return (
    <SheetLayout
      title={drug.label}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <ActionButton
          isLarge
          label={messages.common.save}
          onPress={submitForm}
        />
      }>
      <View className="flex-row gap-2">
        <NumberField
          className="flex-1"
          control={control}
          name="firstDose"
          label={text.firstDose}
          placeholder={text.firstPlaceholder}
          unit={drug.unit}
        />
        <NumberField
          className="flex-1"
          control={control}
          name="laterDose"
          label={text.laterDoses}
          placeholder={text.laterPlaceholder}
          unit={drug.unit}
        />
      </View>
      {isRestorable && (
        <ActionButton
          variant="text"
          label={formatMessage(text.restore, {
            doses: describeDefaultDoses(drug.defaultDoses, drug.unit),
          })}
          onPress={() => saveDoses(drug.defaultDoses)}
        />
      )}
    </SheetLayout>
  );
}
