import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Notice} from '@components/Notice';
import {ProgressTrack} from '@components/ProgressTrack';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import {EventIcon} from '@modules/codes/components/EventIcon';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {isUnconfirmedOrder} from '@modules/codes/helpers/eventPredicates';
import type {LogEvent} from '@modules/codes/types';
import {ButtonRow} from '../ButtonRow';
import {
  describeOrigin,
  describeWarnings,
  formatEventOffset,
  SEPARATOR,
} from '../describeEntry';
import {MentionList} from '../edit/EventHistory';
import type {ReviewQueue} from './useReviewQueue';

const text = messages.codeLog.review;

function getDecisionLabels(entry: LogEvent) {
  if (entry.type === 'note') {
    return {accept: messages.codeLog.edit.keep, discard: text.discard};
  }
  const isAdministered = ['drug', 'fluid', 'shock'].includes(entry.type);
  return isAdministered && isUnconfirmedOrder(entry)
    ? {accept: text.given, discard: text.notGiven}
    : {accept: text.confirm, discard: text.discard};
}

type Props = {
  queue: ReviewQueue;
  entry: LogEvent;
  undoButton: ReactNode;
  onFix: () => void;
};

/** One entry. The decision buttons are lowest, so they stay in place from entry to entry. */
export function ReviewStep({queue, entry, undoButton, onFix}: Props) {
  const {log, notes, position, totalCount} = queue;
  const labels = getDecisionLabels(entry);
  const isNote = entry.type === 'note';
  const details = [
    formatEventOffset(entry, log.code.startedAt.epochMs),
    formatClockTimeWithSeconds(entry.occurredAt),
    describeOrigin(entry),
  ];

  return (
    <SheetLayout
      title={text.title}
      subtitle={formatMessage(text.progress, {position, totalCount})}
      headerAction={undoButton}
      footer={
        <>
          <ButtonRow>
            <ActionButton
              variant="text"
              className="flex-1"
              label={text.skip}
              onPress={() => queue.skipEntry(entry)}
            />
            <ActionButton
              variant="text"
              className="flex-1"
              label={text.fix}
              onPress={onFix}
            />
          </ButtonRow>
          <ButtonRow>
            <ActionButton
              isLarge
              variant="secondary"
              className="flex-1"
              label={labels.discard}
              onPress={() => queue.discardEntries([entry])}
            />
            <ActionButton
              isLarge
              className="flex-1"
              label={labels.accept}
              onPress={() => queue.acceptEntry(entry)}
            />
          </ButtonRow>
        </>
      }>
      <ProgressTrack fraction={(position - 1) / totalCount} color="brand" />
      <View aria-live="polite" className="flex-row items-center gap-3">
        <EventIcon content={entry} hasCircle />
        <View className="flex-1">
          <Typography variant="titleLarge">{describeEvent(entry)}</Typography>
          <Typography variant="bodyMedium" color="muted" isTabular>
            {details.join(SEPARATOR)}
          </Typography>
        </View>
      </View>
      {isNote ? (
        <Notice tone="muted" icon={EyeOff} title={text.noteHint} />
      ) : (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={describeWarnings(entry)}
        />
      )}
      <MentionList event={entry} />
      {isNote && notes.length > 1 && (
        <ActionButton
          variant="outline"
          label={formatMessage(text.leaveOutRest, {count: notes.length})}
          onPress={() => queue.discardEntries(notes)}
        />
      )}
    </SheetLayout>
  );
}
