import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {NearbyDoseNotice} from '@modules/codes/components/forms/NearbyDoseNotice';
import {useEventForm} from '@modules/codes/components/forms/useEventForm';
import {EventFormSheet} from '@modules/codes/components/live/EventFormSheet';
import {useOpenedAtMs} from '@modules/codes/components/live/useOpenedAtMs';
import {createNoteContent} from '@modules/codes/helpers/createContent';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {
  findNoteMatches,
  saveNoteText,
} from '@modules/voice/helpers/saveNoteText';

const text = messages.liveCode;

/** If the text states clinical events, the main button names them, because they replace the note. */
export function NoteSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const occurredAtMs = useOpenedAtMs();
  const form = useEventForm(createNoteContent(''));
  const contents = findNoteMatches(form.content?.label ?? '').map(
    match => match.content,
  );
  const entry = contents.map(content => describeEvent(content)).join(', ');

  return (
    <EventFormSheet
      title={text.buttons.note}
      form={form}
      submitLabel={
        entry === ''
          ? text.sheets.saveNote
          : formatMessage(text.sheets.logEntry, {entry})
      }
      onSubmit={({label}) => {
        saveNoteText(store, {text: label, occurredAtMs});
        closeSheet();
      }}>
      <NearbyDoseNotice
        store={store}
        contents={contents}
        occurredAtMs={occurredAtMs}
      />
    </EventFormSheet>
  );
}
