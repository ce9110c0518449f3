import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader speak `text` when it changes. Browsers use live regions instead. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text || Platform.OS === 'web') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
