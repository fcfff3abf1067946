import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { SIZES } from "../../theme/tokens";
import { useNoticeRoom } from "../notices/notices";

/** One centred column, whatever the width of the window. */
export const COLUMN = {
  width: "100%",
  maxWidth: SIZES.column,
  alignSelf: "center",
  paddingHorizontal: SIZES.gutter,
} satisfies ViewStyle;

/** Clears the home bar and most notices, so that a page seldom changes its length for one. */
const LEAST_END = 88;

/** The column inside a scroller. Its end can scroll clear of a notice of any size. */
export function useScrollingColumn() {
  const paddingBottom = useNoticeRoom((room) => Math.max(room, LEAST_END));
  return useMemo(() => ({ ...COLUMN, paddingBottom }), [paddingBottom]);
}
