import {StyleSheet, View} from 'react-native';
import {BUTTON_VARIANTS, type ButtonVariant} from '@components/ActionButton';
import {Glyph, type IconComponent} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import type {Tone} from '@styles/tones';
import {useIsCompact} from './screenSizes';

const LONG_PRESS_ACTIONS = [
  {name: 'longpress', label: messages.liveCode.buttons.logDefaultDose},
];

type ButtonProps = {
  label: string;
  icon: IconComponent;
  isFilled?: boolean;
  onPress: () => void;
  /** Logs a drug's default dose. Screen readers get it as an action. */
  onLongPress?: () => void;
};

function getPressProps({label, onPress, onLongPress}: ButtonProps) {
  return {
    'aria-label': label,
    onPress,
    onLongPress,
    accessibilityActions: onLongPress && LONG_PRESS_ACTIONS,
    onAccessibilityAction: onLongPress,
  };
}

/** One of the four small buttons of a row. */
export function QuickButton({tone, ...props}: ButtonProps & {tone: Tone}) {
  const isCompact = useIsCompact();
  return (
    <Touchable
      className={`shrink grow items-center justify-center rounded-button bg-raised ${
        isCompact ? 'h-12' : 'h-14 gap-0.5'
      }`}
      {...getPressProps(props)}>
      <Glyph icon={props.icon} isFilled={props.isFilled} color={tone} />
      {/* The minimum keeps the buttons equal, until large text makes one label wider. */}
      <Typography
        variant="labelMedium"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="min-w-[70px] text-center">
        {props.label}
      </Typography>
    </Touchable>
  );
}

/** One of the two large buttons of a row. */
export function MainButton({
  variant,
  ...props
}: ButtonProps & {variant: ButtonVariant}) {
  const isCompact = useIsCompact();
  const {className, color} = BUTTON_VARIANTS[variant];
  return (
    // The wrapper gives a bordered button the same width as its neighbor.
    <View className="flex-1">
      <Touchable
        className={`flex-row items-center justify-center rounded-card ${
          isCompact ? 'h-[52px] gap-1' : 'h-16 gap-1.5'
        } ${className}`}
        {...getPressProps(props)}>
        <Glyph
          icon={props.icon}
          isFilled={props.isFilled}
          color={color}
          size={isCompact ? 20 : 22}
        />
        <Typography
          variant="titleLarge"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
          style={isCompact ? styles.compactLabel : styles.regularLabel}>
          {props.label}
        </Typography>
      </Touchable>
    </View>
  );
}

// The largest sizes at which "Pulse Check" fits with 130% text.
const styles = StyleSheet.create({
  compactLabel: {fontSize: 16},
  regularLabel: {fontSize: 17},
});
