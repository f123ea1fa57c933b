import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {ActionButton} from '@components/ActionButton';
import {ChoiceField} from '@components/form/ChoiceField';
import {DateTimeField} from '@components/form/DateTimeField';
import {NumberField} from '@components/form/NumberField';
import {TextField} from '@components/form/TextField';
import {GlyphButton} from '@components/GlyphButton';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumberInput} from '@helpers/formatNumber';
import {HOUR_MS} from '@helpers/timeUnits';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {describeVolume} from '../helpers/formatCrrt';
import {volumeFormSchema} from '../helpers/formSchemas';
import {putVolume, removeVolume} from '../helpers/planTransitions';
import {
  scheduledVolumeSchema,
  type CrrtPlan,
  type ScheduledVolume,
} from '../types';

/** A time this recent means an overdue volume, and an earlier one means tomorrow. */
const RECENT_PAST_MS = 2 * HOUR_MS;

const {volumes: text} = messages.crrt;
const {kind, status} = scheduledVolumeSchema.shape;

const KIND_CHOICES = kind.options.map(value => ({
  value,
  label: text.kinds[value],
}));
const STATUS_CHOICES = status.options.map(value => ({
  value,
  label: text.statuses[value],
}));

type ChangePlan = (applyChange: (plan: CrrtPlan) => CrrtPlan) => void;
type Props = {volume?: ScheduledVolume; onChangePlan: ChangePlan};

/** Adds a scheduled volume, or edits `volume`. `onChangePlan` closes or replaces the sheet. */
export function VolumeSheet({volume, onChangePlan}: Props) {
  const {clock, createId} = useServices();
  const {openSheet} = useSheet();
  const [id] = useState(() => volume?.id ?? createId());
  const nowMs = clock.getNowMs();
  const nextHourMs = (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(volumeFormSchema),
    defaultValues: {
      kind: volume?.kind ?? 'prbc',
      name: volume?.name ?? '',
      volumeMl: formatNumberInput(volume?.volumeMl ?? null),
      dueAt: new Date(volume?.dueAt.epochMs ?? nextHourMs),
      status: volume?.status ?? 'pending',
    },
  });

  const saveVolume = handleSubmit(values =>
    onChangePlan(plan => putVolume(plan, {...values, id})),
  );

  return (
    <SheetLayout
      title={volume ? text.edit : text.add}
      hasUnsavedChanges={formState.isDirty}
      headerAction={
        volume && (
          <GlyphButton
            icon={Trash}
            color="danger"
            label={text.delete}
            onPress={() =>
              openSheet(
                <ConfirmationSheet
                  title={formatMessage(text.deleteTitle, {
                    volume: describeVolume(volume),
                  })}
                  detail={text.deleteDetail}
                  confirmLabel={messages.common.delete}
                  onConfirm={() => onChangePlan(plan => removeVolume(plan, id))}
                />,
              )
            }
          />
        )
      }
      footer={
        <ActionButton
          isLarge
          label={messages.common.save}
          onPress={saveVolume}
        />
      }>
      <ChoiceField
        control={control}
        name="kind"
        label={text.kindField}
        isLabelHidden
        choices={KIND_CHOICES}
      />
      <NumberField
        control={control}
        name="volumeMl"
        label={text.volumeField}
        unit="mL"
      />
      <DateTimeField
        control={control}
        name="dueAt"
        label={text.dueField}
        hasDate
        earliestMs={nowMs - RECENT_PAST_MS}
      />
      <TextField control={control} name="name" label={text.nameField} />
      {volume && (
        <ChoiceField
          control={control}
          name="status"
          label={text.statusField}
          choices={STATUS_CHOICES}
        />
      )}
    </SheetLayout>
  );
}
