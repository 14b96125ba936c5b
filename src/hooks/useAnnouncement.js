import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a running screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
