import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {SheetProvider} from '@components/sheet/SheetProvider';
import {ToastProvider} from '@components/ToastProvider';
import {ErrorScreen} from '@navigation/ErrorScreen';
import type {Stores} from '../createStores';
import {AppNavigation} from './AppNavigation';

/** A remounted shell opens on the active code, so both actions remount it. */
function ShellErrorFallback({resetErrorBoundary}: FallbackProps) {
  return (
    <ErrorScreen
      onReturnToCode={resetErrorBoundary}
      onRetry={resetErrorBoundary}
    />
  );
}

/** Everything visible. An uncaught rendering error would unmount App, and disconnect the stores. */
export function AppShell({stores}: {stores: Stores}) {
  return (
    <ErrorBoundary FallbackComponent={ShellErrorFallback}>
      <ToastProvider>
        <SheetProvider>
          <AppNavigation stores={stores} />
        </SheetProvider>
      </ToastProvider>
    </ErrorBoundary>
  );
}
