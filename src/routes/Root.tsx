import { useEffect, useSyncExternalStore } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Overlays } from "../components/layout/Overlays";
import { clearNotice } from "../components/notices/notices";
import type { Launch } from "../provider/launch";
import { PlanStoreScope } from "../provider/usePlan";
import { CrashBoundary } from "../screens/trouble/CrashBoundary";
import { UnopenedScreen } from "../screens/trouble/UnopenedScreen";
import { useFontsSettled } from "../theme/fonts";
import { MeFirst } from "./MeFirst";
import { Shell } from "./Shell";

const ignoreChanges = () => () => undefined;

const ROUTES = (
  <CrashBoundary>
    <Overlays>
      <MeFirst />
    </Overlays>
  </CrashBoundary>
);

/** Me's frame is drawn behind the splash while the database opens. */
export function Root({ launch }: { launch: Launch }) {
  const fontsSettled = useFontsSettled();
  const state = useStore(launch.state, (latest) => (fontsSettled ? latest : undefined));
  const store = state?.stage === "open" ? state.store : null;
  const failed = state?.stage === "failed";
  const appearance = useSyncExternalStore(
    store?.subscribe ?? ignoreChanges,
    () => store?.getState().device.appearance,
  );

  // An offer to undo ends with the next edit.
  useEffect(
    () => store?.subscribe((now, before) => now.revision !== before.revision && clearNotice()),
    [store],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlanStoreScope value={store}>
        <Shell appearance={failed ? "system" : appearance}>
          {failed ? <UnopenedScreen launch={launch} error={state.error} /> : ROUTES}
        </Shell>
      </PlanStoreScope>
    </SafeAreaProvider>
  );
}
