import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Lets the screen reader finish echoing the key or button that caused the change.
const ANNOUNCEMENT_DELAY_MS = 500;

/**
 * Has the screen reader speak `message`, if there is one, after `changeKey` changes. It replaces
 * `accessibilityLiveRegion`, which iOS ignores.
 */
export function useChangeAnnouncement(changeKey, message) {
  const announcedKeyRef = useRef(changeKey);

  useEffect(() => {
    if (changeKey === announcedKeyRef.current) return undefined;
    const timer = setTimeout(() => {
      announcedKeyRef.current = changeKey;
      if (message) AccessibilityInfo.announceForAccessibility(message);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [changeKey, message]);
}
