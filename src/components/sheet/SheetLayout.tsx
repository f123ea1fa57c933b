import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {messages} from '@locales/messages';
import {GlyphButton} from '../GlyphButton';
import {Typography} from '../Typography';
import {useFocusedInputScroll} from './useFocusedInputScroll';
import {useSheet} from './useSheet';

type Props = {
  title: string;
  subtitle?: string;
  /** Makes dismissal ask first. Pass the form's `isDirty`. */
  hasUnsavedChanges?: boolean;
  /** A control beside the close button. */
  headerAction?: ReactNode;
  /** Buttons that stay visible above the keyboard while the body scrolls. */
  footer?: ReactNode;
  /** A virtualized list, as the body in place of `children`. */
  list?: ReactNode;
  children?: ReactNode;
};

/** The root of every sheet's content. */
export function SheetLayout({
  title,
  subtitle,
  hasUnsavedChanges = false,
  headerAction,
  footer,
  list,
  children,
}: Props) {
  const {dismissSheet, setHasUnsavedChanges} = useSheet();
  const scrollViewRef = useFocusedInputScroll();

  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [hasUnsavedChanges, setHasUnsavedChanges],
  );

  return (
    <>
      <View className="flex-row items-center pb-2 pl-4 pr-2">
        <View className="flex-1">
          <Typography
            variant="titleLarge"
            role="heading"
            maxFontSizeMultiplier={1.5}>
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography
              variant="bodyMedium"
              color="muted"
              maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Typography>
          )}
        </View>
        {headerAction}
        <GlyphButton
          icon={X}
          color="muted"
          label={messages.common.close}
          onPress={dismissSheet}
        />
      </View>
      {list ?? (
        <ScrollView
          ref={scrollViewRef}
          className="shrink grow-0"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-3">
          {children}
        </ScrollView>
      )}
      {footer !== undefined && (
        <View className="gap-2 px-4 pb-3 pt-1">{footer}</View>
      )}
    </>
  );
}
