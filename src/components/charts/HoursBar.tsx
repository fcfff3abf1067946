import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { Progress } from "../../domain/statistics/statistics";
import { MOTION } from "../../theme/tokens";
import { useEasedValue } from "../motion/useEasedValue";

export const HOURS_MARKS = ["completed", "inProgress", "planned", "toRetake", "toChoose"] as const;
export type HoursMark = (typeof HOURS_MARKS)[number];

const ON_DEEP = {
  completed: "bg-gold",
  inProgress: "bg-underway",
  planned: "bg-steel opacity-60",
  toRetake: "bg-brand",
  toChoose: "border border-dashed border-steel",
};

/** The classes that draw each kind of hours. On either ground, the further along, the stronger. */
export const HOURS_FACES = {
  deep: ON_DEEP,
  canvas: { ...ON_DEEP, completed: "bg-progress", inProgress: "bg-steel" },
};

type Ground = keyof typeof HOURS_FACES;

const SHAPES = { deep: "h-5 rounded-[6px]", canvas: "h-2.5 rounded-full" };

const STRETCH = { flexBasis: 0, minWidth: 8 };

function Stretch({ halfHours, face }: { halfHours: number; face: string }) {
  const eased = useEasedValue(halfHours, MOTION.sweep);
  const growing = useAnimatedStyle(() => ({ flexGrow: eased.get() }));
  return (
    <Animated.View style={[STRETCH, growing]}>
      <View className={face} />
    </Animated.View>
  );
}

interface Props {
  progress: Progress;
  toChooseHalfHours: number;
  /** What it is drawn on. */
  on?: Ground;
}

/** Hours by how far along they are. Decoration: the words beside it say the same. */
export function HoursBar({ progress, toChooseHalfHours, on = "canvas" }: Props) {
  const halfHours = { ...progress, toChoose: toChooseHalfHours };
  const marks = HOURS_MARKS.filter((mark) => halfHours[mark] > 0);
  if (marks.length === 0) return <View className={`${SHAPES[on]} ${HOURS_FACES[on].toChoose}`} />;
  return (
    <View className="flex-row gap-0.5">
      {marks.map((mark) => (
        <Stretch
          key={mark}
          halfHours={halfHours[mark]}
          face={`${SHAPES[on]} ${HOURS_FACES[on][mark]}`}
        />
      ))}
    </View>
  );
}

/** One of the bar's marks, for a legend. */
export function HoursSwatch({ mark, on = "canvas" }: { mark: HoursMark; on?: Ground }) {
  return <View className={`h-3.5 w-3.5 rounded-[4px] ${HOURS_FACES[on][mark]}`} />;
}
