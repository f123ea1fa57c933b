import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {ActionButton} from '@components/ActionButton';
import {Notice} from '@components/Notice';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useShowToast} from '@components/ToastProvider';
import {formatMessage} from '@helpers/formatMessage';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {DoseSecondLook} from '@modules/codes/components/forms/DoseSecondLook';
import {EventFields} from '@modules/codes/components/forms/EventFields';
import {useEventForm} from '@modules/codes/components/forms/useEventForm';
import type {EventContent} from '@modules/codes/eventContent';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {
  isUnconfirmedOrder,
  isUnreviewedVoiceNote,
  needsReview,
} from '@modules/codes/helpers/eventPredicates';
import {getEventContent} from '@modules/codes/helpers/eventUpdates';
import {getEventBounds} from '@modules/codes/helpers/timeBounds';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {ButtonRow} from '../ButtonRow';
import {
  describeOrigin,
  describeWarnings,
  getSheetTitle,
} from '../describeEntry';
import {saveEditedEntry} from '../saveEntry';
import {SavePreview} from '../SavePreview';
import {TimeField} from '../time/TimeField';
import {useTimeForm} from '../time/useTimeForm';
import {useEntryToasts} from '../useEntryToasts';
import {DeleteNoteButton} from './DeleteNoteButton';
import {MentionList, RevisionList} from './EventHistory';
import {SourceNote} from './SourceNote';

const text = messages.codeLog.edit;

/** Saving confirms a flagged event, so the label says so. */
function getSaveLabel(event: LogEvent): string {
  if (isUnconfirmedOrder(event)) {
    return text.saveAsGiven;
  }
  return needsReview(event) ? text.saveAsCorrect : messages.common.save;
}

type Props = {
  store: CodeLogStore;
  /** The event as it was when the sheet opened. */
  event: LogEvent;
  /** Shown while nothing has been changed. */
  backButton?: ReactNode;
  onDone: () => void;
};

export function EditEventSheet({store, backButton, onDone, ...props}: Props) {
  const {code, events} = useSubjectValue(store.log$);
  // A converted note leaves the log while its sheet is still closing.
  const event = events.find(({id}) => id === props.event.id) ?? props.event;
  const showToast = useShowToast();
  const {showLoggedToast, showVoidedToast} = useEntryToasts(store);
  const form = useEventForm(getEventContent(event), {
    isInitialDoseConfirmed: event.confirmedReasons.includes('implausibleDose'),
  });
  const time = useTimeForm(event.occurredAt, nowMs =>
    getEventBounds(code, nowMs),
  );
  const isDirty = form.isDirty || time.isDirty;
  const warnings = describeWarnings(event);

  function saveEvent(content: EventContent): boolean {
    const occurredAtMs = time.validateTime();
    if (occurredAtMs === null) {
      return false;
    }
    const result = saveEditedEntry(store, event, {
      content: form.isDirty ? content : undefined,
      occurredAtMs: time.isDirty ? occurredAtMs : undefined,
    });
    if ('error' in result) {
      time.showError(result.error);
      return false;
    }
    if (result.value.isConverted) {
      showLoggedToast(result.value.events);
    }
    onDone();
    return true;
  }

  function voidEvent() {
    store.voidEvent(event.id);
    showVoidedToast(event.id);
    onDone();
  }

  function separateMention(mentionId: string) {
    const separated = store.separateMention(event.id, mentionId);
    if (separated) {
      const description = describeEvent(separated);
      showToast({message: formatMessage(text.separated, {description})});
    }
    onDone();
  }

  function runCommand(command: (eventId: string) => void) {
    command(event.id);
    onDone();
  }

  return (
    <SheetLayout
      title={
        form.isDirty && event.type !== 'note'
          ? form.label
          : getSheetTitle(event)
      }
      subtitle={describeOrigin(event)}
      hasUnsavedChanges={isDirty}
      headerAction={!isDirty && backButton}
      footer={
        <>
          <DoseSecondLook form={form} />
          <ButtonRow>
            {event.type === 'note' ? (
              <DeleteNoteButton
                hasUnsavedText={form.isDirty && form.values.text.trim() !== ''}
                onDelete={() => store.deleteNote(event.id)}
              />
            ) : (
              <ActionButton
                variant="dangerText"
                className="flex-1"
                label={text.void}
                onPress={voidEvent}
              />
            )}
            {isUnreviewedVoiceNote(event) && !isDirty ? (
              <ActionButton
                isLarge
                className="flex-1"
                label={text.keep}
                onPress={() => runCommand(store.keepNote)}
              />
            ) : (
              <ActionButton
                isLarge
                className="flex-1"
                label={getSaveLabel(event)}
                onPress={form.handleSubmit(saveEvent)}
              />
            )}
          </ButtonRow>
        </>
      }>
      {warnings !== '' && (
        <Notice tone="warning" icon={CircleAlert} title={warnings} />
      )}
      <TimeField form={time} />
      <EventFields form={form} isCorrection />
      {form.content?.type === 'note' &&
        (isDirty || !isUnreviewedVoiceNote(event)) && (
          <SavePreview store={store} content={form.content} time={time} />
        )}
      {/* Separating or reverting closes the sheet, which would drop the changes. */}
      <MentionList
        event={event}
        onSeparate={isDirty ? undefined : separateMention}
      />
      <SourceNote
        event={event}
        events={events}
        onRevert={isDirty ? undefined : () => runCommand(store.undoEvent)}
      />
      <RevisionList event={event} />
    </SheetLayout>
  );
}
