import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {ActionButton} from '@components/ActionButton';
import {ListRow} from '@components/ListRow';
import {Notice} from '@components/Notice';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {EVENT_APPEARANCES} from '@modules/codes/components/EventIcon';
import type {CodeLog} from '@modules/codes/types';
import {
  findChartGaps,
  type ChartGap,
} from '@modules/debrief/helpers/findChartGaps';
import {SheetSection} from '../SheetSection';

const text = messages.codeLog.review;

const ICONS_BY_GAP_KIND = {
  initialRhythm: EVENT_APPEARANCES.rhythm.icon,
  airwayConfirmation: EVENT_APPEARANCES.airway.icon,
};

type Props = {
  log: CodeLog;
  undoButton: ReactNode;
  onAddGap: (gap: ChartGap) => void;
};

/** The last step of the review: what is left to check, and what the code sheet lacks. */
export function ReviewSummary({log, undoButton, onAddGap}: Props) {
  const {closeSheet} = useSheet();
  const {reviewCount} = log.state;
  const gaps = findChartGaps(log);
  return (
    <SheetLayout
      title={text.title}
      headerAction={undoButton}
      footer={
        <ActionButton
          isLarge
          label={messages.common.done}
          onPress={() => closeSheet()}
        />
      }>
      {reviewCount === 0 ? (
        <Notice tone="success" icon={CircleCheck} title={text.allChecked} />
      ) : (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={formatCount(text.unchecked, reviewCount)}
        />
      )}
      {gaps.length > 0 && (
        <SheetSection title={text.gapsTitle}>
          {gaps.map(gap => (
            <ListRow
              key={gap.kind}
              icon={ICONS_BY_GAP_KIND[gap.kind]}
              tone="info"
              title={text.gaps[gap.kind].action}
              detail={text.gaps[gap.kind].detail}
              onPress={() => onAddGap(gap)}
            />
          ))}
        </SheetSection>
      )}
    </SheetLayout>
  );
}
