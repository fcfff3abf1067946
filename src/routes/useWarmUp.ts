import { startTransition, useEffect, useState } from "react";
import { afterNextFrame } from "../components/motion/afterNextFrame";
import { MOTION } from "../theme/tokens";
import { loadDeferredScreens, useDeferredScreens } from "./deferred";

/**
 * Readies the rest of the app while the student reads Me, a piece at a time so that a tap
 * never waits for all of it. Gives how many of the other tabs should be drawn by now.
 */
export function useWarmUp(otherTabs: number): number {
  const screens = useDeferredScreens();
  const [drawn, setDrawn] = useState(0);

  useEffect(() => afterNextFrame(loadDeferredScreens), []);

  useEffect(() => {
    if (!screens) return;
    const next =
      drawn < otherTabs ? () => startTransition(() => setDrawn(drawn + 1)) : screens.warmForms;
    // The first piece lets Me's charts finish their sweep.
    const pause = setTimeout(next, drawn === 0 ? MOTION.sweep : 0);
    return () => clearTimeout(pause);
  }, [screens, drawn, otherTabs]);

  return drawn;
}
