import { formatGpa } from "../../domain/statistics/figures";
import type { Tally } from "../../domain/statistics/tally";
import { usePlan } from "../../provider/usePlan";

/** Writes a GPA as the student's school prints it. */
export function useFormatGpa() {
  const gpaDecimals = usePlan((state) => state.plan.preferences.gpaDecimals);
  const gpaRounding = usePlan((state) => state.plan.preferences.gpaRounding);
  return (tally: Tally) => formatGpa(tally, { gpaDecimals, gpaRounding });
}
