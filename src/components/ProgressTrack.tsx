import {memo} from 'react';
import {View} from 'react-native';
import {useBackgroundStyle} from '@hooks/useBackgroundStyle';
import type {ColorName} from '@styles/tokens';

type Props = {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color: ColorName;
};

/** Decorative: the same value always appears as text beside it. */
export const ProgressTrack = memo(function ProgressTrackView({
  fraction,
  color,
}: Props) {
  const trackStyle = useBackgroundStyle('raised');
  const fillStyle = useBackgroundStyle(color);
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View
      aria-hidden
      className="h-1.5 overflow-hidden rounded-full"
      style={trackStyle}>
      <View
        className="h-full rounded-full"
        style={[fillStyle, {width: `${percent}%`}]}
      />
    </View>
  );
});
