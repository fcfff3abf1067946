import { createContext, useContext, useSyncExternalStore } from "react";
import type { PlanState, PlanStore } from "./planStore";

export const PlanStoreScope = createContext<PlanStore | null>(null);

/** False inside a tab that is out of sight. It skips edits, and catches up as it comes back. */
export const InSight = createContext(true);

export function usePlanStore(): PlanStore {
  const store = useContext(PlanStoreScope);
  if (!store) throw new Error("The plan is not open");
  return store;
}

export const useIsPlanOpen = () => useContext(PlanStoreScope) !== null;

export const ignoreChanges = () => () => undefined;

/** `select` must give the same value, not an equal one, for the same state. */
export function usePlan<T>(select: (state: PlanState) => T): T {
  const store = usePlanStore();
  const subscribe = useContext(InSight) ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
