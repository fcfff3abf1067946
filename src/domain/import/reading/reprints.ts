import { groupBy } from "./counting";
import { meaningOfMark } from "./marks";
import type { PlacedRow } from "./outline/outline";
import { NO_TERM, termKey, termOrder } from "./outline/termHeadings";
import { isPlaceholder } from "./words/codes";
import { TERMS } from "../../records";

/** An audit prints a course under each requirement that it meets, and a catalog again in its plan. */
function joinShared(attempts: readonly PlacedRow[], dropped: Set<PlacedRow>): void {
  const scheduled = attempts.find((row) => row.placed !== NO_TERM && !row.grade);
  const keyOf = (row: PlacedRow) => {
    const { placed } = row.placed === NO_TERM && !row.grade ? (scheduled ?? row) : row;
    return `${termKey(placed)} ${row.grade}`;
  };
  for (const [first, ...others] of groupBy(attempts, keyOf).values()) {
    if (!first) continue;
    const groups = new Set(first.groups);
    for (const other of others) {
      const isElsewhere = other.part !== first.part || other.groups.join() !== first.groups.join();
      if (!isElsewhere) continue;
      other.groups.forEach((name) => groups.add(name));
      first.flags.push(...other.flags);
      if (first.placed === NO_TERM) first.placed = other.placed;
      if (first.hours !== null && other.hours !== null && first.hours !== other.hours)
        first.doubts.push("unsureHours");
      first.hours ??= other.hours;
      dropped.add(other);
    }
    first.groups = [...groups];
  }
}

/** A year-long course is printed unfinished in its first term, and graded in its last. */
function joinYearLong(attempts: readonly PlacedRow[], dropped: Set<PlacedRow>): void {
  const isUnfinished = ({ grade }: PlacedRow) =>
    !grade || meaningOfMark(grade, []).kind === "inProgress";
  const dated = attempts
    .flatMap((row) => {
      const order = termOrder(row.placed);
      return order === null || dropped.has(row) ? [] : { row, order };
    })
    .sort((a, b) => a.order - b.order);
  dated.forEach(({ row, order }, at) => {
    const next = dated[at + 1];
    const isWithinYear = next && next.order > order && next.order - order < TERMS.length;
    if (isWithinYear && isUnfinished(row) && !isUnfinished(next.row)) dropped.add(row);
  });
}

/** Lists once each course that is printed twice. Retakes and placeholder credits stay apart. */
export function joinReprints(rows: readonly PlacedRow[]): PlacedRow[] {
  const dropped = new Set<PlacedRow>();
  const coded = rows.filter(({ code }) => code && !isPlaceholder(code));
  for (const attempts of groupBy(coded, ({ code }) =>
    code?.replace(/\W/g, "").toUpperCase(),
  ).values()) {
    if (attempts.length === 1) continue;
    joinShared(attempts, dropped);
    joinYearLong(attempts, dropped);
  }
  return rows.filter((row) => !dropped.has(row));
}
