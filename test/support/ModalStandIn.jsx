import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Replaces React Native's Modal mock, which never calls `onDismiss` as iOS does. */
export default function ModalStandIn({ visible, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(false);

  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  if (!visible) return null;
  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
