import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {messages} from '@locales/messages';
import {EventIcon} from '@modules/codes/components/EventIcon';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {isVoided} from '@modules/codes/helpers/eventPredicates';
import {useIsEventUnsaved} from '@modules/codes/hooks/useIsEventUnsaved';
import type {LogEvent} from '@modules/codes/types';
import {
  describeOrigin,
  describeWarnings,
  formatEventOffset,
  SEPARATOR,
} from '../describeEntry';

const text = messages.codeLog.row;

const MAX_DESCRIPTION_LINES = 4;

function RowWarning({
  label,
  tone,
}: {
  label: string;
  tone: 'warning' | 'danger';
}) {
  return (
    <View className="flex-row items-center gap-1">
      <Glyph icon={CircleAlert} color={tone} size={14} />
      <Typography variant="labelLarge" color={tone} className="flex-1">
        {label}
      </Typography>
    </View>
  );
}

type Props = {
  event: LogEvent;
  startedAtMs: number;
  isInitialRhythm: boolean;
  onPress: (eventId: string) => void;
};

export const EventRow = memo(function EventRowView({
  event,
  startedAtMs,
  isInitialRhythm,
  onPress,
}: Props) {
  const isUnsaved = useIsEventUnsaved(event);
  const isStacked = useIsLargeText();
  const isStruck = isVoided(event);
  const warnings = describeWarnings(event);
  const origin = describeOrigin(event);

  return (
    <Touchable
      onPress={() => onPress(event.id)}
      className={`min-h-14 flex-row flex-wrap items-center gap-x-3 px-3 py-2 ${
        event.type === 'note' && !isStruck ? 'bg-warningTint' : ''
      }`}>
      <View
        className={
          isStacked ? 'flex-1 flex-row flex-wrap items-baseline gap-x-2' : ''
        }>
        <Typography
          variant="titleMedium"
          color={isStruck ? 'muted' : 'foreground'}
          isTabular>
          {formatEventOffset(event, startedAtMs)}
        </Typography>
        <Typography variant="bodySmall" color="muted" isTabular>
          {formatClockTimeWithSeconds(event.occurredAt)}
        </Typography>
      </View>
      <EventIcon content={event} hasCircle isMuted={isStruck} />
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        <Typography
          variant="titleMedium"
          color={isStruck ? 'muted' : 'foreground'}
          numberOfLines={MAX_DESCRIPTION_LINES}
          className={isStruck ? 'line-through' : ''}>
          {describeEvent(event)}
        </Typography>
        <Typography variant="bodyMedium" color="muted">
          {isInitialRhythm ? text.initialRhythm + SEPARATOR + origin : origin}
        </Typography>
        {warnings !== '' && <RowWarning label={warnings} tone="warning" />}
        {isUnsaved && <RowWarning label={text.unsaved} tone="danger" />}
      </View>
    </Touchable>
  );
});
