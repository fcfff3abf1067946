import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { usePlan } from "../../provider/usePlan";
import type { ListedPlan } from "./listing";

/** A browser has no frozen tabs, so one that is out of sight redraws after the screen in front. */
export function useListedPlan(): ListedPlan {
  const latest = usePlan((state) => state);
  const deferred = useDeferredValue(latest);
  return useIsFocused() ? latest : deferred;
}
