import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {ActionButton} from '@components/ActionButton';
import {ChoiceField} from '@components/form/ChoiceField';
import {TextField} from '@components/form/TextField';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {ToggleRow} from '@components/ToggleRow';
import {createOptionalTextSchema} from '@helpers/fieldSchemas';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import {getEventBounds} from '@modules/codes/helpers/timeBounds';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {Code} from '@modules/codes/types';
import {TimeField} from '../time/TimeField';
import {useTimeForm} from '../time/useTimeForm';

const text = messages.codeLog.details;

const MAX_TEXT_LENGTH = 80;
const MAX_PRONOUNCEMENT_DELAY_MS = 3 * HOUR_MS;
const ANSWER_CHOICES = [
  {value: true, label: text.yes},
  {value: false, label: text.no},
  {value: null, label: text.unknown},
];

const nullableTextSchema = createOptionalTextSchema(MAX_TEXT_LENGTH).transform(
  value => value || null,
);
const detailsSchema = z.object({
  location: nullableTextSchema,
  recorder: nullableTextSchema,
  isWitnessed: z.boolean().nullable(),
  isMonitored: z.boolean().nullable(),
  hasTimeOfDeath: z.boolean(),
});

type Props = {store: CodeLogStore; code: Code};

export function CodeDetailsSheet({store, code}: Props) {
  const {closeSheet} = useSheet();
  const {timeOfDeath, ...details} = code.details;
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      ...details,
      location: details.location ?? '',
      recorder: details.recorder ?? '',
      hasTimeOfDeath: timeOfDeath !== null,
    },
  });
  const deathSwitch = useController({control, name: 'hasTimeOfDeath'}).field;
  const initialTime = timeOfDeath ?? code.endedAt ?? code.startedAt;
  // Death can be pronounced after the code was ended.
  const time = useTimeForm(initialTime, nowMs => {
    const {earliest, latest} = getEventBounds(code, nowMs);
    const epochMs = Math.min(
      nowMs,
      latest.epochMs + MAX_PRONOUNCEMENT_DELAY_MS,
    );
    return {
      earliest,
      latest: epochMs > latest.epochMs ? createTimestamp(epochMs) : latest,
    };
  });

  const saveDetails = handleSubmit(({hasTimeOfDeath, ...changes}) => {
    const epochMs = hasTimeOfDeath ? time.validateTime() : null;
    if (hasTimeOfDeath && epochMs === null) {
      return;
    }
    const editedTime = epochMs === null ? null : createTimestamp(epochMs);
    store.updateDetails({
      ...changes,
      timeOfDeath: epochMs === initialTime.epochMs ? initialTime : editedTime,
    });
    closeSheet();
  });

  return (
    <SheetLayout
      title={messages.codeLog.menu.details}
      subtitle={text.hint}
      hasUnsavedChanges={formState.isDirty || time.isDirty}
      footer={
        <ActionButton
          isLarge
          label={messages.common.save}
          onPress={saveDetails}
        />
      }>
      <TextField control={control} name="location" label={text.location} />
      <TextField
        control={control}
        name="recorder"
        label={text.recorder}
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="isWitnessed"
        label={text.witnessed}
        choices={ANSWER_CHOICES}
      />
      <ChoiceField
        control={control}
        name="isMonitored"
        label={text.monitored}
        choices={ANSWER_CHOICES}
      />
      {code.outcome === 'death' && (
        <>
          <ToggleRow
            title={text.hasTimeOfDeath}
            value={deathSwitch.value}
            onChange={deathSwitch.onChange}
          />
          {deathSwitch.value && (
            <TimeField form={time} label={text.timeOfDeath} />
          )}
        </>
      )}
    </SheetLayout>
  );
}
