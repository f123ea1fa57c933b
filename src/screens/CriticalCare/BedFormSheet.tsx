import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {useForm, useWatch} from 'react-hook-form';
import {NumberField} from '@components/form/NumberField';
import {TextField} from '@components/form/TextField';
import {GlyphButton} from '@components/GlyphButton';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {FormSheet} from '@components/sheet/FormSheet';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {WeightChangeNotice} from '@modules/bags/components/WeightChangeNotice';
import {bedWeightSchema, createBedSchema} from '@modules/beds/helpers/bedForm';
import {useBeds} from '@modules/beds/hooks/useBeds';
import {useBedStore} from '@modules/beds/hooks/useBedStore';
import type {Bed} from '@modules/beds/types';
import {useAppActions} from '../appActions';

const text = messages.beds;

/** Adds and selects a bed, or edits `bed`. */
export function BedFormSheet({bed}: {bed?: Bed}) {
  const bedStore = useBedStore();
  const {removeBed} = useAppActions();
  const {openSheet} = useSheet();
  const otherBeds = useBeds().filter(({id}) => id !== bed?.id);
  const form = useForm({
    resolver: zodResolver(createBedSchema(otherBeds)),
    defaultValues: {
      label: bed?.label ?? '',
      weight: formatNumberInput(bed?.weightKg ?? null),
    },
  });
  const {control} = form;
  const weight = bedWeightSchema.safeParse(useWatch({control, name: 'weight'}));

  function confirmRemoval({id, label}: Bed) {
    openSheet(
      <ConfirmationSheet
        title={formatMessage(text.removal.title, {label})}
        detail={text.removal.detail}
        confirmLabel={messages.common.remove}
        onConfirm={() => removeBed(id)}
      />,
    );
  }

  return (
    <FormSheet
      form={form}
      title={bed ? formatMessage(text.edit, {label: bed.label}) : text.add}
      headerAction={
        bed && (
          <GlyphButton
            icon={Trash}
            color="danger"
            label={text.remove}
            onPress={() => confirmRemoval(bed)}
          />
        )
      }
      onSubmit={details =>
        bed
          ? bedStore.updateBed(bed.id, details)
          : bedStore.selectBed(bedStore.addBed(details).id)
      }>
      <TextField
        control={control}
        name="label"
        label={text.label}
        autoFocus={!bed}
      />
      <NumberField
        control={control}
        name="weight"
        label={text.dosingWeight}
        unit="kg"
      />
      {bed && weight.success && (
        <WeightChangeNotice bed={bed} weightKg={weight.data} />
      )}
      <Typography variant="bodyMedium" color="muted">
        {text.formHint}
      </Typography>
    </FormSheet>
  );
}
