import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../theme/PaletteScope";
import { TYPE } from "../../theme/tokens";
import { useColumnWidth } from "../../theme/useColumn";
import { useTextScale } from "../../theme/useTextScale";
import { swallowtail } from "../drawings/shapes";
import { Icon } from "../icons/Icon";
import { FittedText } from "../text/FittedText";

/** Red is always the real GPA. */
const LOOKS = {
  red: { cloth: "brand", hoist: "bg-gold", text: "white" },
  gold: { cloth: "gold", hoist: "bg-brand", text: "navy" },
} as const;

const [HOIST, INSET, NOTCH, CHEVRON] = [24, 44, 40, 30];
// Widths at the normal text size.
const [DIGIT, POINT] = [64, 24];

interface Props {
  look: keyof typeof LOOKS;
  label: string;
  figure: string;
  figureTestID: string;
  /** The most that the figure may be scaled. */
  most?: number;
  /** Stands beside a figure that is only a dash. */
  hint?: string;
  /** Shows that it leads somewhere. */
  leads?: boolean;
  /** The most that the last line takes at the normal text size. */
  lineWidth: number;
  /** The last line, given the props that fit its text to the flag. */
  children: (line: { color: "white" | "navy"; most: number }) => ReactNode;
}

export function Pennant(props: Props) {
  const { look, label, figure, figureTestID, most = Infinity, hint, leads, lineWidth } = props;
  const { cloth, hoist, text } = LOOKS[look];
  const palette = usePalette();
  const width = useColumnWidth();
  const textScale = useTextScale();
  const figureWidth = Math.max(3, figure.length - 1) * DIGIT + POINT;
  const figureScale = Math.min(textScale, most, (width - INSET - NOTCH - CHEVRON) / figureWidth);
  const lineScale = Math.min(textScale, (width - INSET - NOTCH / 2) / lineWidth);
  const height =
    30 + TYPE.hero.line * figureScale + (TYPE.strong.line + TYPE.section.line) * lineScale;
  const line = { color: text, most: lineScale };
  const outline = { left: HOIST, right: width + 3, height, notch: NOTCH, tipRounding: 14 };

  return (
    <View className="justify-center overflow-hidden rounded-l-card" style={{ height }}>
      <View className={`absolute bottom-0 left-0 top-0 w-5 ${hoist}`} />
      <View className="absolute inset-0">
        <Svg aria-hidden width={width} height={height}>
          <Path d={swallowtail(outline)} fill={palette[cloth]} />
        </Svg>
      </View>
      <View style={{ paddingLeft: INSET }}>
        <FittedText variant="strong" {...line}>
          {label}
        </FittedText>
        <View className="flex-row items-center justify-between" style={{ paddingRight: NOTCH + 4 }}>
          <FittedText
            testID={figureTestID}
            variant="hero"
            color={text}
            most={figureScale}
            className="pr-1"
          >
            {figure}
          </FittedText>
          {hint ? (
            <FittedText color={text} most={figureScale} className="flex-1 pl-2">
              {hint}
            </FittedText>
          ) : null}
          {leads && <Icon name="chevron-right" color={text} size={28} />}
        </View>
        <View className="flex-row items-baseline gap-2">{props.children(line)}</View>
      </View>
    </View>
  );
}
