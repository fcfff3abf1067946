import { useEffect, useRef, useState } from "react";

export function useArrivalFocus(present = true) {
  const heading = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const element = heading.current;
    if (!present || !element) return;
    // A field that took the focus for itself keeps it.
    if (document.activeElement === opener || document.activeElement === document.body) {
      element.tabIndex = -1;
      element.focus({ preventScroll: true });
    }
    return () => opener?.focus({ preventScroll: true });
  }, [present, opener]);

  return heading;
}
