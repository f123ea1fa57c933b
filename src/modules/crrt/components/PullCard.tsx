import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {ActionButton} from '@components/ActionButton';
import {MaxFontScaleContext, Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {getPullCardContent} from '../helpers/getPullCardContent';
import type {PlanEditor} from '../hooks/usePlanEditor';
import {usePlanPreview} from '../hooks/usePlanPreview';
import {PullWarning} from './PullWarning';

/** The card is pinned, so it must leave room for the fields. */
const MAX_FONT_SCALE = 1.3;

const TONE_STYLES = {
  result: {className: 'bg-brandFill', color: 'onFill'},
  incomplete: {className: 'bg-brandTint', color: 'brand'},
  stale: {className: 'bg-warningTint', color: 'warning'},
  impossible: {className: 'bg-dangerTint', color: 'danger'},
} as const;

const {result: text} = messages.crrt;

export function PullCard({editor}: {editor: PlanEditor}) {
  const isCompact = useKeyboardState(state => state.isVisible);
  const {tone, status, pull, title, detail, warning} = getPullCardContent(
    usePlanPreview(editor),
    {...editor, limitMlKgH: useSettings().crrtPullLimitMlKgH},
  );
  const {className, color} = TONE_STYLES[tone];

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View className={`overflow-hidden rounded-card ${className}`}>
        <View className={`px-4 ${isCompact ? 'py-2' : 'py-3'}`}>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Typography role="heading" variant="titleMedium" color={color}>
              {text.title}
            </Typography>
            <Typography variant="bodyMedium" color={color} isTabular>
              {status}
            </Typography>
          </View>
          <View
            className={`flex-row items-center gap-2 ${
              isCompact ? 'min-h-12' : 'min-h-16'
            }`}>
            <View accessible aria-live="polite" className="flex-1">
              {pull === undefined ? (
                <Typography variant="headlineSmall" color={color}>
                  {title}
                </Typography>
              ) : (
                <Typography
                  variant={isCompact ? 'displaySmall' : 'displayLarge'}
                  color={color}
                  isTabular>
                  {pull}
                  <Typography variant="titleLarge" color={color}>
                    {' mL/h'}
                  </Typography>
                </Typography>
              )}
            </View>
            <CardAction editor={editor} />
          </View>
          {!(isCompact && pull !== undefined) && (
            <Typography variant="bodyMedium" color={color}>
              {detail}
            </Typography>
          )}
        </View>
        {warning && <PullWarning {...warning} />}
      </View>
    </MaxFontScaleContext>
  );
}

function CardAction({editor}: {editor: PlanEditor}) {
  if (editor.isDirty) {
    return (
      <ActionButton
        variant="inverse"
        label={messages.common.save}
        aria-label={text.savePlan}
        onPress={editor.saveForm}
        className="min-w-20"
      />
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
}
