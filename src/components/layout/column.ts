import type { ViewStyle } from "react-native";
import { SIZES } from "../../theme/tokens";

/** One centred column, whatever the width of the window. */
export const COLUMN = {
  width: "100%",
  maxWidth: SIZES.column,
  alignSelf: "center",
  paddingHorizontal: SIZES.gutter,
} satisfies ViewStyle;

/** Its end can scroll clear of a notice and of the home bar. */
export const SCROLLING_COLUMN = { ...COLUMN, paddingBottom: 88 } satisfies ViewStyle;
