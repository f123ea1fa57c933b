import type {ReactNode} from 'react';
import {View} from 'react-native';

type Props = {className: string; children: ReactNode};

/** Shows the full-width children that fit. The others wrap into a clipped second column, so none is cut in half. */
export function ClippedRows({className, children}: Props) {
  return (
    <View
      pointerEvents="none"
      className={`flex-wrap overflow-hidden ${className}`}>
      {/* The first item of a column never wraps. */}
      <View className="w-full" />
      {children}
    </View>
  );
}
