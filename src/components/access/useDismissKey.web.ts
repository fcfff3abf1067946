import { useEffect } from "react";

export function useDismissKey(dismiss: (() => void) | undefined): void {
  useEffect(() => {
    if (!dismiss) return;
    const onKey = ({ key }: KeyboardEvent) => key === "Escape" && dismiss();
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [dismiss]);
}
