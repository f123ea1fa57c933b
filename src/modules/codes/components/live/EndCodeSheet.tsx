import {useState} from 'react';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {messages} from '@locales/messages';
import type {Outcome} from '../../types';
import {OutcomeChoices} from '../OutcomeChoices';

const text = messages.liveCode.end;

type Props = {
  initialOutcome: Outcome | null;
  onEnd: (outcome: Outcome) => void;
};

export function EndCodeSheet({initialOutcome, onEnd}: Props) {
  const [outcome, setOutcome] = useState(initialOutcome);
  return (
    <SheetLayout
      title={text.title}
      subtitle={text.subtitle}
      footer={
        <ActionButton
          isLarge
          label={text.confirm}
          disabled={outcome === null}
          onPress={() => outcome && onEnd(outcome)}
        />
      }>
      <OutcomeChoices value={outcome} onChange={setOutcome} />
    </SheetLayout>
  );
}
