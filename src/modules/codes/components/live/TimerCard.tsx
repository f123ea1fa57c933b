import {StyleSheet, View} from 'react-native';
import {Glyph, type IconComponent} from '@components/Glyph';
import {ProgressTrack} from '@components/ProgressTrack';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useBackgroundStyle} from '@hooks/useBackgroundStyle';
import {useColors} from '@hooks/useColors';
import {messages} from '@locales/messages';
import {getTintColor, type Tone} from '@styles/tones';
import {useIsCompact} from './screenSizes';

type TimerAction = {
  icon?: IconComponent;
  /** The accessibility label of the card. */
  label: string;
  /** Shown as a pill. */
  caption?: string;
  onPress: () => void;
};

type Props = {
  title: string;
  /** Null for a timer that has not started. */
  time: string | null;
  detail: string;
  /** Tints the card, for a state that needs attention. */
  tone?: Tone;
  progress?: {fraction: number; tone: Tone};
  /** Makes the whole card a button. */
  action?: TimerAction;
};

/** Every state has the same lines, so the card's height never changes. */
export function TimerCard({
  title,
  time,
  detail,
  tone,
  progress,
  action,
}: Props) {
  const isCompact = useIsCompact();
  const colors = useColors();
  const hasHours = (time?.length ?? 0) > '+00:00'.length;
  const className = `flex-1 rounded-card px-3 ${isCompact ? 'py-1.5' : 'py-3'}`;
  const style = useBackgroundStyle(tone ? getTintColor(tone) : 'surface');
  const color = tone ?? 'muted';

  const content = (
    <>
      <View className="flex-row items-center gap-1">
        <Typography
          aria-live="polite"
          variant={isCompact ? 'labelMedium' : 'labelLarge'}
          color={color}
          numberOfLines={1}
          className="flex-1">
          {title}
        </Typography>
        {action?.icon && <Glyph icon={action.icon} color={color} size={16} />}
        {action?.caption !== undefined && (
          <View
            className="-my-0.5 -mr-1 rounded-sheet px-2 py-0.5"
            style={{backgroundColor: colors[color]}}>
            <Typography variant="labelMedium" color="inverse">
              {action.caption}
            </Typography>
          </View>
        )}
      </View>
      <Typography
        variant="headlineLarge"
        color={time === null ? 'outline' : tone ?? 'foreground'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[
          isCompact ? styles.compactTime : styles.regularTime,
          hasHours && styles.longTime,
        ]}>
        {time ?? messages.liveCode.noTime}
      </Typography>
      <View className={`h-1.5 ${isCompact ? 'mb-1' : 'mb-2'}`}>
        {progress && (
          <ProgressTrack fraction={progress.fraction} color={progress.tone} />
        )}
      </View>
      <Typography
        variant={isCompact ? 'bodySmall' : 'bodyMedium'}
        color={color}
        numberOfLines={1}>
        {detail}
      </Typography>
    </>
  );

  return action ? (
    <Touchable
      aria-label={action.label}
      aria-valuetext={[title, time, detail].join(', ')}
      className={className}
      style={style}
      onPress={action.onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="timer" className={className} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  compactTime: {lineHeight: 38},
  regularTime: {fontSize: 40, lineHeight: 52},
  longTime: {fontSize: 23},
});
