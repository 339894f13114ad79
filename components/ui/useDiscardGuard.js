import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the screen is removed while `isDirty`. Call `allowRemoval()` before navigating away
 * after a save. `sheetProps` are the props of the ConfirmSheet that asks.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isRemovalAllowedRef = useRef(false);
  const confirmedActionRef = useRef(null);

  // `dispatch` defaults `source` to this route, which a parent navigator would not recognize.
  function resumeAction(action) {
    navigation.dispatch({ source: undefined, ...action });
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowedRef.current) resumeAction(data.action);
    else setBlockedAction(data.action);
  });

  function allowRemoval() {
    isRemovalAllowedRef.current = true;
  }

  function handleConfirm() {
    confirmedActionRef.current = blockedAction;
    setBlockedAction(null);
  }

  function handleClosed() {
    if (confirmedActionRef.current) resumeAction(confirmedActionRef.current);
  }

  return {
    allowRemoval,
    sheetProps: {
      visible: blockedAction !== null,
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
      onConfirm: handleConfirm,
      onClose: () => setBlockedAction(null),
      onClosed: handleClosed,
    },
  };
}
