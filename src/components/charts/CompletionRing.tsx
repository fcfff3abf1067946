import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { usePalette } from "../../theme/PaletteScope";
import { useSweep } from "../motion/useSweep";

// On a canvas of 100 × 100.
const STROKE = 14;
const RADIUS = 50 - STROKE / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 1.5;

interface Measures {
  size: number;
  /** Shares of the whole, from 0 to 1. */
  earned: number;
  underway: number;
}

function Arcs({ size, earned, underway }: Measures) {
  const palette = usePalette();
  const [gold = 0, blue = 0] = useSweep([earned * AROUND, underway * AROUND]);
  const gap = gold > 0 ? Math.min(GAP, blue / 2) : 0;
  const ring = { cx: 50, cy: 50, r: RADIUS, fill: "none", strokeWidth: STROKE };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G transform="rotate(-90 50 50)">
        <Circle {...ring} stroke={palette.shade} />
        {blue > 0 && (
          <Circle
            {...ring}
            stroke={palette.underway}
            strokeDasharray={[0, gold + gap, blue - gap, AROUND]}
          />
        )}
        {gold > 0 && <Circle {...ring} stroke={palette.gold} strokeDasharray={[gold, AROUND]} />}
      </G>
    </Svg>
  );
}

interface Props extends Measures {
  summary: string;
  /** The figure in the middle. */
  children: ReactNode;
}

export function CompletionRing({ summary, children, ...arcs }: Props) {
  return (
    <View accessible role="img" aria-label={summary}>
      <Arcs {...arcs} />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
