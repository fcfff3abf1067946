import { useEffect, useRef, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useReducedMotion } from "./reducedMotion";

/** An animated value, for transforms and opacity, that eases to `target` when that changes. */
export function useEased(target: number, duration: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(useReducedMotion.getState() ? target : from));
  const heading = useRef(from);

  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: useReducedMotion.getState() ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
      isInteraction: false,
    }).start();
  }, [value, target, duration]);

  return value;
}
