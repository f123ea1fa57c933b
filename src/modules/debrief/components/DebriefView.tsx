import Activity from 'lucide-react-native/icons/activity';
import {View} from 'react-native';
import {Notice} from '@components/Notice';
import {Panel} from '@components/Panel';
import {ScrollContent} from '@components/ScrollContent';
import {Typography} from '@components/Typography';
import {DAY_MS, SECOND_MS} from '@helpers/timeUnits';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useNowMs} from '@hooks/useNowMs';
import {messages} from '@locales/messages';
import type {CodeLog} from '@modules/codes/types';
import {createDebrief} from '../helpers/createDebrief';
import type {Measure} from '../types';
import {IntervalsPanel} from './IntervalsPanel';
import {MeasureCard} from './MeasureCard';
import {MilestonesPanel} from './MilestonesPanel';
import {TimelineChart} from './TimelineChart';
import {TotalsPanel} from './TotalsPanel';

const ACTIVE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

function MeasureRow({measures}: {measures: readonly Measure[]}) {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {measures.map(measure => (
        <View key={measure.title} className={isStacked ? '' : 'flex-1'}>
          <MeasureCard measure={measure} />
        </View>
      ))}
    </View>
  );
}

/** The Debrief tab of a code, ended or active. It scrolls, and sets its own side padding. */
export function DebriefView({log}: {log: CodeLog}) {
  const isActive = log.code.status === 'active';
  const nowMs = useNowMs(isActive ? ACTIVE_REFRESH_INTERVAL_MS : DAY_MS);
  const {timeline, metrics, measures, totals} = createDebrief(log, nowMs);

  return (
    <ScrollContent>
      {isActive && (
        <Notice tone="info" icon={Activity} title={messages.debrief.active} />
      )}
      <Panel className="p-3">
        <TimelineChart timeline={timeline} />
      </Panel>
      <MeasureRow
        measures={[measures.firstShockMs, measures.firstEpinephrineMs]}
      />
      <MeasureRow
        measures={[measures.compressionFraction, measures.longestPauseMs]}
      />
      <Typography variant="bodySmall" color="muted" className="px-3">
        {messages.debrief.estimateNote}
      </Typography>
      <TotalsPanel totals={totals} />
      <IntervalsPanel
        measure={measures.epinephrineIntervalsMs}
        intervalsMs={metrics.epinephrineIntervalsMs.value}
      />
      <MilestonesPanel log={log} />
    </ScrollContent>
  );
}
