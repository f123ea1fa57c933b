import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ChoiceField} from '@components/form/ChoiceField';
import {NumberField} from '@components/form/NumberField';
import {TextField} from '@components/form/TextField';
import {FormSheet} from '@components/sheet/FormSheet';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {namedLineFormSchema, type IoLineValues} from '../helpers/formSchemas';

const {io: text} = messages.crrt;

const DIRECTION_CHOICES = (['in', 'out'] as const).map(value => ({
  value,
  label: text.directions[value],
}));

/** Adds an intake or output that has its own name, such as a second chest tube. */
export function NamedLineSheet({onAdd}: {onAdd: (line: IoLineValues) => void}) {
  const form = useForm({
    resolver: zodResolver(namedLineFormSchema),
    defaultValues: {name: '', rateMlH: '', direction: null},
  });

  const {control} = form;

  return (
    <FormSheet
      form={form}
      title={text.addLine}
      submitLabel={messages.common.add}
      onSubmit={({rateMlH, ...line}) =>
        onAdd({...line, category: 'other', rateMlH: formatNumberInput(rateMlH)})
      }>
      <ChoiceField
        control={control}
        name="direction"
        label={text.title}
        isLabelHidden
        choices={DIRECTION_CHOICES}
      />
      <TextField
        control={control}
        name="name"
        label={text.nameField}
        placeholder={text.nameExample}
      />
      <NumberField
        control={control}
        name="rateMlH"
        label={text.rateField}
        unit="mL/h"
      />
    </FormSheet>
  );
}
