import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** Keeps a field's error visible below the caret. */
const KEYBOARD_CLEARANCE = 56;

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export function ScrollContent({children}: {children: ReactNode}) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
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
