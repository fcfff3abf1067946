import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { NO_GPA } from "../../domain/statistics/figures";
import { usePalette } from "../../theme/PaletteScope";
import { useTextScale } from "../../theme/useTextScale";
import { t } from "../../translations";
import { swallowtail } from "../drawings/shapes";
import { FittedText } from "../text/FittedText";

const MOST = 1.4;

/** A GPA on a small pennant, which is pale until there is one. */
export function GpaFlag({ gpa }: { gpa: string }) {
  const { brand, tint } = usePalette();
  const scale = Math.min(Math.max(useTextScale(), 1), MOST);
  const [width, height] = [96 * scale, 44 * scale];
  const color = gpa === NO_GPA ? "ink" : "white";
  const outline = swallowtail({
    right: width + 2,
    height,
    notch: 13,
    tipRounding: 6,
    hoistRounding: 9,
  });
  return (
    <View style={{ width, height }}>
      <Svg aria-hidden width={width} height={height}>
        <Path d={outline} fill={gpa === NO_GPA ? tint : brand} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center pr-2.5">
        <FittedText variant="tag" color={color} most={MOST} className="-mb-1 mt-0.5">
          {t("common.gpa")}
        </FittedText>
        <FittedText variant="section" color={color} most={MOST}>
          {gpa}
        </FittedText>
      </View>
    </View>
  );
}
