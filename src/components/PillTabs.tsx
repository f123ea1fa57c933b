import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useColors} from '@hooks/useColors';
import {MOTION_DURATION_MS, RADII} from '@styles/tokens';
import type {Choice} from './ChoiceGroup';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const INDICATOR_INSET = 4;
/** The tabs share one row, so their labels cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.1;

type Props<Value> = {
  tabs: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PillTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>) {
  const backgroundColor = useColors().brandFill;
  const [trackWidth, setTrackWidth] = useState(0);

  return (
    <View
      role="tablist"
      className="flex-row rounded-sheet bg-raised"
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
      {trackWidth > 0 && (
        <Indicator
          index={tabs.findIndex(tab => tab.value === value)}
          tabWidth={trackWidth / tabs.length}
          backgroundColor={backgroundColor}
        />
      )}
      {tabs.map(tab => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          className="min-h-12 flex-1 items-center justify-center">
          <Typography
            variant="titleMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            color={tab.value === value ? 'onFill' : 'muted'}>
            {tab.label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

type IndicatorProps = {
  index: number;
  tabWidth: number;
  backgroundColor: string;
};

function Indicator({index, tabWidth, backgroundColor}: IndicatorProps) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(index * tabWidth, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  const width = tabWidth - 2 * INDICATOR_INSET;
  return (
    <Animated.View
      style={[styles.indicator, {width, backgroundColor}, slideStyle]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    left: INDICATOR_INSET,
    borderRadius: RADII.sheet,
  },
});
