import Ban from 'lucide-react-native/icons/ban';
import {ActionButton} from '@components/ActionButton';
import {Notice} from '@components/Notice';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {ButtonRow} from '../ButtonRow';
import {getSheetTitle, isLeftOut} from '../describeEntry';
import {DeleteNoteButton} from './DeleteNoteButton';
import {MentionList, RevisionList} from './EventHistory';

const {edit: text, row} = messages.codeLog;

type Props = {store: CodeLogStore; event: LogEvent};

export function VoidedEventSheet({store, event}: Props) {
  const {closeSheet} = useSheet();
  const isNote = event.type === 'note';

  function restoreEvent() {
    store.restoreEvent(event.id);
    closeSheet();
  }

  return (
    <SheetLayout
      title={getSheetTitle(event)}
      subtitle={formatClockTimeWithSeconds(event.occurredAt)}
      footer={
        <ButtonRow>
          {isNote && (
            <DeleteNoteButton onDelete={() => store.deleteNote(event.id)} />
          )}
          <ActionButton
            isLarge
            className="flex-1"
            label={text.restore}
            onPress={restoreEvent}
          />
        </ButtonRow>
      }>
      {isNote && <Typography>{event.label}</Typography>}
      <Notice
        tone="muted"
        icon={Ban}
        title={isLeftOut(event) ? row.leftOut : text.void}
        detail={isLeftOut(event) ? text.leftOutDetail : text.voidedDetail}
      />
      <MentionList event={event} />
      <RevisionList event={event} />
    </SheetLayout>
  );
}
