import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {useWatch} from 'react-hook-form';
import {Notice} from '@components/Notice';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {NearbyDoseNotice} from '@modules/codes/components/forms/NearbyDoseNotice';
import type {EventContent} from '@modules/codes/eventContent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {findNoteMatches} from '@modules/voice/helpers/saveNoteText';
import {describeEvents} from './describeEntry';
import type {TimeForm} from './time/useTimeForm';

const text = messages.codeLog.edit;

type Props = {store: CodeLogStore; content: EventContent; time: TimeForm};

/** What saving a new entry or a note adds: the events that a note states, and a dose that may be a duplicate. */
export function SavePreview({store, content, time}: Props) {
  // Re-renders on each change of the time.
  useWatch({control: time.control});
  const occurredAtMs = time.getTimeMs();
  const isNote = content.type === 'note';
  const contents = isNote
    ? findNoteMatches(content.label).map(match => match.content)
    : [content];

  return (
    <>
      {isNote && contents.length > 0 && (
        <Notice
          tone="brand"
          icon={ArrowRightLeft}
          title={formatMessage(text.willConvert, {
            events: describeEvents(contents),
          })}
          detail={text.willConvertDetail}
        />
      )}
      {occurredAtMs !== null && (
        <NearbyDoseNotice
          store={store}
          contents={contents}
          occurredAtMs={occurredAtMs}
        />
      )}
    </>
  );
}
