import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {messages} from '@locales/messages';
import {GlyphButton} from './GlyphButton';
import {Typography} from './Typography';

/** The header does not scroll, so it must leave room for the content. */
const MAX_TITLE_SCALE = 1.3;

type Props = {
  title: string;
  subtitle?: string;
  /** Without it, the header is the large title of a tab. */
  onBack?: () => void;
  /** Trailing controls. */
  children?: ReactNode;
};

export function ScreenHeader({title, subtitle, onBack, children}: Props) {
  return (
    <View
      className={`min-h-16 flex-row items-center gap-1 py-2 pr-4 ${
        onBack ? 'pl-1' : 'pl-4'
      }`}>
      {onBack && (
        <GlyphButton
          icon={ChevronLeft}
          label={messages.common.back}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        <Typography
          role="heading"
          variant={onBack ? 'titleLarge' : 'headlineLarge'}
          // A tab's title is large already, and would wrap beside a control.
          maxFontSizeMultiplier={!onBack && children ? 1 : MAX_TITLE_SCALE}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography
            variant="bodyMedium"
            color="muted"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {subtitle}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
