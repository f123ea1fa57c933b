import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MaxFontScaleContext} from '@components/Typography';

/** The buttons share one row that does not scroll, so their labels cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.3;

/** A 56 pt row of `flex-1` buttons. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <MaxFontScaleContext value={MAX_LABEL_SCALE}>
      <View className="min-h-14 flex-row gap-2">{children}</View>
    </MaxFontScaleContext>
  );
}
