import { useState, type ReactNode } from "react";
import { View, type PressableProps, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MOTION } from "../../theme/tokens";
import { useEasedValue } from "../motion/useEasedValue";
import { Tappable } from "./Tappable";

interface Props extends Omit<PressableProps, "children" | "style"> {
  "aria-label": string;
  /** Classes for the part that moves. `className` places the control. */
  face: string;
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of every button: it gives under the finger. */
export function ButtonBase({ face, children, ...rest }: Props) {
  const [pressed, setPressed] = useState(false);
  const scale = useEasedValue(pressed ? 0.96 : 1, MOTION.press);
  const shrinking = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Tappable
      role="button"
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...rest}
    >
      <Animated.View style={[{ flexGrow: 1, opacity: pressed ? 0.85 : 1 }, shrinking]}>
        <View className={`grow ${face}`}>{children}</View>
      </Animated.View>
    </Tappable>
  );
}
