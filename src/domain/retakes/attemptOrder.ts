import { gradeOf, gradeTable, toThousandths, type GradeTable } from "../grades";
import { LIMITS } from "../limits";
import type { Course, Plan } from "../records";

const TOP = toThousandths(LIMITS.points);
const WITHOUT_LETTER = { completed: TOP + 1, in_progress: TOP + 2, planned: TOP + 3 };

/** Low grades first, then passes that have no letter, then what is unfinished. */
function rankOf(course: Course, grades: GradeTable): number {
  const grade = gradeOf(course, grades);
  if (grade?.standing === "noCredit") return grade.thousandths === null ? -1 : 0;
  return grade?.thousandths ?? WITHOUT_LETTER[course.status];
}

/** Orders attempts by semester, and by grade where one has none. The order of entry plays no part. */
export function attemptSorter({ semesters, scale }: Plan) {
  const places = new Map<string | null, number>(semesters.map(({ id }, at) => [id, at]));
  const placeOf = (course: Course) => places.get(course.semesterId) ?? 0;
  const byResult = (a: Course, b: Course) =>
    rankOf(a, gradeTable(scale)) - rankOf(b, gradeTable(scale)) ||
    a.creditHours - b.creditHours ||
    Number(b.isTransfer) - Number(a.isTransfer);

  return (attempts: Course[]): Course[] => {
    if (attempts.length === 1) return attempts;
    const placed = attempts
      .filter((attempt) => attempt.semesterId !== null)
      .sort((a, b) => placeOf(a) - placeOf(b) || byResult(a, b));
    const unplaced = attempts
      .filter((attempt) => attempt.semesterId === null)
      .sort(byResult)
      .reverse();

    // A merge, since no one comparison of the two kinds is transitive.
    const merged: Course[] = [];
    for (const attempt of placed) {
      while (byResult(unplaced.at(-1) ?? attempt, attempt) < 0) merged.push(...unplaced.splice(-1));
      merged.push(attempt);
    }
    return [...merged, ...unplaced.reverse()];
  };
}
