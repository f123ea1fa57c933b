import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {ActionButton} from '@components/ActionButton';
import {NumberField} from '@components/form/NumberField';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {createNumberSchema, type NumberRules} from '@helpers/fieldSchemas';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {useSettings, useSettingsStore} from '../hooks/useSettings';

const {bagWarning, minuteUnit, pullLimit} = messages.settings;

const NUMBER_SETTINGS = {
  bagWarningMin: {
    text: bagWarning,
    rules: {min: 5, max: 240, unit: minuteUnit, isInteger: true},
  },
  crrtPullLimitMlKgH: {
    text: pullLimit,
    rules: {min: 0.5, max: 15, unit: pullLimit.unit},
  },
} satisfies Record<string, {text: object; rules: NumberRules}>;

export function NumberSettingSheet({
  name,
}: {
  name: keyof typeof NUMBER_SETTINGS;
}) {
  const {text, rules} = NUMBER_SETTINGS[name];
  const {updateSettings} = useSettingsStore();
  const {closeSheet} = useSheet();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({value: createNumberSchema(rules)})),
    defaultValues: {value: formatNumberInput(useSettings()[name])},
  });

  const submitForm = handleSubmit(({value}) => {
    updateSettings({[name]: value});
    closeSheet();
  });

  return (
    <SheetLayout
      title={text.title}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <ActionButton
          isLarge
          label={messages.common.save}
          onPress={submitForm}
        />
      }>
      <NumberField
        autoFocus
        control={control}
        name="value"
        label={text.field}
        unit={rules.unit}
      />
    </SheetLayout>
  );
}
