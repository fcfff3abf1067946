import { AccessibilityInfo } from "react-native";

/** Speaks through the screen reader. Unqueued, VoiceOver would cut it off as its focus moves. */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
