import { useRef, useState } from "react";

/** Runs long work so that a second tap can't start it twice, and tells which is running. */
export function useOneAtATime<Name extends string>() {
  const [running, setRunning] = useState<Name | null>(null);
  // State alone would let a second tap in before the next render.
  const locked = useRef(false);

  async function run(name: Name, work: () => Promise<unknown>) {
    if (locked.current) return;
    locked.current = true;
    setRunning(name);
    try {
      await work();
    } finally {
      locked.current = false;
      setRunning(null);
    }
  }

  return [running, run] as const;
}
