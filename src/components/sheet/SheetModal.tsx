import {useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useMotionDurationMs} from '@hooks/useMotionDurationMs';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {CanFocusContext} from '../form/useAutoFocus';
import type {SheetController} from './createSheetController';
import {SheetBody} from './SheetBody';

export function SheetModal({controller}: {controller: SheetController}) {
  const isVisible = useSubjectSelector(
    controller.state$,
    state => state.phase !== 'closed',
  );
  const {dismissSheet} = controller.controls;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const durationMs = useMotionDurationMs();
  const [isShown, setIsShown] = useState(false);

  function finishClosing() {
    setIsShown(false);
    controller.finishClosing();
  }

  // On iOS `onModalHide` precedes the native dismissal, which would then
  // dismiss a share sheet instead and leave this modal blocking every touch.
  const closingProps =
    Platform.OS === 'ios'
      ? {onDismiss: finishClosing}
      : {onModalHide: finishClosing};

  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={dismissSheet}
      onBackButtonPress={dismissSheet}
      onAccessibilityEscape={dismissSheet}
      {...closingProps}
      onModalShow={() => setIsShown(true)}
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
      <CanFocusContext value={isShown}>
        <SheetBody controller={controller} />
      </CanFocusContext>
    </Modal>
  );
}

const styles = StyleSheet.create({modal: {margin: 0}});
