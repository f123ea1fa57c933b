import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '@hooks/useColors';
import {messages} from '@locales/messages';
import {Typography} from './Typography';

/** The path of dev/assets/mark.svg, from which the app icons are rendered. */
const MARK_PATH =
  'M50 20C45 13 38 9.5 30 9.5C15 9.5 4 21 4 36.5C4 58 24 75 46.5 91.3Q50 93.7 53.5 91.3C76 75 96 58 96 36.5C96 21 85 9.5 70 9.5C62 9.5 55 13 50 20Z M21 44.1L31.2 44.1L37.9 30.2A2.9 2.9 0 0 1 43.2 30.6L52.3 56.8L56.8 45.9A2.9 2.9 0 0 1 59.5 44.1L67 44.1A2.9 2.9 0 0 1 67 49.9L61.4 49.9L54.7 66.1A2.9 2.9 0 0 1 49.3 65.9L40 39.1L35.6 48.3A2.9 2.9 0 0 1 33 49.9L21 49.9A2.9 2.9 0 0 1 21 44.1Z M73.4 47A3.6 3.6 0 0 1 80.6 47A3.6 3.6 0 0 1 73.4 47Z';

export function BrandMark() {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-button bg-brandFill">
        <Svg width={30} height={30} viewBox="0 0 100 100">
          <Path d={MARK_PATH} fill={colors.onFill} fillRule="evenodd" />
        </Svg>
      </View>
      <Typography variant="titleLarge" maxFontSizeMultiplier={1.3}>
        {messages.common.appName}
      </Typography>
    </View>
  );
}
