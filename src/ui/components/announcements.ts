import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, so that it does not interrupt VoiceOver's description of the focused control. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces a non-empty `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
