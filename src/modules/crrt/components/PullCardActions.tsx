import Undo from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {ActionButton} from '@components/ActionButton';
import {GlyphButton} from '@components/GlyphButton';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import type {ColorName} from '@styles/tokens';
import type {PlanEditor} from '../hooks/usePlanEditor';

const {result: text, discardChanges} = messages.crrt;

type Props = {editor: PlanEditor; color: ColorName};

/** Save for an edited plan, or the way to unlock a stale or ended one. */
export const PullCardActions = memo(function PullCardActionsView({
  editor,
  color,
}: Props) {
  const isDirty = useSubjectValue(editor.isDirty$);
  if (isDirty) {
    return (
      <>
        {editor.plan.window && (
          <GlyphButton
            icon={Undo}
            color={color}
            label={discardChanges}
            onPress={editor.confirmDiscard}
          />
        )}
        <ActionButton
          variant="inverse"
          label={messages.common.save}
          aria-label={text.savePlan}
          onPress={editor.saveForm}
          className="min-w-20"
        />
      </>
    );
  }
  if (!editor.isLocked) {
    return null;
  }
  const {label, accessibilityLabel} =
    editor.phase === 'ended' ? text.nextAction : text.updateAction;
  return (
    <ActionButton
      variant="inverse"
      label={label}
      aria-label={accessibilityLabel}
      onPress={editor.refreshPlan}
      className="min-w-20"
    />
  );
});
