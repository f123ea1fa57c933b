import {useState} from 'react';
import {ActionButton} from '@components/ActionButton';
import {GuardedSheet} from '@components/sheet/GuardedSheet';
import {messages} from '@locales/messages';
import {createAirwayContent} from '@modules/codes/helpers/createContent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {
  AIRWAY_CONFIRMATION_ID,
  type ChartGap,
} from '@modules/debrief/helpers/findChartGaps';
import {AddEventSheet} from '../add/AddEventSheet';
import {createEntry, RHYTHM_MENU, type MenuEntry} from '../add/eventMenu';
import {BackButton} from '../BackButton';
import {EditEventSheet} from '../edit/EditEventSheet';
import {ReviewStep} from './ReviewStep';
import {ReviewSummary} from './ReviewSummary';
import {useReviewQueue} from './useReviewQueue';

const MENUS_BY_GAP_KIND: Record<ChartGap['kind'], MenuEntry> = {
  initialRhythm: {...RHYTHM_MENU, label: messages.codeLog.row.initialRhythm},
  airwayConfirmation: createEntry(createAirwayContent(AIRWAY_CONFIRMATION_ID)),
};

/** Steps through the entries to check, then lists what the code sheet lacks. */
export function ReviewSheet({store}: {store: CodeLogStore}) {
  const queue = useReviewQueue(store);
  const [openForm, setOpenForm] = useState<
    {event: LogEvent} | {gap: ChartGap} | null
  >(null);
  const {current} = queue;

  if (openForm) {
    const onDone = () => setOpenForm(null);
    const props = {store, onDone, backButton: <BackButton onPress={onDone} />};
    return 'event' in openForm ? (
      <GuardedSheet key="fix">
        <EditEventSheet event={openForm.event} {...props} />
      </GuardedSheet>
    ) : (
      <AddEventSheet
        menu={MENUS_BY_GAP_KIND[openForm.gap.kind]}
        initialTime={openForm.gap.earliestAt}
        {...props}
      />
    );
  }

  const undoButton = queue.canUndo && (
    <ActionButton
      variant="text"
      label={messages.common.undo}
      onPress={queue.undoDiscard}
    />
  );
  return (
    <GuardedSheet key={current?.id}>
      {current ? (
        <ReviewStep
          queue={queue}
          entry={current}
          undoButton={undoButton}
          onFix={() => setOpenForm({event: current})}
        />
      ) : (
        <ReviewSummary
          log={queue.log}
          undoButton={undoButton}
          onAddGap={gap => setOpenForm({gap})}
        />
      )}
    </GuardedSheet>
  );
}
