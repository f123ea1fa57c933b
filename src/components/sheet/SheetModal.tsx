import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useMotionDurationMs} from '@hooks/useMotionDurationMs';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {ActionButton} from '../ActionButton';
import {CanFocusContext} from '../form/useAutoFocus';
import {Typography} from '../Typography';
import type {SheetController} from './createSheetController';

const {discard, renderError} = messages.common;

export function SheetModal({controller}: {controller: SheetController}) {
  const {content, contentKey, phase} = useSubjectValue(controller.state$);
  const {closeSheet, dismissSheet} = controller.controls;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const durationMs = useMotionDurationMs();
  const [isShown, setIsShown] = useState(false);
  // On iOS `onModalHide` precedes the native dismissal, which would then
  // dismiss a share sheet instead and leave this modal blocking every touch.
  const closingProps =
    Platform.OS === 'ios'
      ? {onDismiss: controller.finishClosing}
      : {onModalHide: controller.finishClosing};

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
    <Modal
      isVisible={phase !== 'closed'}
      onBackdropPress={dismissSheet}
      onBackButtonPress={dismissSheet}
      onAccessibilityEscape={dismissSheet}
      {...closingProps}
      onModalShow={() => setIsShown(true)}
      onModalWillHide={() => setIsShown(false)}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={[styles.modal, {paddingTop: insets.top + 8}]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.keyboardArea}>
        <View
          // A closing sheet ignores touches, so a double tap submits once.
          pointerEvents={phase === 'closed' ? 'none' : 'auto'}
          className="shrink rounded-t-sheet bg-sheet pt-4"
          style={{paddingBottom: insets.bottom}}>
          <View
            style={
              phase === 'confirmingDiscard' ? styles.hidden : styles.content
            }>
            <ErrorBoundary key={contentKey} fallback={errorFallback}>
              <CanFocusContext value={isShown}>{content}</CanFocusContext>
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
              <ActionButton
                isLarge
                label={discard.cancel}
                onPress={dismissSheet}
              />
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  content: {flexShrink: 1},
  hidden: {display: 'none'},
});
