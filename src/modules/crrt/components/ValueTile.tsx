import {View} from 'react-native';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';

type Props = {
  label: string;
  value: string;
  actionLabel?: string;
  onPress: () => void;
};

/** A value in the shape of a field, for one that changes only together with the balance. */
export function ValueTile({label, value, actionLabel, onPress}: Props) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      accessibilityHint={actionLabel}
      onPress={onPress}
      className="min-h-14 grow flex-row flex-wrap items-center justify-between gap-x-2 rounded-button bg-raised px-3 py-2">
      <View className="shrink gap-0.5">
        <Typography variant="bodySmall" color="muted">
          {label}
        </Typography>
        <Typography variant="titleMedium" isTabular>
          {value}
        </Typography>
      </View>
      {actionLabel !== undefined && (
        <Typography variant="labelLarge" color="brand">
          {actionLabel}
        </Typography>
      )}
    </Touchable>
  );
}
