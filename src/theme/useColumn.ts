import { useWindowDimensions } from "react-native";
import { SIZES } from "./tokens";
import { useTextScale } from "./useTextScale";

/** The width between the gutters. It is known before layout, so charts draw in the first frame. */
export const useColumnWidth = () =>
  Math.min(useWindowDimensions().width, SIZES.column) - 2 * SIZES.gutter;

/** Whether the column holds what takes `width` at the normal text size. */
export const useHasRoom = (width: number) => useColumnWidth() >= width * useTextScale();
