/** Past this many rows of one name, trying every pairing would cost more than the plan's size. */
const MOST_ROWS = 20;

/**
 * A pairing that gives each row a course of its own that `holds` it, if there is one.
 * A row whose course is taken asks that course's row to move on, and so on down the line.
 */
export function pairAll<Row, Stored>(
  rows: readonly Row[],
  courses: readonly Stored[],
  holds: (course: Stored, row: Row) => boolean,
): Map<Stored, Row> | undefined {
  if (rows.length > MOST_ROWS) return undefined;
  const pairs = new Map<Stored, Row>();

  const place = (row: Row, asked: Set<Stored>): boolean =>
    courses.some((course) => {
      if (asked.has(course) || !holds(course, row)) return false;
      asked.add(course);
      const other = pairs.get(course);
      if (other && !place(other, asked)) return false;
      pairs.set(course, row);
      return true;
    });

  return rows.every((row) => place(row, new Set())) ? pairs : undefined;
}
