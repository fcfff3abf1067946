import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import { usePlanStore } from "../../provider/usePlan";

/** The time, read again when the app wakes, so that "today" can't be left over from last week. */
export function useNow(): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const listener = AppState.addEventListener("change", redraw);
    return () => listener.remove();
  }, []);
  return usePlanStore().services.now();
}
