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
const unitsOfRatio = ([a, b]: Fraction, [c, d]: Fraction, perOne: bigint, cuts = false) =>
  (2n * perOne * a * d + (cuts ? 0n : b * c)) / (2n * b * c);
const hoursOf = (courses: Course[]) =>
  courses.reduce((total, course) => total + course.creditHours, 0);

export function exactFigures({ courses, groups, semesters, scale, preferences }: Plan) {
  const { gpaDecimals, gpaRounding, degreeHours } = preferences;
  const isIn = (course: Course, id: string) =>
    course.groupId === id || course.alsoGroupIds.includes(id);
  const pointsOf = (course: Course) => scale.find(({ letter }) => letter === course.grade)?.points;

  function gpa(counts: (course: Course) => boolean) {
    const graded = courses.filter(
      (course) => course.status === "completed" && pointsOf(course) !== undefined && counts(course),
    );
    if (hoursOf(graded) === 0) return "—";
    const points = sum(
      graded.map((course) => times(exactly(pointsOf(course)!), exactly(course.creditHours))),
    );
    const one = gpaDecimals === 3 ? 1000n : 100n;
    const units = unitsOfRatio(points, exactly(hoursOf(graded)), one, gpaRounding === "cut");
    return `${units / one}.${String(units % one).padStart(gpaDecimals, "0")}`;
  }

  const gpaBy = (owners: readonly { id: string }[], holds: typeof isIn) =>
    Object.fromEntries(
      owners.map(({ id }) => [id, gpa((course) => holds(course, id) && !course.excludeFromGpa)]),
    );

  const isOption = (course: Course) =>
    course.status === "planned" &&
    !course.semesterId &&
    course.groupId &&
    groups.every((group) => group.isMenu || !isIn(course, group.id));
  const counted = courses.filter((course) => !course.isReplaced && !isOption(course));
  const earned = counted.filter(
    (course) =>
      course.status === "completed" &&
      !/^[WF]$/i.test(course.grade ?? "") &&
      pointsOf(course) !== 0,
  );
  const listedIn = (id: string) => hoursOf(counted.filter((course) => isIn(course, id)));
  const plannedHours = Math.max(
    degreeHours ?? 0,
    groups.reduce(
      (total, { id, requiredHours }) => total + Math.max((requiredHours ?? 0) - listedIn(id), 0),
      hoursOf(counted),
    ),
  );
  const completedHours = hoursOf(earned);
  const percent =
    plannedHours && Number(unitsOfRatio(exactly(completedHours), exactly(plannedHours), 100n));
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
    semesterGpa: gpaBy(semesters, (course, id) => course.semesterId === id),
    groupGpa: gpaBy(groups, isIn),
  };
}
