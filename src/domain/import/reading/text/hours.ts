import type { Row } from "../entries";
import { isAbout, roughPoints } from "../marks";
import { couldBeHours, type TokenOf } from "../words/tokens";
import type { Habits } from "./habits";

type Amount = TokenOf<"amount">;

function worthOf(grade: string | null): number | null {
  if (grade === null) return null;
  return Number(grade) < 5 ? Number(grade) : roughPoints(grade);
}

/**
 * Picks the hours attempted from a row's amounts: the one that best explains the others, as hours
 * earned, the grade's worth or the points.
 */
export function pickHours(
  amounts: readonly Amount[],
  grade: string | null,
  habits: Habits,
): Pick<Row, "hours" | "points"> & { isSure: boolean } {
  const worth = worthOf(grade);
  const isWorth = (value: number) => worth !== null && isAbout(value, worth);
  const small = amounts.filter(couldBeHours);
  const unexplained = ({ value: hours }: Amount) =>
    small.filter(
      ({ value }) => value > 0 && value !== hours && !isWorth(value) && !isWorth(value / hours),
    );

  const told =
    small.find((amount) => amount.isHours) ??
    (habits.hasContactHours && !grade ? small.at(-1) : undefined);
  const positive = small.filter((amount) => amount.value !== 0);
  // Attempted and earned
  const twice = positive[0]?.value === positive[1]?.value ? positive[0] : undefined;
  const best =
    told ??
    twice ??
    positive.find((amount) => unexplained(amount).length === 0) ??
    positive[0] ??
    small[0];
  if (!best || Number.isNaN(best.value)) return { hours: null, points: null, isSure: true };

  const others = amounts.filter((amount) => amount !== best);
  const last = amounts.at(-1) === best ? undefined : others.at(-1);
  const points = others.findLast(({ value }) => isWorth(value / best.value)) ?? last;
  // On a scale of its own, a school's points explain nothing. The other rows check them.
  const isSure =
    !!(told ?? twice) ||
    unexplained(best).every(
      (amount) => amount === points && worth !== null && habits.amountCount > 1,
    );
  return { hours: best.value, points: points?.value ?? null, isSure };
}
