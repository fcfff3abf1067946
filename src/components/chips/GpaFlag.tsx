import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { NO_GPA } from "../../domain/statistics/figures";
import { usePalette } from "../../theme/PaletteScope";
import { useTextScale } from "../../theme/useTextScale";
import { t } from "../../translations";
import { swallowtail } from "../drawings/shapes";
import { FittedText } from "../text/FittedText";

const MOST = 1.4;

/** A term's GPA on a small pennant. Until there is one, the pennant is pale and has its hours. */
export function GpaFlag({ gpa, hours }: { gpa: string; hours: number }) {
  const { brand, tint } = usePalette();
  const scale = Math.min(Math.max(useTextScale(), 1), MOST);
  const [width, height] = [(gpa.length > 5 ? 108 : 96) * scale, 44 * scale];
  const graded = gpa !== NO_GPA;
  const color = graded ? "white" : "ink";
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
        <Path d={outline} fill={graded ? brand : tint} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center pr-2.5">
        <FittedText variant="tag" color={color} most={MOST} className="-mb-1 mt-0.5">
          {graded ? t("common.gpa") : t("semesters.hours")}
        </FittedText>
        <FittedText variant="section" color={color} most={MOST}>
          {graded ? gpa : hours}
        </FittedText>
      </View>
    </View>
  );
}
