import { useWindowDimensions } from "react-native";
import { SIZES } from "../../theme/tokens";
import { useScrollingColumn } from "./column";

/** Header and tab bar, at their smallest. */
const CHROME = 140;

const CONTENT = {
  // In a flex column, every row is laid out again when one of them changes.
  display: "block",
  // Or the browser takes a sideways move for its own, and cancels the swipe.
  touchAction: "pan-y",
};

/** A browser draws rows on the thread that follows the finger, so it adds a few at a time. */
export const SHORT_STEPS = { maxToRenderPerBatch: 2, updateCellsBatchingPeriod: 16, windowSize: 7 };

/** One screenful first, and little more than is in view after that. */
export function useWindowing() {
  const { height } = useWindowDimensions();
  return {
    ...SHORT_STEPS,
    contentContainerStyle: { ...useScrollingColumn(), ...CONTENT },
    initialNumToRender: Math.max(1, Math.ceil((height - CHROME) / SIZES.row)),
    windowSize: 2,
    strictMode: true,
  };
}
