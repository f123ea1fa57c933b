import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {formatOffset} from '@helpers/formatDuration';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {messages} from '@locales/messages';
import type {CodeLog} from '@modules/codes/types';
import {getMilestones} from '../helpers/getMilestones';
import {DebriefPanel} from './DebriefPanel';

export function MilestonesPanel({log}: {log: CodeLog}) {
  const milestones = getMilestones(log);
  const isStacked = useIsLargeText();
  return (
    <DebriefPanel title={messages.debrief.milestones.title}>
      <View>
        {milestones.map(({title, time, offsetMs}, index) => (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center gap-1 pt-1">
              <View className="h-4 w-4 rounded-full border-4 border-brand" />
              {index < milestones.length - 1 && (
                <View className="w-0.5 flex-1 bg-border" />
              )}
            </View>
            <View
              className={`flex-1 pb-2 ${isStacked ? '' : 'flex-row gap-3'}`}>
              <Typography
                variant="titleMedium"
                className={isStacked ? '' : 'flex-1'}>
                {title}
              </Typography>
              <View
                className={
                  isStacked
                    ? 'flex-row flex-wrap items-baseline gap-x-2'
                    : 'items-end'
                }>
                <Typography variant="titleMedium" isTabular>
                  {formatOffset(offsetMs)}
                </Typography>
                <Typography variant="bodySmall" color="muted" isTabular>
                  {formatClockTimeWithSeconds(time)}
                </Typography>
              </View>
            </View>
          </View>
        ))}
      </View>
    </DebriefPanel>
  );
}
