import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {NumberField} from '@components/form/NumberField';
import {FormSheet} from '@components/sheet/FormSheet';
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
  getOpenVolumes,
} from '../helpers/planTransitions';
import type {ActivePlan} from '../types';
import {IncludedVolumesField} from './IncludedVolumesField';
import {Caption} from './Caption';
import {BalanceSignField} from './BalanceSignField';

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
  const {balanceToDateMl, balanceRecordedAt, downtimeMin} = plan.window;
  const nowMs = clock.getNowMs();
  // The keyboard would hide the questions below the balance.
  const hasQuestions = downtimeMin > 0 || getOpenVolumes(plan).length > 0;
  const form = useForm({
    resolver: zodResolver(balanceFormSchema),
    defaultValues: {
      balance: {sign: null, amount: ''},
      includedVolumeIds: getGivenVolumeIds(plan),
      downtimeMin: formatNumberInput(downtimeMin),
    },
  });

  return (
    <FormSheet
      form={form}
      title={hasPendingChange ? text.titleBeforeChange : text.title}
      subtitle={formatMessage(text.previous, {
        bed: bed.label,
        balance: formatSignedMl(balanceToDateMl),
        time: formatDueTime(balanceRecordedAt.epochMs, nowMs),
      })}
      submitLabel={text.save}
      hasPendingChange={hasPendingChange}
      onSubmit={update =>
        onSave(applyBalanceUpdate(plan, update, clock.getNowMs()))
      }>
      <BalanceSignField />
      <NumberField
        control={form.control}
        name="balance.amount"
        label={text.balanceField}
        unit="mL"
        autoFocus={!hasQuestions}
      />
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
    </FormSheet>
  );
}
