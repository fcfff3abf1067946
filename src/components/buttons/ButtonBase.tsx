import { useState, type ReactNode } from "react";
import { Animated, Pressable, View, type PressableProps, type ViewStyle } from "react-native";
import { MOTION } from "../../theme/tokens";
import { useEased } from "../motion/useEased";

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
  const scale = useEased(pressed ? 0.96 : 1, MOTION.press);
  return (
    <Pressable
      role="button"
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...rest}
    >
      <Animated.View style={{ flexGrow: 1, opacity: pressed ? 0.85 : 1, transform: [{ scale }] }}>
        <View className={`grow ${face}`}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
