import { Platform, useWindowDimensions } from "react-native";
import { SIZES } from "../../theme/tokens";
import { SCROLLING_COLUMN } from "./column";

/** Header and tab bar, at their smallest. */
const CHROME = 140;

const IN_A_BROWSER = {
  // In a flex column, every row is laid out again when one of them changes.
  display: "block",
  // Or the browser takes a sideways move for its own, and cancels the swipe.
  touchAction: "pan-y",
};

const CONTENT = { ...SCROLLING_COLUMN, ...Platform.select<object>({ web: IN_A_BROWSER }) };

/** List props that add rows in steps too short to hold up a scroll. */
export const SHORT_STEPS = { maxToRenderPerBatch: 2, updateCellsBatchingPeriod: 16 };

/** Props for a list of courses: one screenful first, and little more than is in view after that. */
export function useWindowing() {
  const { height } = useWindowDimensions();
  return {
    ...SHORT_STEPS,
    contentContainerStyle: CONTENT,
    initialNumToRender: Math.max(1, Math.ceil((height - CHROME) / SIZES.row)),
    windowSize: 3,
    // Without it, a list redraws every cell whenever it redraws one.
    strictMode: true,
  };
}
