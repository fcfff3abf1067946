import { memo, useEffect, useRef } from "react";
import { FlatList, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { STATUSES, type Status } from "../../domain/records";
import { toHours } from "../../domain/statistics/figures";
import { MOTION, SIZES } from "../../theme/tokens";
import { useColumnWidth } from "../../theme/useColumn";
import { useTextScale } from "../../theme/useTextScale";
import { Tappable } from "../buttons/Tappable";
import { useEasedValue } from "../motion/useEasedValue";
import { FittedText } from "../text/FittedText";
import { HOURS_FACES } from "./HoursBar";

const [TALLEST, LOWEST, EDGE, MOST_TEXT] = [48, 8, 8, 1.5];

const { completed, inProgress, planned, toChoose } = HOURS_FACES.deep;
const FACES = { completed, in_progress: inProgress, planned };

export interface LoadBar {
  /** Null for Unassigned. */
  id: string | null;
  halfHours: number;
  byStatus: Record<Status, number>;
  isNow: boolean;
}

interface Words {
  tick: string;
  spoken: string;
}

interface BarProps extends Omit<LoadBar, "byStatus">, Record<Status, number>, Words {
  width: number;
  height: number;
  onPress: (id: string | null) => void;
}

const Bar = memo(function Bar(props: BarProps) {
  const { id, halfHours, isNow, tick, spoken, width, height, onPress, ...byStatus } = props;
  const eased = useEasedValue(height, MOTION.sweep);
  const growing = useAnimatedStyle(() => ({ height: eased.get() }));
  return (
    <Tappable
      role="button"
      aria-label={spoken}
      onPress={() => onPress(id)}
      style={{ width }}
      className="justify-end gap-0.5 rounded-chip px-[3px] py-2.5 active:opacity-60"
    >
      <FittedText variant="label" color="white" most={MOST_TEXT} className="text-center">
        {toHours(halfHours)}
      </FittedText>
      <Animated.View style={growing}>
        <View
          className={`w-full max-w-14 flex-1 self-center overflow-hidden rounded-[7px] ${halfHours ? "" : toChoose}`}
        >
          {STATUSES.filter((status) => byStatus[status] > 0).map((status) => (
            <View key={status} style={{ flexGrow: byStatus[status] }} className={FACES[status]} />
          ))}
        </View>
      </Animated.View>
      <FittedText
        variant={isNow ? "tag" : "tick"}
        color={isNow ? "white" : "mist"}
        most={MOST_TEXT}
        className="text-center"
      >
        {tick}
      </FittedText>
    </Tappable>
  );
});

/** Where they don't all fit, half a bar at the edge shows that there are more. */
function barWidth(room: number, count: number, least: number): number {
  if (count * least <= room) return room / count;
  return (room + EDGE) / (Math.floor((room + EDGE) / least - 0.5) + 0.5);
}

interface Props<Load> {
  bars: Load[];
  wordsOf: (bar: Load) => Words;
  summary: string;
  onPress: (id: string | null) => void;
}

/** A bar of hours for each term. With more than fit, it scrolls sideways, starting around Now. */
export function LoadChart<Load extends LoadBar>({ bars, wordsOf, summary, onPress }: Props<Load>) {
  const list = useRef<FlatList<Load>>(null);
  const room = useColumnWidth() - 2 * EDGE;
  const textScale = Math.max(1, Math.min(useTextScale(), MOST_TEXT));
  const width = barWidth(room, bars.length, SIZES.touch * textScale);
  // A whole degree that is still unassigned must not flatten the terms.
  const most = Math.max(1, ...bars.map(({ id, halfHours }) => (id === null ? 0 : halfHours)));
  const heightOf = ({ halfHours }: LoadBar) =>
    Math.max(LOWEST, TALLEST * Math.min(1, halfHours / most));

  const offset = Math.max(0, (bars.findIndex((bar) => bar.isNow) + 0.5) * width - room / 2);
  const showNow = () => list.current?.scrollToOffset({ offset, animated: false });
  useEffect(showNow, [offset]);

  return (
    <View testID="load-chart" className="overflow-hidden rounded-card bg-deep">
      <View accessible role="img" aria-label={summary} className="absolute inset-0" />
      <FlatList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: EDGE,
          minHeight: TALLEST + 24 + 50 * textScale,
        }}
        onLayout={showNow}
        data={bars}
        windowSize={3}
        keyExtractor={({ id }) => id ?? ""}
        getItemLayout={(_, index) => ({ index, length: width, offset: EDGE + index * width })}
        renderItem={({ item: bar }) => (
          <Bar
            id={bar.id}
            halfHours={bar.halfHours}
            isNow={bar.isNow}
            {...bar.byStatus}
            {...wordsOf(bar)}
            width={width}
            height={heightOf(bar)}
            onPress={onPress}
          />
        )}
      />
    </View>
  );
}
