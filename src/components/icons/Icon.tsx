import { createIconSet } from "@react-native-vector-icons/common";
import type { ColorName } from "../../theme/colors";
import { usePalette } from "../../theme/PaletteScope";
import { GLYPHS } from "./glyphs";

export type IconName = keyof typeof GLYPHS;

const MaterialDesignIcons = createIconSet(GLYPHS, {
  postScriptName: "MaterialDesignIcons",
  fontFileName: "MaterialDesignIcons.ttf",
});

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the control around it carries the words. */
export function Icon({ name, color = "ink", size = 24 }: Props) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
