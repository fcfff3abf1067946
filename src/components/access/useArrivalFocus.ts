import { useEffect, useRef } from "react";
import { AccessibilityInfo, type Text } from "react-native";
import { MOTION } from "../../theme/tokens";

/** A ref for the heading of a sheet or screen, which takes the focus while it is `present`. */
export function useArrivalFocus(present = true) {
  const heading = useRef<Text>(null);
  useEffect(() => {
    if (!present) return;
    // A screen reader won't focus what is still off the screen.
    const arrived = setTimeout(() => {
      if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, "focus");
    }, MOTION.slide);
    return () => clearTimeout(arrived);
  }, [present]);
  return heading;
}
