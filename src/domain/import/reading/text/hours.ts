import { isAbout, roughPoints } from "../marks";
import { couldBeHours, type TokenOf } from "../words/tokens";

type Amount = TokenOf<"amount">;

function isWorthOf(grade: string | null, value: number): boolean {
  const worth = grade === null ? null : Number(grade) < 5 ? Number(grade) : roughPoints(grade);
  return worth !== null && isAbout(value, worth);
}

/** The amounts that, given the hours, are neither the hours earned, the grade's worth nor the points. */
export function unexplained(amounts: readonly Amount[], hours: Amount, grade: string | null) {
  const others = amounts.filter(
    (amount) =>
      couldBeHours(amount) &&
      amount.value > 0 &&
      amount.value !== hours.value &&
      !isWorthOf(grade, amount.value / hours.value),
  );
  const worth = others.find(({ value }) => isWorthOf(grade, value));
  return others.filter((amount) => amount !== worth);
}

/** The hours attempted: the amount that best explains the others. */
export function likeliestHours(
  amounts: readonly Amount[],
  grade: string | null,
): Amount | undefined {
  const small = amounts.filter(couldBeHours);
  const positive = small.filter((amount) => amount.value !== 0);
  const [attempted, earned] = positive;
  if (!attempted || attempted.value === earned?.value) return attempted ?? small[0];
  return positive.find((amount) => unexplained(small, amount, grade).length === 0) ?? attempted;
}

export function pointsAmong(amounts: readonly Amount[], hours: Amount, grade: string | null) {
  const fitting = amounts.findLast(
    (amount) => amount !== hours && isWorthOf(grade, amount.value / hours.value),
  );
  return fitting ?? amounts.slice(amounts.indexOf(hours) + 1).at(-1);
}
