import {useMemo} from 'react';
import {View, type ViewStyle} from 'react-native';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

export type Choice<Value> = {value: Value; label: string};

export type ChoiceGroupProps<Value> = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Rows of this many chips, with less padding. Large text can still wrap them sooner. */
  columnCount?: number;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A wrapping row of chips, of which one is selected. */
export function ChoiceGroup<Value>({
  label,
  isLabelHidden = false,
  columnCount,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  // With the gaps, one more chip of this width does not fit in a row.
  const chipStyle = useMemo<ViewStyle | undefined>(
    () =>
      columnCount === undefined
        ? undefined
        : {minWidth: `${100 / (columnCount + 1)}%`, paddingHorizontal: 4},
    [columnCount],
  );

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Typography variant="labelLarge" color="muted">
          {label}
        </Typography>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2">
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={isSelected}
              style={chipStyle}
              onPress={() => onChange(choice.value)}
              className={`min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-button px-3 py-1 ${
                isSelected ? 'bg-foreground' : 'bg-raised'
              }`}>
              <Typography
                variant="titleMedium"
                color={isSelected ? 'inverse' : 'foreground'}>
                {choice.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
