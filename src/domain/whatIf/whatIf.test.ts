import * as fc from "fast-check";
import { anyPlan, nth } from "../../../test/support/arbitraries";
import { casePlan } from "../../../test/support/cases";
import { exactFigures } from "../../../test/support/exactFigures";
import { edited, planOf, type Sketch } from "../../../test/support/plans";
import { setResult } from "../edits/courses";
import { gradeTable } from "../grades";
import type { Plan } from "../records";
import { settled } from "../retakes/settled";
import { formatGpa, toHours } from "../statistics/figures";
import { computeStatistics } from "../statistics/statistics";
import { answerGoal, formatBesideGoal, scaleTop, steppedGoal, verdictOn } from "./goal";
import { replaceableAttempts } from "./replacing";
import { stretchesOf } from "./stretches";
import { stillTried, withTriedGrades } from "./trial";

const stretches = (plan: Plan, ...replacing: string[]) =>
  stretchesOf(plan, computeStatistics(plan), new Set(replacing));

const answers = (plan: Plan, goal: number, ...replacing: string[]) =>
  Object.values(stretches(plan, ...replacing)).map((stretch) => answerGoal(goal, stretch, plan));

const needed = (average: number) => ({ kind: "needed", average });

function triedGpa(plan: Plan, letters: Record<string, string>, ...replacing: string[]) {
  const tried = withTriedGrades(plan, new Map(Object.entries(letters)), new Set(replacing));
  return formatGpa(computeStatistics(tried).gpa, plan.preferences);
}

const enter = (id: string, grade: string, replaces = false) =>
  settled(
    setResult(id, { status: "completed", grade }),
    ({ kind }) => kind === "countOnce" || replaces,
  );

const UNDERWAY = { status: "in_progress" } as const;

describe("the hours that a goal is worked out over", () => {
  test.each<[string, Sketch, number[]]>([
    [
      "this term takes Now's unfinished courses, and those in progress with no semester",
      {
        semesters: [{}, {}],
        courses: [
          { semesterId: "s1", grade: "A" },
          { semesterId: "s1", ...UNDERWAY, creditHours: 0.5 },
          { semesterId: "s1", creditHours: 1 },
          { ...UNDERWAY, creditHours: 2 },
          { creditHours: 4 },
          { semesterId: "s2", creditHours: 8 },
        ],
      },
      [3.5, 15.5],
    ],
    [
      "excluded courses are in neither",
      {
        courses: [
          UNDERWAY,
          { ...UNDERWAY, excludeFromGpa: true },
          { grade: "F", excludeFromGpa: true },
          { grade: "A", excludeFromGpa: true },
        ],
      },
      [3, 3],
    ],
    [
      "hours to retake and to choose are left, and options are not",
      {
        groups: [{ requiredHours: 6, isMenu: true }],
        courses: [
          { grade: "F", creditHours: 4 },
          { groupId: "g1" },
          { groupId: "g1", excludeFromGpa: true },
        ],
      },
      [0, 10],
    ],
    [
      "so are the degree's own",
      { courses: [{ grade: "A" }], preferences: { degreeHours: 120 } },
      [0, 117],
    ],
  ])("%s", (_, sketch, hours) => {
    const both = Object.values(stretches(planOf(sketch)));
    expect(both.map(({ halfHours }) => toHours(halfHours))).toEqual(hours);
  });
});

describe("a goal's answers", () => {
  test("the junior keeps 3.50 with 2.86 this term, or 3.23 over all the hours left", () => {
    expect(answers(casePlan("junior-with-goal"), 3500)).toEqual([needed(2860), needed(3230)]);
  });

  test.each([
    [2000, { kind: "safe" }],
    [2001, needed(10)],
    [4000, needed(4000)],
    [4001, { kind: "outOfReach", best: { weighted: 48000, halfHours: 12 } }],
  ])("after an A, with as many hours to go, %d gives %j", (goal, answer) => {
    expect(answers(planOf({ courses: [{ grade: "A" }, UNDERWAY] }), goal)[0]).toEqual(answer);
  });

  test("the scale's own bottom and top are the bounds, to the last digit", () => {
    const plan = planOf({
      scale: [
        ["A+", 4.333],
        ["D", 1],
      ],
      courses: [UNDERWAY],
    });
    expect(answers(plan, 1000)[0]).toEqual({ kind: "safe" });
    expect(answers(plan, 4331)[0]).toEqual(needed(4333));
  });

  test("the average needed reaches the goal, and a last digit less does not", () => {
    const kinds = new Set<string>();
    fc.assert(
      fc.property(anyPlan, fc.nat(), (plan, pick) => {
        const goal = 10 + (pick % (scaleTop(plan) + 1));
        const points = plan.scale.map((entry) => Math.round(entry.points * 1000));
        for (const { gpa, halfHours } of Object.values(stretches(plan))) {
          const reaches = (average: number) =>
            gpa.weighted + average * halfHours >= goal * (gpa.halfHours + halfHours);
          const answer = answerGoal(goal, { gpa, halfHours }, plan);
          kinds.add(answer.kind);
          if (halfHours === 0) continue;
          expect(answer.kind === "safe").toBe(points.every(reaches));
          expect(answer.kind === "outOfReach").toBe(!points.some(reaches));
          if (answer.kind !== "needed") continue;
          const less = answer.average - (plan.preferences.gpaDecimals === 2 ? 10 : 1);
          expect([reaches(answer.average), reaches(less)]).toEqual([true, false]);
        }
      }),
      { numRuns: 200 },
    );
    expect(kinds.size).toBe(4);
  });

  test.each([
    [3835, "met", "3.84"],
    [3840, "justShort", "3.835"],
    [3841, "short", "3.84"],
  ])("an exact 3.835 against %d is %s, and reads %s", (goal, verdict, written) => {
    const plan = casePlan("exact-half");
    const { gpa } = computeStatistics(plan);
    expect(verdictOn(gpa, goal, plan.preferences)).toBe(verdict);
    expect(formatBesideGoal(gpa, goal, plan.preferences)).toBe(written);
  });

  test.each([
    [3.5, "junior", [3450, 3550]],
    [3.333, "junior", [3300, 3350]],
    [null, "junior", [3600, 3650]],
    [null, "nothing-graded", [3000, 3000]],
    [0.05, "junior", [10, 100]],
    [9, "junior", [4000, 4000]],
  ])("a goal of %s in %s steps down and up to %j", (goalGpa, name, steps) => {
    const plan = casePlan(name);
    const school = { ...plan, preferences: { ...plan.preferences, goalGpa } };
    const { gpa } = computeStatistics(plan);
    expect([steppedGoal(school, gpa, -1), steppedGoal(school, gpa, 1)]).toEqual(steps);
  });
});

