import { useFonts } from "expo-font";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { clearNotice } from "../components/notices/notices";
import type { Launch } from "../provider/launch";
import { PlanStoreScope, usePlan, usePlanStore } from "../provider/usePlan";
import { CrashBoundary } from "../screens/trouble/CrashBoundary";
import { UnopenedScreen } from "../screens/trouble/UnopenedScreen";
import { FONT_FILES } from "../theme/fonts";
import { Routes } from "./Routes";
import { Shell } from "./Shell";

function OpenPlan() {
  const store = usePlanStore();
  const appearance = usePlan((state) => state.device.appearance);

  // An offer to undo ends with the next edit.
  useEffect(
    () => store.subscribe((now, before) => now.plan !== before.plan && clearNotice()),
    [store],
  );

  return (
    <Shell appearance={appearance}>
      <CrashBoundary>
        <Routes />
      </CrashBoundary>
    </Shell>
  );
}

export function Root({ launch }: { launch: Launch }) {
  const state = useStore(launch.state);
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const canDraw = fontsLoaded || fontFailure !== null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {canDraw && state.stage === "open" && (
        <PlanStoreScope value={state.store}>
          <OpenPlan />
        </PlanStoreScope>
      )}
      {canDraw && state.stage === "failed" && (
        <Shell appearance="system">
          <UnopenedScreen launch={launch} error={state.error} />
        </Shell>
      )}
    </SafeAreaProvider>
  );
}
