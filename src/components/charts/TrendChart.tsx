import { View } from "react-native";
import Svg, { Path, Polyline } from "react-native-svg";
import { usePalette } from "../../theme/PaletteScope";
import { TYPE } from "../../theme/tokens";
import { useTextScale } from "../../theme/useTextScale";
import { t } from "../../translations";
import { FittedText } from "../text/FittedText";
import { trendAxis } from "./trendAxis";

export interface TrendLabel {
  term: string;
  year: string;
  /** Tells the sessions of one term apart. */
  session?: string;
}

interface TrendPoint extends TrendLabel {
  /** GPAs in hundredths. */
  semester: number;
  cumulative: number;
}
type Series = "semester" | "cumulative";

const MOST_TEXT = 1.4;
const [PLOT_HEIGHT, MARGIN] = [116, 10];
// Widths at the normal text size.
const [AXIS, WIDE_LABEL, NARROW_LABEL] = [30, 50, 28];

interface Props {
  points: TrendPoint[];
  width: number;
  summary: string;
}

/** Drawn for a deep card. */
export function TrendChart({ points, width, summary }: Props) {
  const { gold, shade, underway } = usePalette();
  const scale = Math.min(useTextScale(), MOST_TEXT);
  const [axisWidth, lineHeight] = [AXIS * scale, TYPE.tick.line * scale];
  // Where the labels don't all fit in a line, the year goes under the term.
  const stacked = points.length * WIDE_LABEL * scale > width - axisWidth;
  const labelWidth = (stacked ? NARROW_LABEL : WIDE_LABEL) * scale;
  const linesOf = ({ term, year, session }: TrendLabel) => [
    ...(stacked ? [term, year] : [t("semesterName.plain", { term, year })]),
    ...(session ? [session] : []),
  ];
  const labelHeight = Math.max(...points.map((point) => linesOf(point).length)) * lineHeight;
  const gridlines = trendAxis(points.flatMap((point) => [point.semester, point.cumulative]));
  const [bottom, top] = [Math.min(...gridlines), Math.max(...gridlines)];

  const span = width - axisWidth - labelWidth;
  const last = points.length - 1;
  const x = (at: number) => axisWidth + labelWidth / 2 + span * (last === 0 ? 0.5 : at / last);
  const y = (value: number) => MARGIN + (PLOT_HEIGHT * (top - value)) / (top - bottom);
  const line = (series: Series) => points.map((point, at) => `${x(at)},${y(point[series])}`);
  // A stroke of almost no length, with round ends, is a dot: one path draws them all.
  const dots = (series: Series) => `M${line(series).join("h0.01M")}h0.01`;
  const spacing = span / Math.max(last, 1);
  const dot = Math.min(12, spacing * 0.7);
  const labelEvery = Math.ceil(labelWidth / spacing);
  const round = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  const tick = { variant: "tick", color: "mist", most: MOST_TEXT } as const;
  const height = PLOT_HEIGHT + 2 * MARGIN;

  return (
    <View accessible role="img" aria-label={summary} style={{ height: height + labelHeight }}>
      <Svg aria-hidden width={width} height={height}>
        <Path
          d={gridlines.map((value) => `M${axisWidth} ${y(value)}H${width}`).join("")}
          stroke={shade}
        />
        <Polyline
          {...round}
          points={line("semester").join(" ")}
          stroke={underway}
          strokeWidth={2}
          strokeDasharray="3 5"
        />
        <Polyline {...round} points={line("cumulative").join(" ")} stroke={gold} strokeWidth={4} />
        <Path {...round} d={dots("semester")} stroke={underway} strokeWidth={(dot * 2) / 3} />
        <Path {...round} d={dots("cumulative")} stroke={gold} strokeWidth={dot} />
      </Svg>
      {gridlines.map((value) => (
        <FittedText
          key={value}
          {...tick}
          className="absolute left-0"
          style={{ top: y(value) - lineHeight / 2 }}
        >
          {(value / 100).toFixed(1)}
        </FittedText>
      ))}
      {points.map(
        (point, at) =>
          (last - at) % labelEvery === 0 && (
            <FittedText
              key={at}
              {...tick}
              testID="trend-label"
              className="absolute text-center"
              style={{ top: height, left: x(at) - labelWidth / 2, width: labelWidth }}
            >
              {linesOf(point).join("\n")}
            </FittedText>
          ),
      )}
    </View>
  );
}
