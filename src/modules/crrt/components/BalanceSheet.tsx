import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {ActionButton} from '@components/ActionButton';
import {NumberField} from '@components/form/NumberField';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatDueTime} from '@helpers/formatDueTime';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumberInput, formatQuantity} from '@helpers/formatNumber';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {formatSignedMl} from '../helpers/formatCrrt';
import {balanceFormSchema} from '../helpers/formSchemas';
import {
  applyBalanceUpdate,
  getGivenVolumeIds,
} from '../helpers/planTransitions';
import type {ActivePlan} from '../types';
import {IncludedVolumesField} from './IncludedVolumesField';
import {Caption} from './PlanPanel';
import {BalanceFields} from './SignedFields';

const {balanceSheet: text, fields} = messages.crrt;

type Props = {
  bed: Bed;
  plan: ActivePlan;
  /** `plan` holds a change that is lost unless this sheet is saved. */
  hasPendingChange: boolean;
  onSave: (plan: ActivePlan) => void;
};

/** Takes the current balance, and asks which volumes and downtime it now includes. */
export function BalanceSheet({bed, plan, hasPendingChange, onSave}: Props) {
  const {clock} = useServices();
  const {closeSheet} = useSheet();
  const {balanceToDateMl, balanceRecordedAt, downtimeMin} = plan.window;
  const nowMs = clock.getNowMs();
  const form = useForm({
    resolver: zodResolver(balanceFormSchema),
    defaultValues: {
      balance: {sign: null, amount: ''},
      includedVolumeIds: getGivenVolumeIds(plan),
      downtimeMin: formatNumberInput(downtimeMin),
    },
  });

  const saveBalance = form.handleSubmit(update => {
    onSave(applyBalanceUpdate(plan, update, clock.getNowMs()));
    closeSheet();
  });

  return (
    <SheetLayout
      title={hasPendingChange ? text.titleBeforeChange : text.title}
      subtitle={formatMessage(text.previous, {
        bed: bed.label,
        balance: formatSignedMl(balanceToDateMl),
        time: formatDueTime(balanceRecordedAt.epochMs, nowMs),
      })}
      hasUnsavedChanges={form.formState.isDirty || hasPendingChange}
      footer={<ActionButton isLarge label={text.save} onPress={saveBalance} />}>
      <FormProvider {...form}>
        <BalanceFields label={text.balanceField} />
        <Caption>{fields.balanceHint}</Caption>
        <IncludedVolumesField plan={plan} label={text.volumes} nowMs={nowMs} />
        {downtimeMin > 0 && (
          <>
            <NumberField
              control={form.control}
              name="downtimeMin"
              label={text.downtimeField}
              unit="min"
            />
            <Caption>
              {formatMessage(text.downtimeHint, {
                downtime: formatQuantity(downtimeMin, 'min'),
              })}
            </Caption>
          </>
        )}
      </FormProvider>
    </SheetLayout>
  );
}
