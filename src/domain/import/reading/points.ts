import { letterKey } from "../../grades";
import { LIMITS } from "../../limits";
import type { ScaleEntryDraft } from "../../records";
import { commonest, groupBy, shareOf } from "./counting";
import type { Row } from "./entries";
import { isAbout, roughPoints } from "./marks";

interface Scored {
  row: Row;
  letter: string;
  hours: number;
  points: number;
  rough: number;
}

// Points may be printed with one decimal: three hours of 3.67 as 11.0.
const PRINT_ERROR = 0.051;

const gives = (worth: number, { hours, points }: Scored, error: number) =>
  Math.abs(worth * hours - points) < error;

/** The plainest worth that gives a row's points. */
function worthIn(scored: Scored): number {
  const [tenths = 0, hundredths = 0, thousandths = 0] = [1, 2, 3].map((decimals) =>
    Number((scored.points / scored.hours).toFixed(decimals)),
  );
  return [tenths, hundredths].find((worth) => gives(worth, scored, 0.0006)) ?? thousandths;
}

/** Empty where the column proves to be something else, such as the hours earned. */
function scoredRows(rows: readonly Row[]): Scored[] {
  const printed = rows.flatMap((row) => {
    const { grade, hours, points, flags } = row;
    const rough = roughPoints(grade ?? "");
    if (!grade || !hours || points === null || rough === null) return [];
    const counts = !flags.includes("transfer") && !flags.includes("excluded");
    return counts ? { row, letter: letterKey(grade), hours, points, rough } : [];
  });
  const passed = printed.filter(({ rough, points }) => rough > 0 && points > 0);
  const asTotal = shareOf(passed, ({ points, hours, rough }) => isAbout(points / hours, rough));
  const asWorth = shareOf(passed, ({ points, rough }) => isAbout(points, rough));
  const asOther = shareOf(
    passed,
    ({ points, hours }) => points === hours || points > LIMITS.points * hours,
  );
  if (passed.length === 0 || (asOther > 0.5 && asOther >= asWorth)) return [];
  if (asWorth <= Math.max(asTotal, 0.5)) return printed;
  return printed.map((scored) => ({ ...scored, points: scored.points * scored.hours }));
}

/** Finds what each letter is worth from the printed points, and the rows that disagree. */
export function checkPoints(rows: readonly Row[]): {
  letterPoints: ScaleEntryDraft[];
  odd: Set<Row>;
} {
  const scored = scoredRows(rows);
  const isFourPoint =
    shareOf(scored, ({ points, hours, rough }) => isAbout(points / hours, rough)) > 0.6;
  const odd = new Set<Row>();
  const letterPoints = [...groupBy(scored, ({ letter }) => letter)].flatMap(([letter, alike]) => {
    const likely = alike.filter((one) =>
      isFourPoint ? isAbout(worthIn(one), one.rough) : one.points > 0 || one.rough === 0,
    );
    const points = commonest(likely.map(worthIn));
    for (const one of alike)
      if (points === undefined || !gives(points, one, PRINT_ERROR)) odd.add(one.row);
    return points === undefined || points > LIMITS.points ? [] : { letter, points };
  });
  // On no scale would so many disagree, so these are no points.
  if (!isFourPoint && odd.size > scored.length / 4) return { letterPoints: [], odd: new Set() };
  return { letterPoints: letterPoints.sort((a, b) => b.points - a.points), odd };
}
