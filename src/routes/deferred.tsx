import type { ComponentType } from "react";
import { create } from "zustand";
import type * as BeyondMe from "../screens/beyondMe";
import type { StackParams, TabParams } from "../screens/navigation";

const useLoaded = create<{ screens?: typeof BeyondMe; failure?: unknown }>(() => ({}));

export const useDeferredScreens = () => useLoaded((loaded) => loaded.screens);

export const loadDeferredScreens = () =>
  import("../screens/beyondMe").then(
    (screens) => useLoaded.setState({ screens }, true),
    (failure: unknown) => useLoaded.setState({ failure }),
  );

/** A screen that loads after Me shows. React.lazy would hold its first visit back behind Suspense. */
export function deferred(name: Exclude<keyof StackParams | keyof TabParams, "Tabs" | "Me">) {
  return function Deferred(props: object) {
    const { screens, failure } = useLoaded();
    if (failure) throw failure;
    const Loaded = screens?.[name] as ComponentType<object> | undefined;
    return Loaded && <Loaded {...props} />;
  };
}
