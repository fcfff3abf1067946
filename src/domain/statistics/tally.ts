import type { Grade } from "../grades";
import type { CourseDraft, GpaDigits } from "../records";

/** A GPA before its division. Whole numbers only, so that it is exact. */
export interface Tally {
  /** The sum of thousandths of a point times half-hours. */
  weighted: number;
  halfHours: number;
}

export const emptyTally = (): Tally => ({ weighted: 0, halfHours: 0 });

export const toHalfHours = (hours: number) => Math.round(hours * 2);

export function addTo(tally: Tally, more: Tally, sign: 1 | -1 = 1): void {
  tally.weighted += sign * more.weighted;
  tally.halfHours += sign * more.halfHours;
}

/** What a course adds to a GPA that includes it. */
export function courseTally(course: Pick<CourseDraft, "creditHours">, grade?: Grade): Tally {
  if (grade?.thousandths == null) return emptyTally();
  const halfHours = toHalfHours(course.creditHours);
  return { weighted: grade.thousandths * halfHours, halfHours };
}

export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0);
}

/** What a printed GPA's last digit is worth, in thousandths. */
export const lastDigit = ({ gpaDecimals }: GpaDigits) => 10 ** (3 - gpaDecimals);

/** The GPA as the student's school prints it, in units of its last digit. Null with no graded hours. */
export function printedGpa({ weighted, halfHours }: Tally, digits: GpaDigits): number | null {
  if (halfHours === 0) return null;
  const divisor = halfHours * lastDigit(digits);
  return digits.gpaRounding === "cut"
    ? Math.floor(weighted / divisor)
    : divideHalfUp(weighted, divisor);
}
