import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

/** Above this text scale, a number would be clipped in a field that shares its row. */
const MAX_ROW_FONT_SCALE = 1.15;

type Props = {
  /** The relative width of each field. Equal by default. */
  widthRatios?: readonly number[];
  children: ReactNode;
};

/** Fields side by side, or one above the other at a large text size. */
export function FieldRow({widthRatios = [], children}: Props) {
  if (useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE) {
    return <View className="gap-2">{children}</View>;
  }
  return (
    <View className="flex-row gap-2">
      {Children.map(
        children,
        (field, index) =>
          field && <View style={{flex: widthRatios[index] ?? 1}}>{field}</View>,
      )}
    </View>
  );
}
