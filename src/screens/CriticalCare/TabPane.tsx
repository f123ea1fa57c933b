import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = {isSelected: boolean; children: ReactNode};

/** Mounts when first selected and then stays mounted, so that typed text is kept. */
export function TabPane({isSelected, children}: Props) {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) {
    setWasSelected(true);
  }
  return (
    <View style={isSelected ? styles.visible : styles.hidden}>
      {wasSelected && children}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
