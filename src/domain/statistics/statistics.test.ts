import * as fc from "fast-check";
import { anyPlan, nth } from "../../../test/support/arbitraries";
import { casePlan, EXPECTED } from "../../../test/support/cases";
import { exactFigures } from "../../../test/support/exactFigures";
import { planOf, type Sketch } from "../../../test/support/plans";
import { gradeTable } from "../grades";
import { groupsOf, inGroups } from "../membership";
import type { Plan } from "../records";
import { formatGpa, formatGradePoints, formatPoints, toHours } from "./figures";
import { computeStatistics } from "./statistics";
import { addTo, emptyTally } from "./tally";

function figuresOf(plan: Plan) {
  const all = computeStatistics(plan);
  const gpas = (table: "groups" | "semesters") =>
    Object.fromEntries(
      plan[table].map(({ id }) => [id, formatGpa(all[table].get(id)!.gpa, plan.preferences)]),
    );
  return {
    gpa: formatGpa(all.gpa, plan.preferences),
    gpaWithTransfer: formatGpa(all.gpaWithTransfer, plan.preferences),
    completionPercent: all.completionPercent,
    completedHours: toHours(all.completed.halfHours),
    plannedHours: toHours(all.degree.halfHours),
    completedCourses: all.completed.courses,
    coursesInPlan: all.degree.courses,
    distribution: Object.fromEntries(
      all.distribution
        .filter(({ count }) => count)
        .map(({ grade, count }) => [grade.letter, count]),
    ),
    semesterGpa: gpas("semesters"),
    groupGpa: gpas("groups"),
  };
}

test.each(Object.keys(EXPECTED))("%s gives its expected figures", (name) => {
  const expected = { ...EXPECTED[name], goalThisTerm: undefined, goalAllHours: undefined };
  expect(figuresOf(casePlan(name))).toEqual(expected);
  expect(exactFigures(casePlan(name))).toEqual(expected);
});

test("any plan's figures equal an independent calculation in exact fractions", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => void expect(figuresOf(plan)).toEqual(exactFigures(plan))),
    { numRuns: 500 },
  );
});

test("every pair of default grades rounds as exact fractions do, ties included", () => {
  const letters = planOf({}).scale.map(({ letter }) => letter);
  for (const first of letters) {
    for (const second of letters) {
      for (const creditHours of [1, 3, 4.5, 5]) {
        const plan = planOf({ courses: [{ grade: first }, { grade: second, creditHours }] });
        expect(figuresOf(plan).gpa).toBe(exactFigures(plan).gpa);
      }
    }
  }
});

test("with nothing shared, the breakdown's semesters and groups each add up to the total", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const courses = plan.courses.map((course) => ({ ...course, alsoGroupIds: [] }));
      const { gpa, groups, semesters } = computeStatistics({ ...plan, courses });
      const sum = emptyTally();
      for (const group of groups.values()) addTo(sum, group.gpa);
      expect(sum).toEqual(gpa);
      expect(semesters.get(null)?.cumulative).toEqual(gpa);
    }),
  );
});

test("sharing a course never changes a GPA of the whole plan, or what is completed", () => {
  const whole = (plan: Plan) => {
    const { gpa, gpaWithTransfer, completed, distribution } = computeStatistics(plan);
    return { gpa, gpaWithTransfer, completed, distribution };
  };
  fc.assert(
    fc.property(anyPlan, fc.array(fc.nat(), { minLength: 1 }), (plan, picks) => {
      fc.pre(plan.groups.length > 1);
      const courses = plan.courses.map((course, at) => ({
        ...course,
        ...inGroups([...groupsOf(course), nth(plan.groups, nth(picks, at)).id]),
      }));
      expect(whole({ ...plan, courses })).toEqual(whole(plan));
    }),
  );
});

test("the degree's hours are those of each stage, and those still to choose", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const { degree, progress, toChooseHalfHours } = computeStatistics(plan);
      const parts = [...Object.values(progress), toChooseHalfHours];
      expect(parts.reduce((sum, part) => sum + part)).toBe(degree.halfHours);
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test.each<[string, Sketch, object]>([
  ["an empty plan has no GPA and is 0% complete", {}, { gpa: "—", completionPercent: 0 }],
  [
    "a course completed without a grade earns hours, and no GPA",
    { courses: [{ status: "completed" }] },
    { gpa: "—", completedHours: 3, completedCourses: 1 },
  ],
  [
    "an F earns nothing even where it is worth points",
    {
      scale: [
        ["A", 4],
        ["F", 1],
      ],
      courses: [{ grade: "F" }],
    },
    { gpa: "1.00", completedHours: 0 },
  ],
  [
    "an excluded course that is not transfer credit is in neither GPA",
    { courses: [{ grade: "A" }, { grade: "C", excludeFromGpa: true }] },
    { gpa: "4.00", gpaWithTransfer: "4.00", distribution: { A: 1, C: 1 } },
  ],
  [
    "completion rounds half up",
    { groups: [{ requiredHours: 8 }], courses: [{ grade: "A", creditHours: 1, groupId: "g1" }] },
    { completionPercent: 13 },
  ],
  [
    "one group's extra hours don't fill another",
    {
      groups: [{ requiredHours: 3 }, { requiredHours: 6 }],
      courses: [{ grade: "A", creditHours: 9, groupId: "g1" }],
    },
    { plannedHours: 15, completionPercent: 60 },
  ],
])("%s", (_, sketch, figures) => {
  expect(figuresOf(planOf(sketch))).toMatchObject(figures);
});

test("only a no-credit course that isn't marked retaken is still owed", () => {
  const { toRetake } = computeStatistics(
    planOf({
      courses: [{ grade: "W" }, { grade: "F", isReplaced: true }, { grade: "D" }, { grade: "F" }],
    }),
  );
  expect(toRetake.map(({ id }) => id)).toEqual(["c1", "c4"]);
});

test("the junior's other figures match the design pictures", () => {
  const { gpa, inProgress, planned, semesters, groups } = computeStatistics(casePlan("junior"));
  expect([formatGradePoints(gpa), toHours(gpa.halfHours)]).toEqual(["276.35", 76]);
  expect([inProgress, planned]).toEqual([
    { courses: 5, halfHours: 32 },
    { courses: 7, halfHours: 42 },
  ]);
  expect(formatGpa(semesters.get("s25")!.cumulative, casePlan("junior").preferences)).toBe("3.39");
  expect(toHours(semesters.get("s25")!.halfHours)).toBe(18);
  expect(toHours(groups.get("math")!.progress.completed)).toBe(18);
});

test("points show two decimals, or three where they have them", () => {
  expect([0, 5, 670, 3666, 3700, 10000].map(formatPoints)).toEqual([
    "0.00",
    "0.005",
    "0.67",
    "3.666",
    "3.70",
    "10.00",
  ]);
});

test("a grade stands high from 84% of the top points, and in the middle from 60%", () => {
  const { scale } = planOf({
    scale: [
      ["A", 5],
      ["B", 4.2],
      ["C", 4.199],
      ["D", 3],
      ["E", 2.999],
      ["X", 0],
    ],
  });
  expect([...gradeTable(scale).values()].map(({ standing }) => standing).join(" ")).toBe(
    "high high middle middle low noCredit low noCredit",
  );
});
