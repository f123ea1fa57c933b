import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {
  MaxFontScaleContext,
  Typography,
  type TextVariant,
} from '@components/Typography';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {getPullCardContent} from '../helpers/getPullCardContent';
import type {PlanEditor} from '../hooks/usePlanEditor';
import {usePlanPreview} from '../hooks/usePlanPreview';
import {PullCardActions} from './PullCardActions';
import {PullWarning} from './PullWarning';

/** The card is pinned, so it must leave room for the fields. Its large value does not scale. */
const MAX_FONT_SCALE = 1.3;

const TONE_STYLES = {
  result: {className: 'bg-brandFill', color: 'onFill'},
  incomplete: {className: 'bg-brandTint', color: 'brand'},
  stale: {className: 'bg-warningTint', color: 'warning'},
  impossible: {className: 'bg-dangerTint', color: 'danger'},
} as const;

const {result: text} = messages.crrt;

function getValueVariant(
  hasPull: boolean,
  isCompact: boolean,
  isDirty: boolean,
): TextVariant {
  if (isCompact) {
    return hasPull ? 'headlineLarge' : 'titleMedium';
  }
  // An edited plan leaves room for Discard and Save.
  if (isDirty) {
    return hasPull ? 'displayMedium' : 'titleLarge';
  }
  return hasPull ? 'displayLarge' : 'headlineSmall';
}

/** The pinned result. With the keyboard open it shrinks, and keeps the pull and its warning. */
export function PullCard({editor}: {editor: PlanEditor}) {
  const isCompact = useKeyboardState(state => state.isVisible);
  const isDirty = useSubjectValue(editor.isDirty$);
  const {tone, status, pull, title, detail, warning} = getPullCardContent(
    usePlanPreview(editor),
    {...editor, isDirty, limitMlKgH: useSettings().crrtPullLimitMlKgH},
  );
  const {className, color} = TONE_STYLES[tone];
  const hasPull = pull !== undefined;

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View className={`overflow-hidden rounded-card ${className}`}>
        <View className={`px-4 ${isCompact ? 'py-2' : 'py-3'}`}>
          {!isCompact && (
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Typography role="heading" variant="titleMedium" color={color}>
                {text.title}
              </Typography>
              <Typography variant="bodyMedium" color={color} isTabular>
                {status}
              </Typography>
            </View>
          )}
          <View
            className={`flex-row items-center gap-2 ${
              isCompact ? 'min-h-12' : 'min-h-16'
            }`}>
            <View
              accessible
              aria-live="polite"
              aria-label={title ?? `${text.title}: ${pull} mL/h`}
              className="flex-1">
              <Typography
                variant={getValueVariant(hasPull, isCompact, isDirty)}
                maxFontSizeMultiplier={1}
                color={color}
                isTabular>
                {pull ?? title}
                {hasPull && (
                  <Typography
                    variant="titleLarge"
                    maxFontSizeMultiplier={1}
                    color={color}>
                    {' mL/h'}
                  </Typography>
                )}
              </Typography>
            </View>
            <PullCardActions editor={editor} color={color} />
          </View>
          {!(isCompact && tone === 'result') && (
            <Typography
              variant={isCompact ? 'bodySmall' : 'bodyMedium'}
              color={color}>
              {detail}
            </Typography>
          )}
        </View>
        {warning && <PullWarning {...warning} isCompact={isCompact} />}
      </View>
    </MaxFontScaleContext>
  );
}
