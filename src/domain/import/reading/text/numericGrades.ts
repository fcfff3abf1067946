import { commonest, shareOf } from "../counting";
import { CONTACT_HOURS, GRADE_AFTER_HOURS, GRADE_BEFORE_HOURS, GRADES } from "../vocabulary";
import type { TokenOf } from "../words/tokens";

const TOP_OF_SCALE = 4.33;

/** Where grades are numbers, which of a row's amounts could be the grade. `lines` is the text between the rows. */
export function gradeColumnsOf(rows: readonly TokenOf<"amount">[][], lines: string): number[] {
  const count = commonest(rows.map((row) => row.length).filter((length) => length > 1)) ?? 0;
  const full = rows.filter((row) => row.length === count);
  const values = full.map((row) => row.map(({ value }) => value));
  const columns = Array.from({ length: count }, (_, at) => at);
  const share = (at: number, test: (value: number, row: number[]) => boolean) =>
    shareOf(values, (row) => test(row[at] ?? 0, row));

  const percent = columns.find((at) => share(at, (value) => value >= 45 && value <= 100) > 0.5);
  if (percent !== undefined) return [percent];
  if (CONTACT_HOURS.test(lines)) return [];

  const decimal = columns.filter((at) => full.some((row) => row[at]?.decimals));
  const onScale = decimal.filter((at) => share(at, (value) => value <= TOP_OF_SCALE) === 1);
  const unlikeHours = onScale.find((at) => share(at, (value) => value % 0.25 !== 0) > 0);
  const isUsual = full.length > rows.length / 2;
  if (!GRADES.test(lines) && !(isUsual && (unlikeHours !== undefined || decimal.length === 1)))
    return [];

  // The hours earned are mostly those attempted, or none.
  const isOwn = (value: number, row: number[]) =>
    value > 0 && row.filter(Boolean).length > 1 && row.indexOf(value) === row.lastIndexOf(value);
  const likely = onScale.filter((at) => share(at, isOwn) > (at === unlikeHours ? 0 : 0.3));
  if (unlikeHours !== undefined && likely.includes(unlikeHours)) return [unlikeHours];
  if (GRADE_AFTER_HOURS.test(lines)) return likely.filter((at) => at > 0).slice(0, 1);
  return likely.slice(0, GRADE_BEFORE_HOURS.test(lines) ? 1 : 2);
}
