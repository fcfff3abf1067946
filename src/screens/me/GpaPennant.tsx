import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ButtonBase } from "../../components/buttons/ButtonBase";
import { swallowtail } from "../../components/drawings/shapes";
import { Icon } from "../../components/icons/Icon";
import { FittedText } from "../../components/text/FittedText";
import { NO_GPA } from "../../domain/statistics/figures";
import { usePalette } from "../../theme/PaletteScope";
import { TYPE } from "../../theme/tokens";
import { useColumnWidth } from "../../theme/useColumn";
import { useTextScale } from "../../theme/useTextScale";
import { t } from "../../translations";

const [HOIST, INSET, NOTCH, CHEVRON] = [24, 44, 40, 30];
// Widths at the normal text size.
const [DIGIT, POINT, LONGEST_LINE] = [64, 24, 215];

const spoken = (gpa: string) => (gpa === NO_GPA ? t("me.noneYet") : gpa);

interface Props {
  gpa: string;
  withTransfer: string;
  onPress: () => void;
}

export function GpaPennant({ gpa, withTransfer, onPress }: Props) {
  const { brand } = usePalette();
  const width = useColumnWidth();
  const textScale = useTextScale();
  const digits = Math.max(3, gpa.length - 1);
  const heroScale = Math.min(
    textScale,
    (width - INSET - NOTCH - CHEVRON) / (digits * DIGIT + POINT),
  );
  const lineScale = Math.min(textScale, (width - INSET - NOTCH / 2) / LONGEST_LINE);
  const height =
    30 + TYPE.hero.line * heroScale + (TYPE.strong.line + TYPE.section.line) * lineScale;
  const line = { color: "white", most: lineScale } as const;

  return (
    <ButtonBase
      aria-label={t("me.spokenGpas", { gpa: spoken(gpa), transfer: spoken(withTransfer) })}
      onPress={onPress}
      style={{ height }}
      className="rounded-card"
      face="justify-center overflow-hidden rounded-l-card"
    >
      <View className="absolute bottom-0 left-0 top-0 w-5 bg-gold" />
      <View className="absolute inset-0">
        <Svg aria-hidden width={width} height={height}>
          <Path
            d={swallowtail({
              left: HOIST,
              right: width + 3,
              height,
              notch: NOTCH,
              tipRounding: 14,
            })}
            fill={brand}
          />
        </Svg>
      </View>
      <View style={{ paddingLeft: INSET }}>
        <FittedText variant="strong" {...line}>
          {t("me.overallGpa")}
        </FittedText>
        <View className="flex-row items-center justify-between" style={{ paddingRight: NOTCH + 4 }}>
          <FittedText
            testID="stat-gpa"
            variant="hero"
            color="white"
            most={heroScale}
            className="pr-1"
          >
            {gpa}
          </FittedText>
          <Icon name="chevron-right" color="white" size={28} />
        </View>
        <View className="flex-row items-baseline gap-2">
          <FittedText testID="stat-gpa-transfer" variant="section" {...line}>
            {withTransfer}
          </FittedText>
          <FittedText {...line}>{t("me.withTransfer")}</FittedText>
        </View>
      </View>
    </ButtonBase>
  );
}
