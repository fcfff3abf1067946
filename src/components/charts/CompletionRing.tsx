import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { usePalette } from "../../theme/PaletteScope";
import { MOTION } from "../../theme/tokens";
import { useEasedValue } from "../motion/useEasedValue";

// On a canvas of 100 × 100.
const STROKE = 14;
const RADIUS = 50 - STROKE / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 1.5;
const RING = { cx: 50, cy: 50, r: RADIUS, fill: "none", strokeWidth: STROKE };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Sweeps from the top of the ring to `length`. */
function Arc({ length, color }: { length: number; color: string }) {
  const drawn = useEasedValue(length, MOTION.sweep, 0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: AROUND - drawn.get() }));
  return (
    <AnimatedCircle
      {...RING}
      stroke={color}
      strokeDasharray={[AROUND, 2 * AROUND]}
      animatedProps={animatedProps}
    />
  );
}

interface Props {
  size: number;
  /** Shares of the whole, from 0 to 1. */
  earned: number;
  underway: number;
  summary: string;
  /** The figure in the middle. */
  children: ReactNode;
}

export function CompletionRing({ size, earned, underway, summary, children }: Props) {
  const palette = usePalette();
  const [gold, blue] = [earned * AROUND, underway * AROUND];
  const gap = gold > 0 ? Math.min(GAP, blue / 2) : 0;
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        {/* Each arc covers the start of the one before it. */}
        <G transform="rotate(-90 50 50)">
          <Circle {...RING} stroke={palette.shade} />
          <Arc length={gold + blue} color={palette.underway} />
          <Arc length={gold + gap} color={palette.shade} />
          <Arc length={gold} color={palette.gold} />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
