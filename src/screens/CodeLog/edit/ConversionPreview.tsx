import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {Notice} from '@components/Notice';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {EventContent} from '@modules/codes/eventContent';
import {findNoteMatches} from '@modules/voice/helpers/saveNoteText';
import {describeEvents} from '../describeEntry';

const text = messages.codeLog.edit;

/** Names the events that saving a note would log. Renders nothing for other content. */
export function ConversionPreview({content}: {content: EventContent | null}) {
  const matches =
    content?.type === 'note' ? findNoteMatches(content.label) : [];
  if (matches.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="brand"
      icon={ArrowRightLeft}
      title={formatMessage(text.willConvert, {
        events: describeEvents(matches.map(match => match.content)),
      })}
      detail={text.willConvertDetail}
    />
  );
}
