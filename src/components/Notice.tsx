import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {TINT_CLASS_NAMES, type Tone} from '@styles/tones';
import {Glyph, type IconComponent} from './Glyph';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

type Props = {
  tone: Tone;
  icon: IconComponent;
  title: string;
  detail?: string;
  /** Truncates the title and the detail to this many lines each. */
  maxLineCount?: number;
  /** Makes the whole notice a button, ending in `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
};

/** A tinted inline message. */
export function Notice({
  tone,
  icon,
  title,
  detail,
  maxLineCount,
  onPress,
  actionLabel,
}: Props) {
  const className = `min-h-12 flex-row items-center gap-3 rounded-card px-4 py-2 ${TINT_CLASS_NAMES[tone]}`;
  const content = (
    <>
      <Glyph icon={icon} color={tone} />
      <View className="flex-1">
        <Typography
          variant="labelLarge"
          color={tone}
          numberOfLines={maxLineCount}>
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography
            variant="bodyMedium"
            color={tone}
            numberOfLines={maxLineCount}>
            {detail}
          </Typography>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-live="polite" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} className={className}>
      {content}
      {actionLabel === undefined ? (
        <Glyph icon={ChevronRight} color={tone} />
      ) : (
        <Typography variant="labelLarge" color={tone}>
          {actionLabel}
        </Typography>
      )}
    </Touchable>
  );
}
