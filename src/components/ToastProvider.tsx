import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {createRequiredContext} from '@hooks/createRequiredContext';
import {RADII} from '@styles/tokens';

type Toast = {message: string; action?: {label: string; onPress: () => void}};

const [ToastContext, useShowToast] =
  createRequiredContext<(toast: Toast | null) => void>('ToastContext');

/** Returns a function that shows a short message, with an optional action such as Undo. Null hides it. */
export {useShowToast};

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<Toast | null>(null);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.message}
          visible
          action={
            toast.action && {...toast.action, contentStyle: styles.action}
          }
          onDismiss={() => setToast(null)}
          style={styles.snackbar}>
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

// The margin clears the tab bar and the bottom buttons of a screen.
const styles = StyleSheet.create({
  snackbar: {
    marginBottom: 76,
    marginHorizontal: 16,
    borderRadius: RADII.button,
  },
  action: {minHeight: 48},
});
