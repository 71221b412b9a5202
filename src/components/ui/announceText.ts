import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text`. Without the queue, VoiceOver would cut off the previous text. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
