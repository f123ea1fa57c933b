import {memo, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {ActionButton} from '../ActionButton';
import {Typography} from '../Typography';
import type {SheetController} from './createSheetController';

const {discard, renderError} = messages.common;

type Props = {controller: SheetController};

/** The content of the modal, above the keyboard. */
export const SheetBody = memo(function SheetBodyView({controller}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.keyboardArea}>
      <SheetSurface controller={controller} />
    </KeyboardAvoidingView>
  );
});

function SheetSurface({controller}: Props) {
  const {content, contentKey, phase} = useSubjectValue(controller.state$);
  const {closeSheet, dismissSheet} = controller.controls;
  const insets = useSafeAreaInsets();
  const surfaceStyle = useMemo(
    () => ({paddingBottom: insets.bottom}),
    [insets.bottom],
  );

  const errorFallback = (
    <View className="gap-3 p-4">
      <Typography variant="titleLarge" role="heading">
        {renderError}
      </Typography>
      <ActionButton
        isLarge
        label={messages.common.close}
        onPress={() => closeSheet()}
      />
    </View>
  );

  return (
    <View
      // A closing sheet ignores touches, so a double tap submits once.
      pointerEvents={phase === 'closed' ? 'none' : 'auto'}
      className="shrink rounded-t-sheet bg-sheet pt-4"
      style={surfaceStyle}>
      <View
        style={phase === 'confirmingDiscard' ? styles.hidden : styles.content}>
        <ErrorBoundary key={contentKey} fallback={errorFallback}>
          {content}
        </ErrorBoundary>
      </View>
      {phase === 'confirmingDiscard' && (
        <View className="gap-3 p-4">
          <Typography variant="titleLarge" role="heading">
            {discard.title}
          </Typography>
          <ActionButton
            isLarge
            variant="dangerOutline"
            label={discard.confirm}
            onPress={() => closeSheet()}
          />
          <ActionButton isLarge label={discard.cancel} onPress={dismissSheet} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  content: {flexShrink: 1},
  hidden: {display: 'none'},
});
