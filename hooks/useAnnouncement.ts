import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks each new `message` in a screen reader. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
