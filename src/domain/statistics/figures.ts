import type { GpaDigits } from "../records";
import { printedGpa, type Tally } from "./tally";

export const NO_GPA = "—";

/** Writes `units` × 10^-places in full, with at least `least` decimals. */
function decimal(units: number, places: number, least = 2): string {
  const digits = String(units).padStart(places + 1, "0");
  const fraction = digits.slice(-places).replace(/0+$/, "").padEnd(least, "0");
  return `${digits.slice(0, -places)}.${fraction}`;
}

export function formatGpa(tally: Tally, digits: GpaDigits): string {
  const units = printedGpa(tally, digits);
  return units === null ? NO_GPA : decimal(units, digits.gpaDecimals, digits.gpaDecimals);
}

export const formatPoints = (thousandths: number) => decimal(thousandths, 3);

/** A goal or an average to aim for: exact, and with no fewer decimals than a GPA. */
export const formatAim = (thousandths: number, digits: GpaDigits) =>
  decimal(thousandths, 3, digits.gpaDecimals);

/** Points times hours. A weighted unit is 1/2000 of one, which is 5 ten-thousandths. */
export const formatGradePoints = (tally: Tally) => decimal(tally.weighted * 5, 4);

export const toHours = (halfHours: number) => halfHours / 2;
