import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import {
  describeEvent,
  getSourceLabel,
} from '@modules/codes/helpers/describeEvent';
import {
  isClinical,
  isSeparable,
  isStateContent,
} from '@modules/codes/helpers/eventPredicates';
import type {LogEvent, Mention} from '@modules/codes/types';
import {SEPARATOR} from '../describeEntry';
import {SheetSection} from '../SheetSection';

const text = messages.codeLog.edit;

export function formatQuotation(quotedText: string): string {
  return formatMessage(text.quotation, {text: quotedText});
}

type LineProps = {title: string; detail: string; isStruck?: boolean};

function HistoryLine({title, detail, isStruck = false}: LineProps) {
  return (
    <View className="grow basis-2/5">
      <Typography className={isStruck ? 'line-through' : ''}>
        {title}
      </Typography>
      <Typography variant="bodyMedium" color="muted" isTabular>
        {detail}
      </Typography>
    </View>
  );
}

function describeMention(mention: Mention): LineProps {
  const {content, isRetracted, kind, rawTranscript, source} = mention;
  const hasKind = source === 'voice' && !isStateContent(content);
  return {
    title:
      rawTranscript === null
        ? describeEvent(content)
        : formatQuotation(rawTranscript),
    detail: [
      formatClockTimeWithSeconds(mention.occurredAt),
      getSourceLabel(source),
      isRetracted ? text.retracted : hasKind && text.mentionKinds[kind],
    ]
      .filter(Boolean)
      .join(SEPARATOR),
    isStruck: isRetracted,
  };
}

type MentionListProps = {
  event: LogEvent;
  /** Without it, the mentions are read-only. */
  onSeparate?: (mentionId: string) => void;
};

/** Renders nothing for a single tap or a note, whose mention adds nothing to the event. */
export function MentionList({event, onSeparate}: MentionListProps) {
  const {mentions, rawTranscript, type} = event;
  if (!isClinical(event) || (mentions.length === 1 && rawTranscript === null)) {
    return null;
  }
  return (
    <SheetSection title={text.mentions}>
      {mentions.map(mention => (
        <View
          key={mention.id}
          className="flex-row flex-wrap items-center gap-2">
          <HistoryLine {...describeMention(mention)} />
          {onSeparate && isSeparable(event, mention) && (
            <ActionButton
              variant="tonal"
              label={type === 'drug' ? text.separateDose : text.separateEvent}
              onPress={() => onSeparate(mention.id)}
            />
          )}
        </View>
      ))}
    </SheetSection>
  );
}

export function RevisionList({event: {revisions}}: {event: LogEvent}) {
  if (revisions.length === 0) {
    return null;
  }
  return (
    <SheetSection title={text.revisions}>
      {revisions.map(({content, occurredAt, editedAt}, index) => (
        <View key={index} className="flex-row">
          <HistoryLine
            title={describeEvent(content)}
            detail={formatMessage(text.revision, {
              time: formatClockTimeWithSeconds(occurredAt),
              editedAt: formatClockTimeWithSeconds(editedAt),
            })}
          />
        </View>
      ))}
    </SheetSection>
  );
}
