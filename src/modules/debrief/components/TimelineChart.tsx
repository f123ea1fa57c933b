import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import {useColors} from '@hooks/useColors';
import {FONTS} from '@styles/tokens';
import {describeTimeline} from '../helpers/describeTimeline';
import {layOutTimeline, TIMELINE_FONT_SIZE} from '../helpers/layOutTimeline';
import type {Timeline} from '../types';

/** Used until the first layout. */
const INITIAL_WIDTH = 296;
/** SVG text ignores the system text size, so the whole drawing grows, as far as the plot allows. */
const MAX_SCALE = 1.4;

export function TimelineChart({timeline}: {timeline: Timeline}) {
  const colors = useColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const {height, shapes, labels} = layOutTimeline(timeline, width / scale);

  return (
    <View
      accessible
      role="img"
      aria-label={describeTimeline(timeline)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg
        width={width}
        height={height * scale}
        viewBox={`0 0 ${width / scale} ${height}`}>
        {shapes.map(({path, color, isOutlined}, index) => (
          <Path
            key={index}
            d={path}
            fill={colors[isOutlined ? 'surface' : color]}
            stroke={isOutlined ? colors[color] : 'none'}
            strokeWidth={1.5}
          />
        ))}
        {labels.map(({text, x, y, anchor, color}, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={colors[color]}
            fontFamily={color === 'muted' ? FONTS.regular : FONTS.semibold}
            fontSize={TIMELINE_FONT_SIZE}>
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
