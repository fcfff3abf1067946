import { useEffect, useSyncExternalStore } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Overlays } from "../components/layout/Overlays";
import { clearNotice } from "../components/notices/notices";
import type { Launch } from "../provider/launch";
import { PlanStoreScope } from "../provider/usePlan";
import { CrashBoundary } from "../screens/trouble/CrashBoundary";
import { UnopenedScreen } from "../screens/trouble/UnopenedScreen";
import { useFontsSettled } from "../theme/fonts";
import { Routes } from "./Routes";
import { Shell } from "./Shell";

const ignoreChanges = () => () => undefined;

export function Root({ launch }: { launch: Launch }) {
  // Text must wait, since a phone keeps the font that it first drew with.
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
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Shell appearance={failed ? "system" : appearance}>
          {failed && <UnopenedScreen launch={launch} error={state.error} />}
          {store && (
            <PlanStoreScope value={store}>
              <CrashBoundary>
                <Overlays>
                  <Routes />
                </Overlays>
              </CrashBoundary>
            </PlanStoreScope>
          )}
        </Shell>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
