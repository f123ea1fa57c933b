import {useNavigation, type NavigationProp} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {EmptyState} from '@components/EmptyState';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScrollContent} from '@components/ScrollContent';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';
import type {StackParamList} from '@screens/routes';
import {createLiveCodeState} from './createLiveCodeState';

const {screenError} = messages.app;

function ScreenErrorFallback({resetErrorBoundary}: FallbackProps) {
  const navigation = useNavigation<NavigationProp<StackParamList>>();
  const activeCode = useSubjectValue(useCodeStore().activeCode$);

  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={messages.common.renderError}
          detail={
            activeCode ? screenError.stillRecording : screenError.dataIsSafe
          }
        />
        <View className="gap-2">
          {activeCode && (
            <ActionButton
              isLarge
              label={screenError.returnToCode}
              onPress={() =>
                navigation.reset(createLiveCodeState(activeCode.id))
              }
            />
          )}
          <ActionButton
            isLarge
            variant="secondary"
            label={screenError.retry}
            onPress={resetErrorBoundary}
          />
          {navigation.canGoBack() && (
            <ActionButton
              isLarge
              variant="text"
              label={messages.common.back}
              onPress={navigation.goBack}
            />
          )}
        </View>
      </ScrollContent>
    </ScreenFrame>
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
