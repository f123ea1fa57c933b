import X from 'lucide-react-native/icons/x';
import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {GlyphButton} from '@components/GlyphButton';
import {Notice} from '@components/Notice';
import {messages} from '@locales/messages';
import {TINT_CLASS_NAMES} from '@styles/tones';

type Props = ComponentProps<typeof Notice> & {onDismiss?: () => void};

/** A notice above whichever screen is shown. */
export function Banner({onDismiss, ...noticeProps}: Props) {
  return (
    <View
      className={`flex-row items-center rounded-card ${
        TINT_CLASS_NAMES[noticeProps.tone]
      }`}>
      <View className="flex-1">
        <Notice {...noticeProps} />
      </View>
      {onDismiss && (
        <GlyphButton
          icon={X}
          color={noticeProps.tone}
          label={messages.common.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
