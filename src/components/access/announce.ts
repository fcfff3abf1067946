import { AccessibilityInfo } from "react-native";

/** Speaks on a phone. A browser ignores it, and reads the status and alert roles instead. */
export const announce = (text: string) => AccessibilityInfo.announceForAccessibility(text);
