import { useState } from 'react';

/**
 * Shows one named sheet at a time. A sheet opened from another waits until that one has closed,
 * because iOS presents one modal at a time. `params` are those of the latest sheet.
 */
export function useSheetSequence() {
  const [{ visibleName, params, nextSheet }, setState] = useState({ params: {} });

  function openSheet(name, sheetParams = {}) {
    const sheet = { visibleName: name, params: sheetParams };
    setState(visibleName ? { params, nextSheet: sheet } : sheet);
  }

  function getSheetProps(name) {
    return {
      visible: visibleName === name,
      onClose: () => setState({ params }),
      onClosed: () => nextSheet && setState(nextSheet),
    };
  }

  return { params, openSheet, getSheetProps };
}
