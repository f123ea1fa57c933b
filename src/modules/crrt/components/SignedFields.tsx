import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {ChoiceField} from '@components/form/ChoiceField';
import {NumberField} from '@components/form/NumberField';
import {messages} from '@locales/messages';
import type {BalanceValues, GoalValues} from '../helpers/formSchemas';

const {crrt: text} = messages;

const GOAL_CHOICES = (['remove', 'even', 'gain'] as const).map(value => ({
  value,
  label: text.goalDirections[value],
}));
const SIGN_CHOICES = (['negative', 'positive'] as const).map(value => ({
  value,
  label: text.balanceSigns[value],
}));

/** The `goal` of the enclosing FormProvider. */
export function GoalFields() {
  const {control} = useFormContext<{goal: GoalValues}>();
  const direction = useWatch({control, name: 'goal.direction'});
  return (
    <View className="gap-2">
      <ChoiceField
        control={control}
        name="goal.direction"
        label={text.fields.goalDirection}
        isLabelHidden
        choices={GOAL_CHOICES}
      />
      {direction !== 'even' && (
        <NumberField
          control={control}
          name="goal.amount"
          label={text.fields.goal}
          unit="mL"
        />
      )}
    </View>
  );
}

/** The `balance` of the enclosing FormProvider. */
export function BalanceFields({label}: {label: string}) {
  const {control} = useFormContext<{balance: BalanceValues}>();
  return (
    <View className="gap-2">
      <ChoiceField
        control={control}
        name="balance.sign"
        label={text.fields.balanceSign}
        isLabelHidden
        choices={SIGN_CHOICES}
      />
      <NumberField
        control={control}
        name="balance.amount"
        label={label}
        unit="mL"
      />
    </View>
  );
}
