import { createContext, useContext, type ReactNode } from "react";
import { create } from "zustand";
import { MOTION } from "../../theme/tokens";

interface Presented {
  key: number;
  content: ReactNode;
  leaving: boolean;
}

export const useSheets = create<Presented[]>(() => []);
const update = (change: (sheets: Presented[]) => Presented[]) => useSheets.setState(change, true);

export const SheetPosition = createContext<"front" | "behind" | "leaving">("front");

export const useIsBehindSheet = () => useContext(SheetPosition) === "behind";

let presentedSoFar = 0;

/** Shows a sheet. Resolves with what it is closed with: undefined where it is dismissed. */
export function present<T>(render: (close: (answer?: T) => void) => ReactNode) {
  const key = ++presentedSoFar;
  return new Promise<T | undefined>((resolve) => {
    const content = render((answer) => {
      update((sheets) => sheets.map((one) => (one.key === key ? { ...one, leaving: true } : one)));
      setTimeout(() => update((sheets) => sheets.filter((one) => one.key !== key)), MOTION.slide);
      resolve(answer);
    });
    update((sheets) => [...sheets, { key, content, leaving: false }]);
  });
}
