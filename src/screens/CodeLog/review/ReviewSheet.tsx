import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {ActionButton} from '@components/ActionButton';
import {ListRow} from '@components/ListRow';
import {Notice} from '@components/Notice';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {EVENT_APPEARANCES} from '@modules/codes/components/EventIcon';
import {createAirwayContent} from '@modules/codes/helpers/createContent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {AddEventSheet} from '../add/AddEventSheet';
import {createEntry, RHYTHM_MENU, type MenuEntry} from '../add/eventMenu';
import {BackButton} from '../BackButton';
import {EditEventSheet} from '../edit/EditEventSheet';
import {SheetSection} from '../SheetSection';
import {
  AIRWAY_CONFIRMATION_ID,
  findChartGaps,
  type ChartGap,
} from './chartGaps';
import {ReviewStep} from './ReviewStep';
import {useReviewQueue} from './useReviewQueue';

const text = messages.codeLog.review;

const MENUS_BY_GAP_KIND: Record<ChartGap['kind'], MenuEntry> = {
  initialRhythm: {...RHYTHM_MENU, label: messages.codeLog.row.initialRhythm},
  airwayConfirmation: createEntry(createAirwayContent(AIRWAY_CONFIRMATION_ID)),
};

/** Steps through the entries to check, then lists what the code sheet lacks. */
export function ReviewSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const queue = useReviewQueue(store);
  const [openForm, setOpenForm] = useState<
    {event: LogEvent} | {gap: ChartGap} | null
  >(null);
  const {current, unreviewedCount} = queue;

  if (openForm) {
    const onDone = () => setOpenForm(null);
    const props = {store, onDone, backButton: <BackButton onPress={onDone} />};
    return 'event' in openForm ? (
      <EditEventSheet event={openForm.event} {...props} />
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
  if (current) {
    return (
      <ReviewStep
        queue={queue}
        entry={current}
        undoButton={undoButton}
        onFix={() => setOpenForm({event: current})}
      />
    );
  }

  const gaps = findChartGaps(queue.log);
  return (
    <SheetLayout
      title={text.title}
      headerAction={undoButton}
      footer={
        <ActionButton
          isLarge
          label={messages.common.done}
          onPress={() => closeSheet()}
        />
      }>
      {unreviewedCount === 0 ? (
        <Notice tone="success" icon={CircleCheck} title={text.allChecked} />
      ) : (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={formatCount(text.unchecked, unreviewedCount)}
        />
      )}
      {gaps.length > 0 && (
        <SheetSection title={text.gapsTitle}>
          {gaps.map(gap => (
            <ListRow
              key={gap.kind}
              icon={EVENT_APPEARANCES[MENUS_BY_GAP_KIND[gap.kind].type].icon}
              tone="info"
              title={text.gaps[gap.kind].action}
              detail={text.gaps[gap.kind].detail}
              onPress={() => setOpenForm({gap})}
            />
          ))}
        </SheetSection>
      )}
    </SheetLayout>
  );
}
