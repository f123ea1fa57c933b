import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** Keeps a field's error visible below the caret. */
const DEFAULT_KEYBOARD_CLEARANCE = 56;

type Props = {
  /** The height kept visible between the caret and the keyboard. */
  keyboardClearance?: number;
  children: ReactNode;
};

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export function ScrollContent({
  keyboardClearance = DEFAULT_KEYBOARD_CLEARANCE,
  children,
}: Props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 16},
});
