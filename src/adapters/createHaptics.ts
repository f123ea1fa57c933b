import type HapticFeedback from 'react-native-haptic-feedback';
import type {HapticEvent} from 'react-native-haptic-feedback';
import type {Haptics} from '@services/Haptics';

/** Three long pulses, which cannot be mistaken for a confirmation. */
const ALERT_EVENTS = [0, 400, 800].map(
  (time): HapticEvent => ({
    time,
    type: 'continuous',
    duration: 250,
    intensity: 1,
    sharpness: 0.6,
  }),
);

/** Without this option Android suppresses haptics while the ringer is silent. */
const OPTIONS = {ignoreAndroidSystemSettings: true};

export function createHaptics(library: typeof HapticFeedback): Haptics {
  return {
    play(pattern) {
      switch (pattern) {
        case 'confirmation':
          return library.trigger('impactMedium', OPTIONS);
        case 'shock':
          return library.trigger('notificationWarning', OPTIONS);
        case 'alert':
          return library.triggerPattern(ALERT_EVENTS, OPTIONS);
      }
    },
  };
}
