import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useColors} from '@hooks/useColors';
import {MOTION_DURATION_MS} from '@styles/tokens';
import {useVoiceSession} from '../hooks/useVoiceSession';

const BAR_HEIGHTS = [12, 20, 28, 16, 22];
const SILENT_SCALE = 0.5;

/** Bars that follow the input level without re-rendering. */
export const Waveform = memo(function WaveformView() {
  const {volumeLevels$} = useVoiceSession();
  const level = useSharedValue(0);

  useEffect(() => {
    const subscription = volumeLevels$.subscribe(value =>
      level.set(withTiming(value, {duration: MOTION_DURATION_MS})),
    );
    return () => subscription.unsubscribe();
  }, [level, volumeLevels$]);

  return (
    <View aria-hidden className="flex-row items-center gap-1">
      {BAR_HEIGHTS.map(height => (
        <Bar key={height} height={height} level={level} />
      ))}
    </View>
  );
});

function Bar({height, level}: {height: number; level: SharedValue<number>}) {
  const backgroundColor = useColors().brand;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: SILENT_SCALE + (1 - SILENT_SCALE) * level.get()}],
  }));
  return (
    <Animated.View
      style={[styles.bar, {height, backgroundColor}, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({bar: {width: 3, borderRadius: 2}});
