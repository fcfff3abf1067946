import type { Placed } from "../order";
import { revise } from "./edit";

export const nextSortIndex = (records: readonly { sortIndex: number }[]) =>
  Math.min(
    records.reduce((next, record) => Math.max(next, record.sortIndex + 1), 0),
    Number.MAX_SAFE_INTEGER,
  );

/** Numbers `row` from `start` in steps of `step`, stopping at the first neighbour already clear. */
function shove<T extends Placed>(row: readonly T[], start: number, step: 1 | -1): [T, number][] {
  const places: [T, number][] = [];
  for (const record of row) {
    const sortIndex = start + places.length * step;
    if (places.length > 0 && (record.sortIndex - sortIndex) * step >= 0) break;
    places.push([record, sortIndex]);
  }
  return places;
}

/**
 * The records to save so that `moved` stands at `position` among `others`.
 * It makes room on whichever side disturbs fewer of them.
 */
export function placeAmong<T extends Placed>(
  others: readonly T[],
  moved: T,
  position: number,
  now: number,
): T[] {
  const above = others.slice(0, position);
  const below = others.slice(position);
  const down = shove([moved, ...below], (above.at(-1)?.sortIndex ?? -1) + 1, 1);
  const up = below[0] && shove([...above, moved].reverse(), below[0].sortIndex - 1, -1);
  const fewest = up && up.length < down.length ? up : down;

  return fewest.every(([, sortIndex]) => Number.isSafeInteger(sortIndex))
    ? fewest.map(([record, sortIndex]) => renumber(record, sortIndex, now))
    : [...above, moved, ...below].map((record, sortIndex) => renumber(record, sortIndex, now));
}

const renumber = <T extends Placed>(record: T, sortIndex: number, now: number) =>
  revise(record, { sortIndex } as Partial<T>, now);
