import type { SharedValue } from "react-native-reanimated";
import { create } from "zustand";

/** How far an open row stands from its place. */
export const OPEN = -144;

export interface Swipe {
  rowId: string;
  /** Where the row stood, and how far the finger has come since. Only while the finger is down. */
  finger?: { from: number; travel: SharedValue<number> };
}

/** The row that is being swiped, or was left open. Swiping one closes the last. */
export const useSwipe = create<Swipe | null>(() => null);

export const closeSwipedRow = () => useSwipe.setState(null, true);

let touchedRow: string | undefined;

/** Notes which row a touch starts on, if any, and leaves the touch to whatever wants it. */
export function noteTouch(rowId?: string): false {
  touchedRow = rowId;
  return false;
}

export function beginSwipe(travel: SharedValue<number>): void {
  if (!touchedRow) return;
  const from = useSwipe.getState()?.rowId === touchedRow ? OPEN : 0;
  useSwipe.setState({ rowId: touchedRow, finger: { from, travel } }, true);
}

/** `reach` is how far the finger went, and would have gone on at its speed. */
export function endSwipe(reach: number): void {
  const swipe = useSwipe.getState();
  if (!swipe?.finger) return;
  useSwipe.setState(swipe.finger.from + reach > OPEN / 2 ? null : { rowId: swipe.rowId }, true);
}
