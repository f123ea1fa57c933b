import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';
import {Badge} from '@components/Badge';
import {isEpinephrineIntervalMet} from '../helpers/calculateMetrics';
import {formatEpinephrineInterval} from '../helpers/describeMeasures';
import type {Measure} from '../types';
import {DebriefPanel} from './DebriefPanel';
import {Verdict} from './Verdict';

type Props = {measure: Measure; intervalsMs: readonly number[] | null};

export function IntervalsPanel({measure, intervalsMs}: Props) {
  return (
    <DebriefPanel title={measure.title}>
      {intervalsMs && (
        <View accessible className="flex-row flex-wrap gap-2">
          {intervalsMs.map((intervalMs, index) => {
            const isMet = isEpinephrineIntervalMet(intervalMs);
            return (
              <Badge
                key={index}
                label={formatEpinephrineInterval(intervalMs)}
                tone={isMet ? 'brand' : 'warning'}
                icon={isMet ? undefined : CircleAlert}
              />
            );
          })}
        </View>
      )}
      <Verdict measure={measure} />
    </DebriefPanel>
  );
}
