import { useEffect, useRef } from "react";
import { ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useReducedMotion } from "./reducedMotion";

/** A browser's first frame can be stamped before the start, where the curve would run far backward. */
function easing(elapsed: number) {
  "worklet";
  return 1 - (1 - Math.max(0, elapsed)) ** 3;
}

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
    value.set(withTiming(target, { duration, easing, reduceMotion }));
  }, [value, target, duration, reduced]);

  return value;
}
