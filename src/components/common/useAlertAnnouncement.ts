import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` to VoiceOver, since iOS ignores `aria-live`. Null announces nothing. */
export function useAlertAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
