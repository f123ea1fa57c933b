import {ChoiceGroup} from '@components/ChoiceGroup';
import {messages} from '@locales/messages';
import {getOutcomeLabel} from '../helpers/describeEvent';
import {OUTCOMES, type Outcome} from '../types';

const OUTCOME_CHOICES = OUTCOMES.map(value => ({
  value,
  label: getOutcomeLabel(value),
}));

type Props = {value: Outcome | null; onChange: (outcome: Outcome) => void};

/** ROSC, Death and Transferred, as radio chips. */
export function OutcomeChoices(props: Props) {
  return (
    <ChoiceGroup
      label={messages.eventForms.outcome}
      choices={OUTCOME_CHOICES}
      {...props}
    />
  );
}
