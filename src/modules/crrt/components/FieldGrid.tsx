import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** Lays fields out in two columns, or in one at large text sizes. */
export function FieldGrid({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  const widthClassName =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        child =>
          child && <View className={`p-1 ${widthClassName}`}>{child}</View>,
      )}
    </View>
  );
}
