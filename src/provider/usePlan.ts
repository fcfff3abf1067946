import { createContext, useContext, useSyncExternalStore } from "react";
import type { PlanState, PlanStore } from "./planStore";

export const PlanStoreScope = createContext<PlanStore | null>(null);

export function usePlanStore(): PlanStore {
  const store = useContext(PlanStoreScope);
  if (!store) throw new Error("The plan is not open");
  return store;
}

/** `select` must give the same value, not an equal one, for the same state. */
export function usePlan<T>(select: (state: PlanState) => T): T {
  const store = usePlanStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
