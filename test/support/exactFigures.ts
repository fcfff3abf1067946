import type { Course, Plan } from "../../src/domain/records";

// The formulas of docs/calculations.md, word for word, in fractions of any size.
// It shares no code with the app's statistics.

type Fraction = [top: bigint, bottom: bigint];

function exactly(value: number): Fraction {
  const [whole, decimals = ""] = String(value).split(".");
  return [BigInt(whole + decimals), BigInt(`1${"0".repeat(decimals.length)}`)];
}

const sum = (terms: Fraction[]) =>
  terms.reduce<Fraction>(([a, b], [c, d]) => [a * d + c * b, b * d], [0n, 1n]);
const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];
const hundredthsOfRatio = ([a, b]: Fraction, [c, d]: Fraction) =>
  (200n * a * d + b * c) / (2n * b * c);
const hoursOf = (courses: Course[]) =>
  courses.reduce((total, course) => total + course.creditHours, 0);

export function exactFigures({ courses, groups, semesters, scale }: Plan) {
  const pointsOf = (course: Course) => scale.find(({ letter }) => letter === course.grade)?.points;

  function gpa(counts: (course: Course) => boolean) {
    const graded = courses.filter(
      (course) => course.status === "completed" && pointsOf(course) !== undefined && counts(course),
    );
    if (hoursOf(graded) === 0) return "—";
    const points = sum(
      graded.map((course) => times(exactly(pointsOf(course)!), exactly(course.creditHours))),
    );
    const hundredths = hundredthsOfRatio(points, exactly(hoursOf(graded)));
    return `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, "0")}`;
  }

  const gpaBy = (owners: readonly { id: string }[], field: "groupId" | "semesterId") =>
    Object.fromEntries(
      owners.map(({ id }) => [id, gpa((course) => course[field] === id && !course.excludeFromGpa)]),
    );

  const counted = courses.filter((course) => !course.isReplaced);
  const earned = counted.filter(
    (course) =>
      course.status === "completed" &&
      !/^[WF]$/i.test(course.grade ?? "") &&
      pointsOf(course) !== 0,
  );
  const listedIn = (id: string | null) =>
    hoursOf(counted.filter((course) => course.groupId === id));
  const plannedHours = groups.reduce(
    (total, { id, requiredHours }) => total + Math.max(requiredHours ?? 0, listedIn(id)),
    listedIn(null),
  );
  const completedHours = hoursOf(earned);
  const percent =
    plannedHours && Number(hundredthsOfRatio(exactly(completedHours), exactly(plannedHours)));
  const grades = courses.flatMap((course) => course.grade ?? []);

  return {
    gpa: gpa((course) => !course.excludeFromGpa),
    gpaWithTransfer: gpa((course) => !course.excludeFromGpa || course.isTransfer),
    completionPercent: Math.min(percent, completedHours < plannedHours ? 99 : 100),
    completedHours,
    plannedHours,
    completedCourses: earned.length,
    coursesInPlan: counted.length,
    distribution: Object.fromEntries(
      grades.map((grade) => [grade, grades.filter((other) => other === grade).length]),
    ),
    semesterGpa: gpaBy(semesters, "semesterId"),
    groupGpa: gpaBy(groups, "groupId"),
  };
}
