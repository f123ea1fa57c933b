import {formatOffset} from '@helpers/formatDuration';
import {messages} from '@locales/messages';
import type {EventContent} from '@modules/codes/eventContent';
import {
  describeEvent,
  getSourceLabel,
} from '@modules/codes/helpers/describeEvent';
import {
  isUnreviewedVoiceNote,
  isVoided,
} from '@modules/codes/helpers/eventPredicates';
import {getEventMarks} from '@modules/codes/helpers/getEventMarks';
import type {LogEvent} from '@modules/codes/types';

const text = messages.codeLog.row;

export const SEPARATOR = ' · ';

/** A voice note that was discarded in review. */
export function isLeftOut(event: LogEvent): boolean {
  return isVoided(event) && isUnreviewedVoiceNote(event);
}

export function formatEventOffset(event: LogEvent, startedAtMs: number) {
  return formatOffset(event.occurredAt.epochMs - startedAtMs);
}

/** Null where a mark already says how the event was logged. */
function getOriginLabel(event: LogEvent): string | null {
  if (event.type === 'note') {
    return event.source === 'voice' ? text.voiceNote : text.note;
  }
  return event.source === 'backchart' || event.impliedByMentionId !== null
    ? null
    : getSourceLabel(event.source);
}

/** `Voice · Heard 3 times · Edited` */
export function describeOrigin(event: LogEvent): string {
  const marks = isLeftOut(event)
    ? [text.leftOut]
    : getEventMarks(event)
        .filter(mark => !mark.isWarning)
        .map(mark => mark.text);
  return [getOriginLabel(event), event.isKept && text.kept, ...marks]
    .filter(Boolean)
    .join(SEPARATOR);
}

/** The reasons to review the event. Empty if there are none. */
export function describeWarnings(event: LogEvent): string {
  return getEventMarks(event)
    .filter(mark => mark.isWarning)
    .map(mark => mark.text)
    .join(SEPARATOR);
}

export function describeEvents(contents: readonly EventContent[]): string {
  return contents.map(content => describeEvent(content)).join(', ');
}

/** A note's text is too long for a title. */
export function getSheetTitle(content: EventContent): string {
  return content.type === 'note' ? text.note : describeEvent(content);
}
