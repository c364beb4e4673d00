import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message`; TalkBack and VoiceOver do not announce an alert role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
