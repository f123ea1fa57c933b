import {createContext, useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_EDGE_PADDING = 8;

/** False while a banner above the screen already clears the status bar. */
export const HasTopInsetContext = createContext(true);

type Props = {
  /** The tab bar already clears the home indicator. */
  isInTabs?: boolean;
  children: ReactNode;
};

/** The root of every screen: the background and the safe-area padding. */
export function ScreenFrame({isInTabs = false, children}: Props) {
  const insets = useSafeAreaInsets();
  const hasTopInset = useContext(HasTopInsetContext);
  const padding = {
    paddingTop: hasTopInset ? Math.max(insets.top, MIN_EDGE_PADDING) : 0,
    paddingBottom: isInTabs ? 0 : Math.max(insets.bottom, MIN_EDGE_PADDING),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View className="flex-1 bg-background" style={padding}>
      {children}
    </View>
  );
}
