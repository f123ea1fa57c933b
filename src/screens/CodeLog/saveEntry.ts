import type {EventContent} from '@modules/codes/eventContent';
import {isUnreviewedVoiceNote} from '@modules/codes/helpers/eventPredicates';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent, Result} from '@modules/codes/types';
import {
  saveNoteText,
  type SavedNote,
} from '@modules/voice/helpers/saveNoteText';

/** The form asked for a second look at an implausible dose, so it needs no review. */
function acceptEvent(store: CodeLogStore, event: LogEvent): Result<SavedNote> {
  if (event.reviewReasons.includes('implausibleDose')) {
    store.confirmEvent(event.id);
  }
  return {value: {events: [event], isConverted: false}};
}

/** Back-charts `content`. A note can convert to other events. */
export function saveNewEntry(
  store: CodeLogStore,
  content: EventContent,
  occurredAtMs: number,
): Result<SavedNote> {
  if (content.type === 'note') {
    const text = content.label;
    return saveNoteText(store, {text, occurredAtMs, source: 'backchart'});
  }
  const result = store.backChartEvent(content, occurredAtMs);
  return 'error' in result ? result : acceptEvent(store, result.value.event);
}

/** An omitted change keeps the stored value, which a mention may have updated since the form opened. */
export function saveEditedEntry(
  store: CodeLogStore,
  event: LogEvent,
  changes: {content?: EventContent; occurredAtMs?: number},
): Result<SavedNote> {
  if (event.type !== 'note') {
    const result = store.editEvent(event.id, changes);
    return 'error' in result ? result : acceptEvent(store, result.value);
  }
  const result = saveNoteText(store, {
    noteId: event.id,
    text: (changes.content ?? event).label,
    occurredAtMs: changes.occurredAtMs,
  });
  // Saving a voice note unchanged is a decision to keep it.
  if ('value' in result && result.value.events.some(isUnreviewedVoiceNote)) {
    store.keepNote(event.id);
  }
  return result;
}
