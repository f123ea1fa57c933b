import {useEffect, useRef} from 'react';
import {Keyboard, Platform, TextInput, type ScrollView} from 'react-native';

/** Keeps a field's frame and error visible below its input. */
const INPUT_CLEARANCE = 32;

function scrollToFocusedInput(scrollView: ScrollView) {
  const viewport = scrollView.getNativeScrollRef();
  viewport?.measure((_x, _y, _width, viewportHeight) =>
    // Relative to a scroll view, `top` excludes the scroll offset.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      viewport,
      (_left, top, _inputWidth, height) => {
        const overflow = top + height + INPUT_CLEARANCE - viewportHeight;
        if (overflow > 0) {
          scrollView.scrollTo({y: Math.min(overflow, top)});
        }
      },
    ),
  );
}

/**
 * Returns the ref for a scroll view that the keyboard shrinks. Android then
 * scrolls to the focused input; iOS leaves it out of view.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) {
        scrollToFocusedInput(scrollViewRef.current);
      }
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
