import { usePlan } from "../../provider/usePlan";
import type { ListedPlan } from "./listing";

/** What a tab lists. On a phone, the navigator freezes the tabs that are out of sight. */
export const useListedPlan = (): ListedPlan => usePlan((state) => state);
