import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '@hooks/useIsLargeText';

/** Above this text scale, a number would be clipped in a field that shares its row. */
const MAX_ROW_FONT_SCALE = 1.15;

type Props = {
  /** For a pair of fields, the first of which holds a unit picker. */
  isFirstWide?: boolean;
  children: ReactNode;
};

/** Fields two to a row, or one to a row at a large text size. */
export function FieldGrid({isFirstWide = false, children}: Props) {
  if (useIsLargeText(MAX_ROW_FONT_SCALE)) {
    return <View className="gap-2">{children}</View>;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (field, index) =>
          field && (
            <View
              className={`grow ${
                isFirstWide && index === 0 ? 'basis-[55%]' : 'basis-[35%]'
              }`}>
              {field}
            </View>
          ),
      )}
    </View>
  );
}
