import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {ActionButton} from '@components/ActionButton';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {FormSheet} from '@components/sheet/FormSheet';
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
  const form = useForm({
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
  }

  function restoreDoses() {
    saveDoses(drug.defaultDoses);
    closeSheet();
  }

  const isRestorable =
    drug.defaultDoses.length > 0 && doses.join() !== drug.defaultDoses.join();

  return (
    <FormSheet
      form={form}
      title={drug.label}
      onSubmit={({firstDose, laterDose}) =>
        saveDoses([firstDose, laterDose].filter(dose => dose !== null))
      }>
      <FieldGrid>
        <NumberField
          control={form.control}
          name="firstDose"
          label={text.firstDose}
          placeholder={text.firstPlaceholder}
          unit={drug.unit}
        />
        <NumberField
          control={form.control}
          name="laterDose"
          label={text.laterDoses}
          placeholder={text.laterPlaceholder}
          unit={drug.unit}
        />
      </FieldGrid>
      {isRestorable && (
        <ActionButton
          variant="text"
          label={formatMessage(text.restore, {
            doses: describeDefaultDoses(drug.defaultDoses, drug.unit),
          })}
          onPress={restoreDoses}
        />
      )}
    </FormSheet>
  );
}
