import {createContext, useContext, useEffect, type RefObject} from 'react';
import {Platform, type TextInput} from 'react-native';

/** False until a sheet has finished opening. */
export const CanFocusContext = createContext(true);

/**
 * Returns the input's `autoFocus` prop. On Android it focuses the input itself,
 * later: a modal's window shows no keyboard until it has the focus.
 */
export function useAutoFocus(
  inputRef: RefObject<TextInput | null>,
  autoFocus = false,
): boolean {
  const isDeferred = autoFocus && Platform.OS === 'android';
  const canFocus = useContext(CanFocusContext);

  useEffect(() => {
    if (isDeferred && canFocus) {
      inputRef.current?.focus();
    }
  }, [canFocus, inputRef, isDeferred]);

  return autoFocus && !isDeferred;
}
