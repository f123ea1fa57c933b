import {useMemo} from 'react';
import type {ColorName} from '@styles/tokens';
import {useColors} from './useColors';

/**
 * Replaces a `bg-` class on an element that renders each second: nativewind adds
 * a subscription on each render of a color class, and keeps it until unmount.
 */
export function useBackgroundStyle(color: ColorName) {
  const backgroundColor = useColors()[color];
  return useMemo(() => ({backgroundColor}), [backgroundColor]);
}
