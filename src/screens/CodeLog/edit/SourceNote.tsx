import {ActionButton} from '@components/ActionButton';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import type {LogEvent} from '@modules/codes/types';
import {SheetSection} from '../SheetSection';
import {formatQuotation} from './EventHistory';

const text = messages.codeLog.edit;

type Props = {
  event: LogEvent;
  events: readonly LogEvent[];
  onRevert?: () => void;
};

/** The note that `event` was converted from, if any. */
export function SourceNote({event, events, onRevert}: Props) {
  const note = event.convertedNote;
  if (!note) {
    return null;
  }
  // With a later mention merged in, an undo would void the event and restore no note.
  const hasLaterMention = events.some(
    other => other.convertedNote?.id === note.id && other.mentions.length > 1,
  );
  return (
    <SheetSection title={text.fromNote}>
      <Typography>{formatQuotation(note.label)}</Typography>
      {onRevert && !hasLaterMention && (
        <ActionButton
          variant="tonal"
          label={text.undoConversion}
          onPress={onRevert}
        />
      )}
    </SheetSection>
  );
}
