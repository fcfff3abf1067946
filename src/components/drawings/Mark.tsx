import Svg, { G, Path, Rect } from "react-native-svg";
import { usePalette } from "../../theme/PaletteScope";
import { MARK } from "./shapes";

export function Mark({ size, onBrand }: { size: number; onBrand?: boolean }) {
  const { brand, gold, white } = usePalette();
  const flag = onBrand ? gold : brand;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G transform={MARK.tilt}>
        <Rect {...MARK.pole} fill={onBrand ? white : gold} />
        <Path
          d={MARK.flag}
          fill={flag}
          stroke={flag}
          strokeWidth={MARK.flagStroke}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
