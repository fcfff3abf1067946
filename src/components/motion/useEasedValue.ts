import { useEffect, useRef } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useReducedMotion } from "./reducedMotion";

/** A shared value that starts at `from`, and eases to `target` whenever that changes. */
export function useEasedValue(target: number, duration: number, from = target) {
  const reduced = useReducedMotion();
  const value = useSharedValue(reduced ? target : from);
  const heading = useRef(from);

  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    // Reanimated reads the phone's setting only at launch.
    const reduceMotion = reduced ? ReduceMotion.Always : ReduceMotion.Never;
    value.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic), reduceMotion }));
  }, [value, target, duration, reduced]);

  return value;
}
