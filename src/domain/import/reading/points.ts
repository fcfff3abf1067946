import { letterKey } from "../../grades";
import { LIMITS } from "../../limits";
import type { ScaleEntryDraft } from "../../records";
import { commonest, groupBy, shareOf } from "./counting";
import type { ListedCourse } from "./listedCourses";
import { roughPoints } from "./marks";

interface Scored {
  course: ListedCourse;
  letter: string;
  hours: number;
  points: number;
  rough: number;
}

/** Points may be printed with one decimal: three hours of 3.67 as 11.0. */
const gives = (worth: number, { hours, points }: Scored, leeway = 0.051) =>
  Math.abs(worth * hours - points) < leeway;

/** The plainest worth that gives a row's points. */
function worthIn(row: Scored): number {
  const exact = row.points / row.hours;
  const roundings = [1, 2, 3].map((decimals) => Number(exact.toFixed(decimals)));
  return roundings.find((worth) => gives(worth, row, 0.0006)) ?? Number(exact.toFixed(3));
}

function scoredRows(courses: readonly ListedCourse[]): Scored[] {
  return courses.flatMap((course) => {
    const { grade, hours, points } = course;
    const rough = roughPoints(grade ?? "");
    if (!grade || !hours || points === null || rough === null) return [];
    return course.isTransfer || course.isExcluded
      ? []
      : { course, letter: letterKey(grade), hours, points, rough };
  });
}

/**
 * Finds what each letter is worth from the printed points, and marks the rows that disagree.
 * Drops the points where their column proves to be something else, such as the hours earned.
 */
export function checkPoints(courses: readonly ListedCourse[]): ScaleEntryDraft[] {
  const printed = scoredRows(courses);
  const passed = printed.filter((row) => row.rough > 0 && row.points > 0);
  const isNear = (worth: number, row: Scored) => Math.abs(worth - row.rough) < 0.36;
  const asTotal = shareOf(passed, (row) => isNear(row.points / row.hours, row));
  const asWorth = shareOf(passed, (row) => isNear(row.points, row));
  const asOther = shareOf(passed, (row) => row.points === row.hours || row.points > 12 * row.hours);
  if (passed.length === 0 || (asOther > 0.5 && asOther >= asWorth)) {
    for (const course of courses) course.points = null;
    return [];
  }

  const rows =
    asWorth > Math.max(asTotal, 0.5)
      ? printed.map((row) => ({ ...row, points: row.points * row.hours }))
      : printed;
  const scale = [...groupBy(rows, (row) => row.letter)].flatMap(([letter, alike]) => {
    const worth = commonest(alike.filter((row) => row.points > 0 || row.rough === 0).map(worthIn));
    const isOdd = (row: Scored) =>
      worth === undefined || !gives(worth, row) || (asTotal > 0.7 && !isNear(worth, row));
    const odd = alike.filter(isOdd);
    for (const { course, points } of odd) {
      if (course.isRepeat && points === 0) course.isExcluded = true;
      else course.doubts.push("pointsDisagree");
    }
    return worth !== undefined && worth <= LIMITS.points && odd.length < alike.length
      ? { letter, points: worth }
      : [];
  });
  return scale.sort((a, b) => b.points - a.points);
}
