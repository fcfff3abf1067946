import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Calls `dismiss`, while there is one, on Android's Back or a browser's Escape. */
export function useDismissKey(dismiss: (() => void) | undefined): void {
  useEffect(() => {
    if (!dismiss) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, [dismiss]);
}
