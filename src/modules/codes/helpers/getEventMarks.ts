import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {ReviewReason, StoredEvent} from '../types';
import {getActiveMentions, isLateEntry, isVoided} from './eventPredicates';

const {marks, reviewReasons} = messages.codes;

type EventMark = {
  kind: keyof typeof marks | ReviewReason;
  text: string;
  /** True for a reason to review the event. */
  isWarning: boolean;
};

/** What the log and the exports print beside an event, most important first. The source is `getSourceLabel`. */
export function getEventMarks(event: StoredEvent): EventMark[] {
  const count = getActiveMentions(event).length;
  const kinds: (keyof typeof marks | false)[] = [
    isVoided(event) && 'enteredInError',
    event.isDefaultDose && 'defaultDose',
    isLateEntry(event) && 'lateEntry',
    event.editedAt !== null && 'edited',
    event.impliedByMentionId !== null && count === 1 && 'implied',
    count > 1 && 'mentionCount',
  ];
  return [
    ...(isVoided(event) ? [] : event.reviewReasons).map(kind => ({
      kind,
      text: reviewReasons[kind],
      isWarning: true,
    })),
    ...kinds
      .filter(kind => kind !== false)
      .map(kind => ({
        kind,
        text: formatMessage(marks[kind], {count}),
        isWarning: false,
      })),
  ];
}
