import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` to a screen reader. `aria-live` would do that only on Android. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
