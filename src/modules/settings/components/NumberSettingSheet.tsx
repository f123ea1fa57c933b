import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {NumberField} from '@components/form/NumberField';
import {FormSheet} from '@components/sheet/FormSheet';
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
  const form = useForm({
    resolver: zodResolver(z.object({value: createNumberSchema(rules)})),
    defaultValues: {value: formatNumberInput(useSettings()[name])},
  });

  return (
    <FormSheet
      form={form}
      title={text.title}
      onSubmit={({value}) => updateSettings({[name]: value})}>
      <NumberField
        autoFocus
        control={form.control}
        name="value"
        label={text.field}
        unit={rules.unit}
      />
    </FormSheet>
  );
}
