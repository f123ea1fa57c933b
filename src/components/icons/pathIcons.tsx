import Svg, {Path} from 'react-native-svg';
import type {IconProps} from '../Glyph';

/**
 * An icon in lucide's style, as one path. Each SVG element is costly to mount,
 * and these mount with each row of a list: lucide's own syringe has six.
 */
function createPathIcon(pathData: string) {
  return function PathIcon({size, color, fill}: IconProps) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill={fill}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const Lungs = createPathIcon(
  'M12 3v7M12 10l-3 2.5M12 10l3 2.5' +
    'M9 8c0-2-2-2.2-3.3-.5C3.7 10 2.5 14 2.5 18.5c0 1.7 1.4 2.5 3 2l1.6-.6A2.8 2.8 0 0 0 9 17.2z' +
    'M15 8c0-2 2-2.2 3.3-.5 2 2.5 3.2 6.5 3.2 11 0 1.7-1.4 2.5-3 2l-1.6-.6a2.8 2.8 0 0 1-1.9-2.7z',
);

export const Microphone = createPathIcon(
  'M9 5a3 3 0 0 1 6 0v6a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 18v4',
);

export const NotePage = createPathIcon(
  'M7 3h7l5 5v11a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM14 3v5h5M9 13h6M9 17h4',
);

export const Syringe = createPathIcon(
  'M15 5 5 15v3l1 1h3L19 9M13.5 3.5l7 7M17 7l3-3M18 2l4 4M5.5 18.5 2 22M9 11l2 2M12 8l2 2',
);

export const TrashCan = createPathIcon(
  'M3 6h18M8 6V5a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v1M5 6l1 13a2 2 0 0 0 2 2h8a2 2 0 0 0 2-2l1-13M10 11v5M14 11v5',
);
