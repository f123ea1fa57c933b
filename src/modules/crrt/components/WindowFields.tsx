import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {ChoiceField} from '@components/form/ChoiceField';
import {FieldGrid} from '@components/form/FieldGrid';
import {NumberField} from '@components/form/NumberField';
import {messages} from '@locales/messages';
import type {WindowValues} from '../helpers/formSchemas';
import {BalanceSignField} from './BalanceSignField';
import {Caption} from './Caption';

const {fields, goalDirections} = messages.crrt;

const GOAL_CHOICES = (['remove', 'even', 'gain'] as const).map(value => ({
  value,
  label: goalDirections[value],
}));

type Props = {
  balanceLabel: string;
  balanceHint: string;
  hoursLabel?: string;
  /** Replaces the balance field, its sign and its hint. */
  savedBalance?: ReactNode;
};

/** The goal, balance, hours and downtime of the enclosing FormProvider. */
export function WindowFields({
  balanceLabel,
  balanceHint,
  hoursLabel = fields.hoursLeft,
  savedBalance,
}: Props) {
  const {control} = useFormContext<WindowValues>();
  const [direction, balanceText] = useWatch({
    control,
    name: ['goal.direction', 'balance.amount'],
  });
  const isBalanceNonzero = /[1-9]/.test(balanceText);

  return (
    <View className="gap-2">
      <ChoiceField
        control={control}
        name="goal.direction"
        label={fields.goalDirection}
        isLabelHidden
        choices={GOAL_CHOICES}
      />
      <FieldGrid>
        {direction !== 'even' && (
          <NumberField
            control={control}
            name="goal.amount"
            label={fields.goal}
            unit="mL"
          />
        )}
        {savedBalance ?? (
          <NumberField
            control={control}
            name="balance.amount"
            label={balanceLabel}
            unit="mL"
          />
        )}
      </FieldGrid>
      {!savedBalance && isBalanceNonzero && <BalanceSignField />}
      <FieldGrid>
        <NumberField
          control={control}
          name="hoursLeft"
          label={hoursLabel}
          unit="h"
        />
        <NumberField
          control={control}
          name="downtimeMin"
          label={fields.downtime}
          unit="min"
        />
      </FieldGrid>
      {!savedBalance && <Caption>{balanceHint}</Caption>}
    </View>
  );
}
