import type { Entry } from "../entries";
import type { PrintedGpa } from "../listedCourses";
import { CUMULATIVE, GPA, OTHER_GPA, WITHOUT_TRANSFER } from "../vocabulary";
import { only, type Token, type TokenOf } from "../words/tokens";
import { keysOf, startsLine } from "../words/words";

const NEAR = 14;

/** In a row of totals, the GPA is the amount that is one of the others over another. */
function quotientIn(amounts: readonly TokenOf<"amount">[]) {
  return amounts.findLast(
    (gpa) =>
      gpa.decimals > 1 &&
      gpa.value <= 10 &&
      amounts.some(
        (points) =>
          points !== gpa &&
          amounts.some(
            (hours) =>
              hours !== gpa &&
              hours !== points &&
              Math.abs(points.value / hours.value - gpa.value) < 0.011,
          ),
      ),
  );
}

function gpaAfter(tokens: readonly Token[], at: number) {
  const near = tokens.slice(at, at + NEAR);
  const nextLabel = near.findIndex(
    (token, index) => index > 0 && startsLine(token) && token.kind !== "amount",
  );
  const own = nextLabel < 0 ? near : near.slice(0, nextLabel);
  const before = startsLine(tokens[at]) ? [] : tokens.slice(Math.max(0, at - 1), at);
  const label = own.slice(
    0,
    Math.max(
      0,
      own.findIndex((token) => token.kind === "amount"),
    ),
  );
  if (OTHER_GPA.test(keysOf([...before, ...label])) || label.at(-1)?.key === "of") return undefined;
  // A label alone on its line has its figure somewhere below it.
  if (label.length === 0 && own.length < 4 && GPA.test(keysOf(own))) {
    return only(near.slice(0, 8), "amount").find(
      ({ decimals, value }) => decimals > 1 && value <= 10,
    );
  }
  const said = own.filter((token) => token.key !== "");
  const labelled = said.filter(
    (_, index) => GPA.test(said[index - 1]?.key ?? "") && !/-/.test(said[index - 1]?.key ?? ""),
  );
  const [named] = only(labelled, "amount").filter(
    ({ decimals, value }) => decimals > 0 && value <= 100,
  );
  return named && named.value <= 10 ? named : (quotientIn(only(own, "amount")) ?? named);
}

/** The cumulative GPAs that a text prints, in its order. */
export function printedGpas(entries: readonly Entry[]): PrintedGpa[] {
  const tokens = entries.flatMap((entry) => (entry.kind === "line" ? entry.tokens : []));
  const found = tokens.flatMap((token, at) => {
    const gpa =
      token.kind === "word" && CUMULATIVE.test(token.key) ? gpaAfter(tokens, at) : undefined;
    return gpa && gpa.value > 0 ? { gpa, label: token.key } : [];
  });
  // Beside the school's own, the overall one counts transfer grades, which an import leaves out.
  const own = found.filter(({ label }) => WITHOUT_TRANSFER.test(label));
  return (own.length > 0 ? own : found).map(({ gpa: { value, decimals } }) => ({
    value,
    decimals,
  }));
}
