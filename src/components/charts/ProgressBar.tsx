import { Animated, View } from "react-native";
import { MOTION } from "../../theme/tokens";
import { useEased } from "../motion/useEased";

/** Decoration: the figures beside it say the same. */
export function ProgressBar({ share }: { share: number }) {
  const scaleX = useEased(Math.min(1, share), MOTION.sweep);
  return (
    <View className="h-2 overflow-hidden rounded-full bg-tint">
      <Animated.View style={{ transformOrigin: "left", transform: [{ scaleX }] }}>
        <View className="h-2 bg-progress" />
      </Animated.View>
    </View>
  );
}
