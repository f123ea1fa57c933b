import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {messages} from '@locales/messages';
import type {PlanEditor} from '../hooks/usePlanEditor';

const {crrt: text} = messages;

export function PlanActions({editor}: {editor: PlanEditor}) {
  if (editor.plan.window === null) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        variant="secondary"
        label={text.nextWindow.title}
        onPress={editor.startNextWindow}
        className="grow"
      />
      <ActionButton
        variant="dangerText"
        label={text.endPlan.action}
        onPress={editor.confirmEndPlan}
        className="grow"
      />
    </View>
  );
}
