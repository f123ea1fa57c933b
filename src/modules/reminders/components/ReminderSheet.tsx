import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {ChoiceField} from '@components/form/ChoiceField';
import {DateTimeField} from '@components/form/DateTimeField';
import {TextField} from '@components/form/TextField';
import {GlyphButton} from '@components/GlyphButton';
import {FormSheet} from '@components/sheet/FormSheet';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {formatMinutes} from '@helpers/formatMinutes';
import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {formatCountdown} from '../helpers/formatReminder';
import {
  createReminderFormSchema,
  DEFAULT_DELAY_MIN,
  floorToMinute,
  getDelayedDate,
  QUICK_DELAYS_MIN,
  REPEAT_INTERVALS_MIN,
} from '../helpers/reminderForm';
import {useReminderActions} from '../hooks/useReminderActions';
import {useReminderStore} from '../hooks/useReminderStore';
import type {Reminder} from '../types';

const {reminders: text} = messages;

const createChoice = (value: number) => ({value, label: formatMinutes(value)});
const DELAY_CHOICES = QUICK_DELAYS_MIN.map(createChoice);
const REPEAT_CHOICES = [
  {value: null, label: text.noRepeat},
  ...REPEAT_INTERVALS_MIN.map(value => ({
    value,
    label: formatMessage(text.repeatChoice, {duration: formatMinutes(value)}),
  })),
];

type Props = {bed: Bed; reminder?: Reminder};

/** Adds a reminder to `bed`, or edits `reminder`. */
export function ReminderSheet({bed, reminder}: Props) {
  const store = useReminderStore();
  const {deleteReminder} = useReminderActions();
  const {closeSheet} = useSheet();
  const {clock} = useServices();
  const nowMs = useNowMs(MINUTE_MS);
  const [defaultValues] = useState({
    title: reminder?.title ?? '',
    dueAt: reminder
      ? new Date(reminder.dueAt.epochMs)
      : getDelayedDate(nowMs, DEFAULT_DELAY_MIN),
    repeatIntervalMin: reminder?.repeatIntervalMin ?? null,
  });
  const form = useForm({
    resolver: zodResolver(createReminderFormSchema(clock, reminder)),
    defaultValues,
  });
  const {control, setValue} = form;
  const dueAtMs = useWatch({control, name: 'dueAt'}).getTime();

  return (
    <FormSheet
      form={form}
      title={reminder ? text.edit : text.add}
      subtitle={`${bed.label} · ${formatCountdown(dueAtMs, nowMs)}`}
      headerAction={
        reminder && (
          <GlyphButton
            icon={Trash}
            color="danger"
            label={text.delete}
            onPress={() => closeSheet(() => deleteReminder(reminder))}
          />
        )
      }
      onSubmit={content =>
        reminder
          ? store.editReminder(reminder, content)
          : store.addReminder(bed.id, content)
      }>
      <TextField
        control={control}
        name="title"
        label={text.titleField}
        placeholder={text.titleExample}
        autoFocus={!reminder}
      />
      <ChoiceGroup
        label={text.delayField}
        choices={DELAY_CHOICES}
        value={(dueAtMs - floorToMinute(nowMs)) / MINUTE_MS}
        onChange={delayMin =>
          setValue('dueAt', getDelayedDate(nowMs, delayMin), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <DateTimeField
        control={control}
        name="dueAt"
        label={text.dueField}
        hasDate
        earliestMs={floorToMinute(nowMs)}
      />
      <ChoiceField
        control={control}
        name="repeatIntervalMin"
        label={text.repeatField}
        choices={REPEAT_CHOICES}
      />
    </FormSheet>
  );
}
