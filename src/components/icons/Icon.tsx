import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ColorName } from "../../theme/colors";
import { usePalette } from "../../theme/PaletteScope";

export type IconName = MaterialDesignIconsIconName;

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
