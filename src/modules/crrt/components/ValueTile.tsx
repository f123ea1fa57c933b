import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';

type Props = {
  label: string;
  value: string;
  /** Marks the value as editable, and tells a screen reader what a press does. */
  actionHint?: string;
  onPress: () => void;
};

/** A value in the shape of a field, for one that changes only together with the balance. */
export function ValueTile({label, value, actionHint, onPress}: Props) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      accessibilityHint={actionHint}
      onPress={onPress}
      className="min-h-14 grow gap-0.5 rounded-button bg-raised px-3 py-2">
      <Typography variant="bodySmall" color="muted">
        {label}
      </Typography>
      <View className="flex-row items-center justify-between gap-1">
        <Typography variant="titleMedium" isTabular className="shrink">
          {value}
        </Typography>
        {actionHint !== undefined && (
          <Glyph icon={Pencil} color="brand" size={16} />
        )}
      </View>
    </Touchable>
  );
}
