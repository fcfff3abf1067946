import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { Grade } from "../../domain/grades";
import { usePalette } from "../../theme/PaletteScope";
import { TYPE } from "../../theme/tokens";
import { useTextScale } from "../../theme/useTextScale";
import { useSweep } from "../motion/useSweep";
import { FittedText } from "../text/FittedText";

const FILLS = { high: "gold", middle: "ink", low: "steel", noCredit: "accent" } as const;
const MOST_TEXT = 1.5;
const CHARACTER_WIDTH = 9;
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

function Columns({ bars, slot, height }: Tier) {
  const palette = usePalette();
  const drawn = useSweep(bars.map((bar) => bar.height));
  const width = Math.min(slot - 4, WIDEST_BAR);
  return (
    <Svg aria-hidden width={slot * bars.length} height={height}>
      {bars.map(({ grade, count }, at) => {
        const tall = Math.max(drawn[at] ?? 0, EMPTY_HEIGHT);
        return (
          <Rect
            key={grade.letter}
            x={at * slot + (slot - width) / 2}
            y={height - tall}
            width={width}
            height={tall}
            rx={Math.min(6, tall / 2)}
            fill={palette[count === 0 ? "tint" : FILLS[grade.standing]]}
          />
        );
      })}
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
  const characters = Math.max(
    2,
    String(most).length,
    ...distribution.map(({ grade }) => grade.letter.length),
  );
  const leastSlot = (characters === 2 ? 2 : characters + 0.5) * CHARACTER_WIDTH * scale;
  const tiers = Math.ceil(distribution.length / Math.max(1, Math.floor(width / leastSlot)));
  const across = Math.ceil(distribution.length / tiers);
  const tallest = tiers === 1 ? 146 : 84;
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