describe("tried grades", () => {
  test("a 3-hour A, with a 3-hour course tried as A-, shows 3.84", () => {
    expect(triedGpa(planOf({ courses: [{ grade: "A" }, UNDERWAY] }), { c2: "A-" })).toBe("3.84");
  });

  test("one lapses once its course is completed or gone, or its letter has left the scale", () => {
    const plan = planOf({ courses: [{ grade: "A" }, UNDERWAY, UNDERWAY] });
    const letters = new Map(Object.entries({ c1: "F", c2: "B", c3: "AB", gone: "C" }));
    expect([...stillTried(plan, letters)]).toEqual([["c2", "B"]]);
  });

  test("they give the GPA that entering them does, and leave the plan as it was", () => {
    fc.assert(
      fc.property(anyPlan, fc.array(fc.nat(), { minLength: 1 }), (plan, picks) => {
        const before = JSON.stringify(plan);
        const all = [...gradeTable(plan.scale).keys()];
        const tried = plan.courses
          .filter(({ status }) => status !== "completed")
          .slice(0, picks.length)
          .map(({ id }, at) => [id, nth(all, picks[at])] as const);
        const entered = edited(plan, ...tried.map(([id, grade]) => enter(id, grade)));
        expect(triedGpa(plan, Object.fromEntries(tried))).toBe(exactFigures(entered).gpa);
        expect(JSON.stringify(plan)).toBe(before);
      }),
    );
  });
});

describe("a retake that will replace the old grade", () => {
  const retaking = (old: object = { isReplaced: true }, retake: object = { semesterId: "s2" }) =>
    planOf({
      semesters: [{}, {}, {}],
      courses: [
        { code: "MATH 101", semesterId: "s1", creditHours: 4, grade: "F", ...old },
        { code: "MATH 101", creditHours: 4, ...retake },
        { semesterId: "s1", grade: "A" },
        { semesterId: "s2", ...UNDERWAY },
      ],
    });

  test("takes it out of the tried GPA, once the retake has a letter", () => {
    expect(triedGpa(retaking(), { c2: "B" })).toBe("2.18");
    expect(triedGpa(retaking(), { c2: "B" }, "c2")).toBe("3.43");
    expect(triedGpa(retaking({}), { c2: "B" }, "c2")).toBe("3.43");
    expect(triedGpa(retaking(), { c2: "W" }, "c2")).toBe("1.71");
    expect(triedGpa(retaking(), { c4: "A" }, "c2")).toBe("2.40");
  });

  test("gives the GPA that entering the grade and answering the same does", () => {
    const anyGrade = fc.constantFrom(...gradeTable(retaking().scale).keys());
    fc.assert(
      fc.property(anyGrade, anyGrade, fc.boolean(), (old, grade, replaces) => {
        const plan = retaking({ grade: old, isReplaced: true });
        const tried = triedGpa(plan, { c2: grade }, ...(replaces ? ["c2"] : []));
        expect(tried).toBe(exactFigures(edited(plan, enter("c2", grade, replaces))).gpa);
      }),
    );
  });

  test("changes both answers, or only the second where it is in a later term", () => {
    expect(answers(retaking(), 2500)).toEqual([needed(3290), needed(3290)]);
    expect(answers(retaking(), 2500, "c2")).toEqual([needed(1860), needed(1860)]);
    const later = retaking(undefined, { semesterId: "s3" });
    expect(answers(later, 2000, "c2")).toEqual([needed(2670), needed(1150)]);
  });

  test.each([
    ["a marked pass", { grade: "B", isReplaced: true }, ["c2"]],
    ["an unmarked poor grade", { grade: "D" }, ["c2"]],
    ["a pass that counts each term", { grade: "A" }, []],
    ["a W", { grade: "W", isReplaced: true }, []],
    ["an excluded F", { isReplaced: true, excludeFromGpa: true }, []],
  ])("after %s, %j, the switch is on %j", (_, old, ids) => {
    expect([...replaceableAttempts(retaking(old)).keys()]).toEqual(ids);
  });
});
