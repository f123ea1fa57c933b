import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import type {StackParamList} from '@screens/routes';
import {createLiveCodeState} from './createLiveCodeState';
import {ErrorScreen} from './ErrorScreen';

function ScreenErrorFallback({resetErrorBoundary}: FallbackProps) {
  const navigation = useNavigation<NavigationProp<StackParamList>>();
  return (
    <ErrorScreen
      onReturnToCode={codeId => navigation.reset(createLiveCodeState(codeId))}
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    />
  );
}

/** Confines a rendering error to its screen. The stores live outside React and keep recording. */
export function renderScreenBoundary({children}: {children: ReactElement}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
      {children}
    </ErrorBoundary>
  );
}
