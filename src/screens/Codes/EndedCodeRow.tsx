import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {memo, type ComponentProps} from 'react';
import {View} from 'react-native';
import {Badge} from '@components/Badge';
import {Panel} from '@components/Panel';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatCount} from '@helpers/formatMessage';
import {formatClockTime, formatDay} from '@helpers/formatTimestamp';
import type {Timestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {messages} from '@locales/messages';
import {formatCodeDuration} from '@modules/codes/components/formatCodeDuration';
import {getOutcomeLabel} from '@modules/codes/helpers/describeEvent';
import {useCodeCounts} from '@modules/codes/hooks/useCodeCounts';
import type {Code, Outcome} from '@modules/codes/types';
import {DeleteCodeButton} from './DeleteCodeButton';
import {describeCounts} from './describeCounts';

const OUTCOME_BADGES: Record<
  Outcome,
  Omit<ComponentProps<typeof Badge>, 'label'>
> = {
  rosc: {tone: 'success', icon: HeartPulse},
  death: {tone: 'muted'},
  transferred: {tone: 'info'},
};

type Props = {
  code: Extract<Code, {status: 'ended'}>;
  hasDayHeading: boolean;
  onOpen: (code: Code) => void;
  onDelete: (code: Code) => void;
};

function DayHeading({timestamp}: {timestamp: Timestamp}) {
  const nowMs = useNowMs(MINUTE_MS);
  return (
    <Typography
      role="heading"
      variant="labelLarge"
      color="muted"
      className="pt-2">
      {formatDay(timestamp, nowMs)}
    </Typography>
  );
}

export const EndedCodeRow = memo(function EndedCodeRowView({
  code,
  hasDayHeading,
  onOpen,
  onDelete,
}: Props) {
  const counts = useCodeCounts(code);
  const reviewCount = counts?.reviewCount ?? 0;
  return (
    <View className="gap-2 pb-2">
      {hasDayHeading && <DayHeading timestamp={code.startedAt} />}
      <Panel className="flex-row items-center pr-1">
        <Touchable
          className="flex-1 gap-1 py-3 pl-4"
          onPress={() => onOpen(code)}>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Typography variant="titleLarge" isTabular>
              {formatClockTime(code.startedAt)}
            </Typography>
            <Badge
              label={getOutcomeLabel(code.outcome)}
              {...OUTCOME_BADGES[code.outcome]}
            />
          </View>
          <Typography variant="bodyMedium" color="muted">
            {[
              formatCodeDuration(code.startedAt, code.endedAt.epochMs),
              ...describeCounts(counts),
            ].join(' · ')}
          </Typography>
          {reviewCount > 0 && (
            <Typography variant="labelLarge" color="warning">
              {formatCount(messages.codeLog.review.count, reviewCount)}
            </Typography>
          )}
        </Touchable>
        <DeleteCodeButton code={code} onDelete={onDelete} />
      </Panel>
    </View>
  );
});
