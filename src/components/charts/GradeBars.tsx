import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import type { Grade } from "../../domain/grades";
import { usePalette } from "../../theme/PaletteScope";
import { MOTION, TYPE } from "../../theme/tokens";
import { useTextScale } from "../../theme/useTextScale";
import { useEasedValue } from "../motion/useEasedValue";
import { FittedText } from "../text/FittedText";
import { labelWidth } from "./labelWidth";

const FILLS = { high: "gold", middle: "ink", low: "steel", noCredit: "accent" } as const;
const MOST_TEXT = 1.5;
/** A slot is this much wider than its label, so that neighbours never read as one word. */
const BREATHING = 1.2;
const [EMPTY_HEIGHT, LEAST_HEIGHT, WIDEST_BAR] = [4, 8, 44];

interface GradeCount {
  grade: Grade;
  count: number;
}

interface Tier {
  bars: (GradeCount & { height: number })[];
  slot: number;
  height: number;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface BarProps {
  x: number;
  /** The line that it grows from. */
  floor: number;
  width: number;
  height: number;
  fill: string;
}

function Bar({ floor, height, ...rest }: BarProps) {
  const drawn = useEasedValue(height, MOTION.sweep, EMPTY_HEIGHT);
  const animatedProps = useAnimatedProps(() => {
    const tall = Math.max(drawn.get(), EMPTY_HEIGHT);
    return { y: floor - tall, height: tall, rx: Math.min(6, tall / 2) };
  });
  return <AnimatedRect {...rest} animatedProps={animatedProps} />;
}

function Columns({ bars, slot, height }: Tier) {
  const palette = usePalette();
  const width = Math.min(slot - 4, WIDEST_BAR);
  return (
    <Svg aria-hidden width={slot * bars.length} height={height}>
      {bars.map((bar, at) => (
        <Bar
          key={bar.grade.letter}
          x={at * slot + (slot - width) / 2}
          floor={height}
          width={width}
          height={bar.height}
          fill={palette[bar.count === 0 ? "tint" : FILLS[bar.grade.standing]]}
        />
      ))}
    </Svg>
  );
}

function LabelledTier({ lineHeight, ...tier }: Tier & { lineHeight: number }) {
  return (
    <View className="flex-row items-end">
      <View className="absolute left-0" style={{ bottom: lineHeight + 6 }}>
        <Columns {...tier} />
      </View>
      {tier.bars.map(({ grade, count, height }) => (
        <View
          key={grade.letter}
          testID={`bar-${grade.letter}`}
          className="items-center"
          style={{ width: tier.slot, gap: height + 8 }}
        >
          <FittedText variant="label" most={MOST_TEXT}>
            {count || ""}
          </FittedText>
          <FittedText
            variant={count ? "tag" : "tick"}
            color={count ? "ink" : "muted"}
            most={MOST_TEXT}
          >
            {grade.letter}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

interface Props {
  distribution: GradeCount[];
  width: number;
  summary: string;
}

/** A bar for each grade. Where they don't all fit across, they wrap onto tiers of one scale. */
export function GradeBars({ distribution, width, summary }: Props) {
  const scale = Math.min(useTextScale(), MOST_TEXT);
  const most = Math.max(1, ...distribution.map(({ count }) => count));
  const labels = [String(Math.max(10, most)), ...distribution.map(({ grade }) => grade.letter)];
  const leastSlot = Math.max(...labels.map(labelWidth)) * BREATHING * scale;
  const tiers = Math.ceil(distribution.length / Math.max(1, Math.floor(width / leastSlot)));
  const across = Math.ceil(distribution.length / tiers);
  const tallest = tiers === 1 ? 124 : 84;
  const bars = distribution.map((bar) => ({
    ...bar,
    height: bar.count ? Math.max(LEAST_HEIGHT, (bar.count / most) * tallest) : EMPTY_HEIGHT,
  }));

  return (
    <View accessible role="img" aria-label={summary} className="gap-4">
      {Array.from({ length: tiers }, (_, tier) => {
        const own = bars.slice(tier * across, (tier + 1) * across);
        return (
          <LabelledTier
            key={tier}
            bars={own}
            slot={width / across}
            height={Math.max(...own.map((bar) => bar.height))}
            lineHeight={TYPE.tag.line * scale}
          />
        );
      })}
    </View>
  );
}
