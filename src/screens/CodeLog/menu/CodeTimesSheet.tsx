import {useState} from 'react';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {OutcomeChoices} from '@modules/codes/components/OutcomeChoices';
import {getEndBounds, getStartBounds} from '@modules/codes/helpers/timeBounds';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {Code} from '@modules/codes/types';
import {TimeField} from '../time/TimeField';
import {useTimeForm} from '../time/useTimeForm';

const {menu, times} = messages.codeLog;

type Props = {store: CodeLogStore; code: Code};

/** Edits the start, and for an ended code also the end and the outcome. */
export function CodeTimesSheet({store, code}: Props) {
  const {closeSheet} = useSheet();
  const [outcome, setOutcome] = useState(code.outcome);
  const start = useTimeForm(code.startedAt, nowMs =>
    getStartBounds(store.log$.value, nowMs),
  );
  const end = useTimeForm(code.endedAt ?? code.startedAt, nowMs => {
    const bounds = getEndBounds(store.log$.value, nowMs);
    const startedAtMs = start.getTimeMs() ?? code.startedAt.epochMs;
    return startedAtMs > bounds.earliest.epochMs
      ? {...bounds, earliest: {...code.startedAt, epochMs: startedAtMs}}
      : bounds;
  });

  /** The start is saved first, because it bounds the end. */
  function saveTimes() {
    const startedAtMs = start.validateTime();
    const endedAtMs = end.validateTime();
    if (startedAtMs === null || endedAtMs === null) {
      return;
    }
    const startResult = start.isDirty && store.moveStart(startedAtMs);
    if (startResult && 'error' in startResult) {
      start.showError(startResult.error);
      return;
    }
    const endResult = outcome && store.endCode(outcome, endedAtMs);
    if (endResult && 'error' in endResult) {
      end.showError(endResult.error);
      return;
    }
    closeSheet();
  }

  return (
    <SheetLayout
      title={code.status === 'ended' ? menu.timesAndOutcome : menu.start}
      hasUnsavedChanges={
        start.isDirty || end.isDirty || outcome !== code.outcome
      }
      footer={
        <ActionButton
          isLarge
          label={messages.common.save}
          onPress={saveTimes}
        />
      }>
      <TimeField form={start} label={times.start} />
      {code.status === 'ended' && (
        <>
          <TimeField form={end} label={times.end} />
          <OutcomeChoices value={outcome} onChange={setOutcome} />
        </>
      )}
    </SheetLayout>
  );
}
