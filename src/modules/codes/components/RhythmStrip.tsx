import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '@hooks/useColors';
import type {Rhythm} from '@modules/catalog/types';
import type {ColorName} from '@styles/tokens';
import {
  getRhythmPath,
  GRID_PATH,
  STRIP_HEIGHT,
  STRIP_WIDTH,
} from './RhythmStripPaths';

type Props = {rhythm: Rhythm; color: ColorName};

/** About three seconds of lead II on ECG paper, scaled to fit its parent. Decorative. */
export const RhythmStrip = memo(function RhythmStripView({
  rhythm,
  color,
}: Props) {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${STRIP_WIDTH} ${STRIP_HEIGHT}`}>
      <Path d={GRID_PATH} stroke={colors.border} strokeWidth={0.5} />
      <Path
        d={getRhythmPath(rhythm)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
