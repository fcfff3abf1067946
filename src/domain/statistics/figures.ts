import { gpaHundredths, type Tally } from "./tally";

export const NO_GPA = "—";

/** Writes `units` × 10^-places in full, with at least two decimals. */
function decimal(units: number, places: number): string {
  const digits = String(units).padStart(places + 1, "0");
  const fraction = digits.slice(-places).replace(/0+$/, "").padEnd(2, "0");
  return `${digits.slice(0, -places)}.${fraction}`;
}

export function formatGpa(tally: Tally): string {
  const hundredths = gpaHundredths(tally);
  return hundredths === null ? NO_GPA : decimal(hundredths, 2);
}

export const formatPoints = (thousandths: number) => decimal(thousandths, 3);

/** Points times hours. A weighted unit is 1/2000 of one, which is 5 ten-thousandths. */
export const formatGradePoints = (tally: Tally) => decimal(tally.weighted * 5, 4);

export const toHours = (halfHours: number) => halfHours / 2;
