import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {EmptyState} from '@components/EmptyState';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScrollContent} from '@components/ScrollContent';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';

const {screenError} = messages.app;

type Props = {
  onReturnToCode: (codeId: string) => void;
  onRetry: () => void;
  onBack?: () => void;
};

/** Replaces whatever failed to render. */
export function ErrorScreen({onReturnToCode, onRetry, onBack}: Props) {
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
              onPress={() => onReturnToCode(activeCode.id)}
            />
          )}
          <ActionButton
            isLarge
            variant="secondary"
            label={screenError.retry}
            onPress={() => onRetry()}
          />
          {onBack && (
            <ActionButton
              isLarge
              variant="text"
              label={messages.common.back}
              onPress={onBack}
            />
          )}
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}
