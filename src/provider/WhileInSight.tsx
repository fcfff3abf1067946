import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { createStore } from "zustand/vanilla";
import { PlanStoreScope, usePlanStore } from "./usePlan";

/** Spares a hidden tab every redraw. It catches up before it is drawn again. */
export function WhileInSight({ inSight, children }: { inSight: boolean; children: ReactNode }) {
  const store = usePlanStore();
  const relay = useMemo(() => createStore(store.getState), [store]);
  const relayed = useMemo(() => ({ ...store, subscribe: relay.subscribe }), [store, relay]);

  useLayoutEffect(() => {
    if (!inSight) return;
    const passOn = () => relay.setState(store.getState(), true);
    passOn();
    return store.subscribe(passOn);
  }, [inSight, store, relay]);

  return <PlanStoreScope value={relayed}>{children}</PlanStoreScope>;
}
