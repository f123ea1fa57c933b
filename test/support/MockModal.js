import {createElement, useEffect, useRef} from 'react';

/** Like the iOS Modal, and unlike the preset's mock, calls `onDismiss` after it is hidden. */
export default function MockModal(props) {
  const {visible = true, onDismiss} = props;
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible) {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  }, [onDismiss, visible]);

  return visible ? createElement('Modal', props) : null;
}
