import { useEffect } from "react";

/** Has the browser ask before its Back button, a reload or a closed tab drops unsaved work. */
export function useUnloadGuard(hasUnsavedWork: boolean): void {
  useEffect(() => {
    if (!hasUnsavedWork) return;
    const askFirst = (event: Event) => event.preventDefault();
    addEventListener("beforeunload", askFirst);
    return () => removeEventListener("beforeunload", askFirst);
  }, [hasUnsavedWork]);
}
