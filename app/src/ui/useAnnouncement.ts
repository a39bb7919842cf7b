import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks text as it appears. A phone's screen reader does not do so for the alert role alone. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
