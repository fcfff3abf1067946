import { useEffect, useRef, useState } from "react";
import { MOTION } from "../../theme/tokens";
import { useReducedMotion } from "./reducedMotion";

/** A chart's measures, on their way from where they were (zero, at first) to `targets`. */
export function useSweep(targets: readonly number[]): readonly number[] {
  const reduced = useReducedMotion();
  const [drawn, setDrawn] = useState<readonly number[]>([]);
  const latest = useRef(drawn);
  const destination = targets.join();

  useEffect(() => {
    if (reduced) return;
    const [from, to] = [latest.current, destination.split(",").map(Number)];
    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      const left = Math.max(0, 1 - (time - (startedAt ??= time)) / MOTION.sweep) ** 3;
      latest.current = to.map((end, at) => end + ((from[at] ?? 0) - end) * left);
      setDrawn(latest.current);
      if (left > 0) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [destination, reduced]);

  return reduced ? targets : targets.map((_, at) => drawn[at] ?? 0);
}
