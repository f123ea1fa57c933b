import {useReducedMotion} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '@styles/tokens';

/** The duration of a transition: 1 ms under reduced motion, since some libraries treat 0 as unset. */
export function useMotionDurationMs(): number {
  return useReducedMotion() ? 1 : MOTION_DURATION_MS;
}
