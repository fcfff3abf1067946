import type { ComponentProps } from "react";
// eslint-disable-next-line no-restricted-imports -- the one use, which all others go through
import { Pressable, type GestureResponderEvent } from "react-native";
import { useKeyboardReach } from "../access/useKeyboardReach";
import { isSecondTap, noteFirstTap } from "./doubleTap";

interface Props extends ComponentProps<typeof Pressable> {
  /** It is meant to be tapped several times running, as a stepper is. */
  repeats?: boolean;
}

/**
 * The Pressable of every control. It ignores the second half of a double tap, whichever control took
 * the first. A guard at the root would have to take the whole touch, and so stop a scroll or a hold.
 */
export function Tappable({ onPress, repeats, ...rest }: Props) {
  function press(event: GestureResponderEvent) {
    // A press by keyboard or screen reader has no place. A browser's Enter has no native event either.
    if (!event.nativeEvent?.pageX) return onPress?.(event);
    const { pageX, pageY } = event.nativeEvent;
    const tap = { pageX, pageY, timeStamp: event.timeStamp };
    if (isSecondTap(tap)) return;
    if (!repeats) noteFirstTap(tap);
    onPress?.(event);
  }

  return <Pressable {...rest} {...useKeyboardReach()} onPress={press} />;
}
