import Watch from 'lucide-react-native/icons/watch';
import {memo} from 'react';
import {View} from 'react-native';
import {Glyph, type IconComponent} from '@components/Glyph';
import {Microphone} from '@components/icons/pathIcons';
import {Typography} from '@components/Typography';
import {formatOffset} from '@helpers/formatDuration';
import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {describeEvent, getSourceLabel} from '../../helpers/describeEvent';
import {isClinical, needsReview} from '../../helpers/eventPredicates';
import {getEventMarks} from '../../helpers/getEventMarks';
import {useIsEventUnsaved} from '../../hooks/useIsEventUnsaved';
import type {EventSource, LogEvent} from '../../types';
import {EventIcon} from '../EventIcon';
import {RowButton} from './RowButton';
import {useIsCompact, useIsTall} from './screenSizes';

const text = messages.liveCode.latest;

/** Only hands-free sources get an icon: they are the entries to glance over. */
const SOURCE_ICONS: Partial<Record<EventSource, IconComponent>> = {
  voice: Microphone,
  watch: Watch,
};

type Props = {
  event: LogEvent;
  startedAtMs: number;
  earlierNoteCount: number;
  /** Set on the one row that Undo applies to. */
  onUndo?: (event: LogEvent) => void;
};

export const LatestEntryRow = memo(function LatestEntryRowView({
  event,
  startedAtMs,
  earlierNoteCount,
  onUndo,
}: Props) {
  const isCompact = useIsCompact();
  const isTall = useIsTall();
  const isUnsaved = useIsEventUnsaved(event);
  const sourceIcon =
    onUndo && isCompact ? undefined : SOURCE_ICONS[event.source];
  const offset = formatOffset(event.occurredAt.epochMs - startedAtMs);
  const description = describeEvent(event);
  const marks = [
    isUnsaved && text.unsaved,
    ...getEventMarks(event).map(mark => mark.kind !== 'implied' && mark.text),
    earlierNoteCount > 0 && formatCount(text.earlierNotes, earlierNoteCount),
  ]
    .filter(Boolean)
    .join(' · ');
  const clinicalVariant = isCompact ? 'labelLarge' : 'titleMedium';
  const savedMarkColor = needsReview(event) ? 'warning' : 'muted';

  return (
    <View
      pointerEvents="box-none"
      className={`w-full flex-row items-center pl-3 ${
        onUndo ? 'pr-1' : 'pr-3'
      } ${isCompact ? 'min-h-6' : 'min-h-8'} ${isTall ? 'py-1' : ''}`}>
      <View
        accessible
        aria-label={[offset, description, marks, getSourceLabel(event.source)]
          .filter(Boolean)
          .join(', ')}
        pointerEvents="none"
        className="flex-1 flex-row items-center gap-2">
        <Typography variant="bodySmall" color="muted" isTabular>
          {offset}
        </Typography>
        <EventIcon content={event} />
        <View className="flex-1">
          <Typography
            variant={isClinical(event) ? clinicalVariant : 'bodyMedium'}
            color={isClinical(event) ? 'foreground' : 'warning'}
            // An ellipsis would hide the dose.
            numberOfLines={isClinical(event) ? 2 : 1}>
            {description}
          </Typography>
          {marks !== '' && (
            <Typography
              variant="bodySmall"
              color={isUnsaved ? 'danger' : savedMarkColor}
              numberOfLines={1}>
              {marks}
            </Typography>
          )}
        </View>
        {sourceIcon && <Glyph icon={sourceIcon} color="muted" size={14} />}
      </View>
      {onUndo && (
        <RowButton label={messages.common.undo} onPress={() => onUndo(event)} />
      )}
    </View>
  );
});
