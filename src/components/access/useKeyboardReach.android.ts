import { useIsBehindSheet } from "../sheets/present";

// Either prop alone leaves the view focusable.
export const useKeyboardReach = () =>
  useIsBehindSheet() ? { accessible: false, focusable: false } : {};
