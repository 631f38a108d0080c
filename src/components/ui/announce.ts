import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say the text when it appears or changes. Only browsers do so for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  useAnnouncedChange(text, '');
}

/** The same for changes alone. On phones, Text drops `aria-live`. */
export function useAnnouncedChange(text: string | undefined, initial = text): void {
  const said = useRef(initial);
  useEffect(() => {
    // Queued, or VoiceOver cuts it off to repeat the button that was pressed.
    if (text && text !== said.current && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    said.current = text;
  }, [text]);
}
