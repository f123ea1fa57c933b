import type {ReactNode} from 'react';
import {View} from 'react-native';

type Props = {className: string; children: ReactNode};

/** Shows the first full-width child, and the next ones that fit. The others wrap into a clipped second column, so none is cut in half. */
export function ClippedRows({className, children}: Props) {
  return (
    <View
      pointerEvents="box-none"
      className={`flex-wrap overflow-hidden ${className}`}>
      {children}
    </View>
  );
}
