import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through the screen reader when it changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
