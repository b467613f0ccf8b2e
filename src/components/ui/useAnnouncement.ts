import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks words as they appear. Only a browser does that for the alert and status roles. */
export function useAnnouncement(words: string | null | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
