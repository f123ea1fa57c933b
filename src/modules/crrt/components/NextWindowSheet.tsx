import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {FormSheet} from '@components/sheet/FormSheet';
import {formatMessage} from '@helpers/formatMessage';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {createGoalValues, nextWindowFormSchema} from '../helpers/formSchemas';
import {applyNextWindow, getGivenVolumeIds} from '../helpers/planTransitions';
import type {ActivePlan} from '../types';
import {IncludedVolumesField} from './IncludedVolumesField';
import {WindowFields} from './WindowFields';

const {nextWindow: text} = messages.crrt;

type Props = {bed: Bed; plan: ActivePlan; onSave: (plan: ActivePlan) => void};

export function NextWindowSheet({bed, plan, onSave}: Props) {
  const {clock} = useServices();
  const form = useForm({
    resolver: zodResolver(nextWindowFormSchema),
    defaultValues: {
      goal: createGoalValues(plan.window.goalNetMl),
      balance: {sign: null, amount: '0'},
      // The previous length is no default: that plan may have begun mid-window.
      hoursLeft: '',
      downtimeMin: '0',
      includedVolumeIds: getGivenVolumeIds(plan),
    },
  });

  return (
    <FormSheet
      form={form}
      title={text.title}
      subtitle={formatMessage(text.subtitle, {bed: bed.label})}
      submitLabel={text.start}
      onSubmit={nextWindow =>
        onSave(applyNextWindow(plan, nextWindow, clock.getNowMs()))
      }>
      <WindowFields
        balanceLabel={text.balanceField}
        balanceHint={text.balanceHint}
      />
      <IncludedVolumesField
        plan={plan}
        label={text.volumes}
        nowMs={clock.getNowMs()}
      />
    </FormSheet>
  );
}
