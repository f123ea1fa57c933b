import {memo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography, type TextVariant} from '@components/Typography';
import {messages} from '@locales/messages';
import {getBreakdownRows, type BreakdownRow} from '../helpers/getBreakdownRows';
import type {PlanEditor} from '../hooks/usePlanEditor';
import {usePlanPreview} from '../hooks/usePlanPreview';
import {Caption} from './Caption';
import {PlanPanel} from './PlanPanel';

const {breakdown: text} = messages.crrt;

/** How the pull was reached. Hidden whenever the pull is absent. */
export function BreakdownPanel({editor}: {editor: PlanEditor}) {
  const preview = usePlanPreview(editor);
  const rows =
    preview.isValid && preview.result.status === 'ready'
      ? getBreakdownRows(preview.plan.window, preview.result.calculation)
      : null;
  // Retyping a number empties its field. The rows hide rather than unmount, since mounting them would delay the next result.
  const lastRowsRef = useRef<BreakdownRow[]>([]);
  lastRowsRef.current = rows ?? lastRowsRef.current;

  return (
    <View style={rows === null && styles.hidden}>
      <PlanPanel title={text.title}>
        {lastRowsRef.current.map(row => (
          <Row key={row.label} {...row} />
        ))}
        {editor.bed.weightKg === null && <Caption>{text.noWeight}</Caption>}
      </PlanPanel>
    </View>
  );
}

const Row = memo(function RowView({
  label,
  detail,
  value,
  isTotal = false,
}: BreakdownRow) {
  const variant = isTotal ? 'titleMedium' : 'bodyLarge';
  return (
    <View
      accessible
      className={`flex-row gap-3 ${
        isTotal ? 'border-t border-border pt-3' : ''
      }`}>
      <RowLabel label={label} detail={detail} variant={variant} />
      <Typography variant={variant} isTabular style={styles.value}>
        {value}
      </Typography>
    </View>
  );
});

type RowLabelProps = Pick<BreakdownRow, 'label' | 'detail'> & {
  variant: TextVariant;
};

/** Memoized, because a keystroke changes most values and few labels. */
const RowLabel = memo(function RowLabelView({
  label,
  detail,
  variant,
}: RowLabelProps) {
  return (
    <View className="flex-1">
      <Typography variant={variant}>{label}</Typography>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
});

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  value: {maxWidth: '50%', textAlign: 'right'},
});
