import Svg, {Path} from 'react-native-svg';
import type {IconProps} from '../Glyph';

export function Lungs({size, color, fill}: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M12 3v7l-3 2.5M12 10l3 2.5" />
      <Path
        fill={fill}
        d="M9 8c0-2-2-2.2-3.3-.5C3.7 10 2.5 14 2.5 18.5c0 1.7 1.4 2.5 3 2l1.6-.6A2.8 2.8 0 0 0 9 17.2z"
      />
      <Path
        fill={fill}
        d="M15 8c0-2 2-2.2 3.3-.5 2 2.5 3.2 6.5 3.2 11 0 1.7-1.4 2.5-3 2l-1.6-.6a2.8 2.8 0 0 1-1.9-2.7z"
      />
    </Svg>
  );
}
