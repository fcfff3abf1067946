import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import { usePlanStore } from "../../provider/usePlan";

/** The time, read again when the tab or the app comes back, so that "today" never goes stale. */
export function useNow(): number {
  useIsFocused();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const listener = AppState.addEventListener("change", redraw);
    return () => listener.remove();
  }, []);
  return usePlanStore().services.now();
}
