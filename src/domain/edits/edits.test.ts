import * as fc from "fast-check";
import { anyPlan, nth } from "../../../test/support/arbitraries";
import { attempt, courseDraft, edited, planOf } from "../../../test/support/plans";
import { changesBetween, touchesRecords } from "../changes";
import { LIMITS } from "../limits";
import { TERMS, type Plan } from "../records";
import { groupSections, semesterSections } from "../sections";
import { proposeSemester } from "../semesters";
import { moveCourse, saveCourse } from "./courses";
import { deleteGroup, moveGroup, saveGroup } from "./groups";
import { deleteLetter, resetScale, saveLetter } from "./scale";
import { deleteSemester, saveSemester } from "./semesters";

const ids = (records: readonly { id: string }[]) => records.map(({ id }) => id);
const letters = (plan: Plan) => plan.scale.map(({ letter }) => letter).join(" ");

describe("moving", () => {
  test("a course lands where it was put, and every other keeps its order", () => {
    fc.assert(
      fc.property(anyPlan, fc.nat(), fc.nat(), fc.nat(), (plan, which, where, after) => {
        fc.pre(plan.courses.length > 0);
        const { id } = nth(plan.courses, which);
        const groupId = nth([...ids(plan.groups), null], where);
        const members = (of: Plan, group: string | null) =>
          ids(of.courses.filter((course) => course.groupId === group));
        const others = (of: Plan, group: string | null) =>
          members(of, group).filter((other) => other !== id);
        const afterId = nth([null, ...others(plan, groupId)], after);

        const next = edited(plan, moveCourse(id, { groupId, afterId }));
        const order = members(next, groupId);
        expect(order).toContain(id);
        expect(order[order.indexOf(id) - 1] ?? null).toBe(afterId);
        for (const group of [...ids(plan.groups), null])
          expect(others(next, group)).toEqual(others(plan, group));
      }),
      { numRuns: 300 },
    );
  });

  test("a short move, or one to either end, writes few rows of a long group", () => {
    const plan = planOf({ courses: Array(1000).fill({}) });
    const written = (afterId: string | null) =>
      changesBetween(plan, edited(plan, moveCourse("c500", { groupId: null, afterId }))).courses
        .save.length;
    expect(["c502", "c497", null, "c1000", "c499"].map(written)).toEqual([3, 3, 1, 1, 0]);
  });

  test("a group moves without a write to its courses", () => {
    const plan = planOf({ groups: [{}, {}, {}], courses: [{ groupId: "g1" }] });
    const next = edited(plan, moveGroup("g1", 1));
    expect(ids(next.groups)).toEqual(["g2", "g1", "g3"]);
    expect(next.courses).toBe(plan.courses);
  });

  test("a course that changes group in its form goes to the end of that group", () => {
    const plan = planOf({ groups: [{}], courses: [{}, { groupId: "g1" }] });
    expect(ids(edited(plan, saveCourse(courseDraft({ groupId: "g1" }), "c1")).courses)).toEqual([
      "c2",
      "c1",
    ]);
  });
});

describe("deleting", () => {
  const plan = planOf({
    groups: [{}, {}],
    semesters: [{}],
    courses: [{ groupId: "g1", semesterId: "s1" }],
  });
  const owners = (sections: { owner: { id: string } | null }[]) =>
    sections.map(({ owner }) => owner?.id ?? null);

  test("a group deletes its courses or leaves them in Ungrouped, which comes last", () => {
    expect(owners(groupSections(edited(plan, deleteGroup("g1", "delete"))))).toEqual(["g2"]);
    expect(owners(groupSections(edited(plan, deleteGroup("g1", "ungroup"))))).toEqual(["g2", null]);
  });

  test("a semester leaves its courses in Unassigned", () => {
    expect(owners(semesterSections(plan))).toEqual(["s1"]);
    expect(owners(semesterSections(edited(plan, deleteSemester("s1"))))).toEqual([null]);
  });

  test.each([{ groupId: "x" }, { semesterId: "x" }, { grade: "X" }])(
    "a course can't refer to %j",
    (fields) => {
      expect(attempt(plan, saveCourse(courseDraft(fields)))).toEqual({ refused: "gone" });
    },
  );
});

describe("semesters", () => {
  test("run Winter, Spring, Summer, Fall, Other within a year", () => {
    const saves = [...TERMS].sort().map((term) => saveSemester({ term, year: 2026, label: null }));
    expect(
      edited(planOf({}), ...saves).semesters.map(({ term, sortKey }) => `${term} ${sortKey}`),
    ).toEqual(["winter 20260", "spring 20261", "summer 20262", "fall 20263", "other 20264"]);
  });

  test("may share a term and year only with labels that differ by more than case", () => {
    const plan = planOf({ semesters: [{ label: "Session A" }] });
    const labelled = (label: string | null, id?: string) =>
      saveSemester({ term: "fall", year: 2024, label }, id);
    expect(attempt(plan, labelled("SESSION a"))).toEqual({ refused: "repeatedSemester" });
    expect(
      edited(plan, labelled("session a", "s1"), labelled(null), labelled("Session B")).semesters,
    ).toHaveLength(3);
  });

  test.each([
    ["winter", "spring", 2024],
    ["spring", "fall", 2024],
    ["summer", "fall", 2024],
    ["fall", "spring", 2025],
    ["other", "spring", 2025],
  ] as const)("after %s 2024 comes %s %i", (last, term, year) => {
    expect(
      proposeSemester(planOf({ semesters: [{ term: last }] }).semesters, new Date()),
    ).toMatchObject({ term, year });
  });

  test.each([
    [0, "spring"],
    [4, "spring"],
    [5, "summer"],
    [7, "fall"],
    [11, "fall"],
  ])("the first, in month %i, is %s", (month, term) => {
    expect(proposeSemester([], new Date(2027, month, 15))).toMatchObject({ term, year: 2027 });
  });
});

describe("the scale", () => {
  const plan = planOf({
    scale: [
      ["A", 4],
      ["AB", 3.5],
      ["b", 3],
      ["E", 0],
    ],
    courses: ["AB", "AB", "b", "E", "P"].map((grade) => ({ grade })),
  });

  test("keeps the order of points, with ties in order of entry", () => {
    expect(
      letters(
        edited(
          plan,
          saveLetter({ letter: "A+", points: 4 }),
          saveLetter({ letter: "S", points: 5 }),
        ),
      ),
    ).toBe("S A A+ AB b E");
  });

  test("refuses a letter that it has in another case", () => {
    expect(attempt(plan, saveLetter({ letter: "ab", points: 1 }))).toEqual({
      refused: "repeatedLetter",
    });
  });

  test("regrades a renamed letter's courses, and counts its versions", () => {
    const rename = saveLetter({ letter: "A-", points: 3.5 }, "e2");
    const next = edited(plan, rename, rename, deleteLetter("e1"));
    expect(next.courses.map(({ grade }) => grade)).toEqual(["A-", "A-", "b", "E", "P"]);
    expect(next.preferences.scaleVersion).toBe(3);
  });

  test("keeps a letter in use, and its last letter", () => {
    expect(attempt(plan, deleteLetter("e2"))).toEqual({
      refused: "lettersInUse",
      letters: ["AB"],
      courses: plan.courses.slice(0, 2),
    });
    expect(attempt(planOf({ scale: [["A", 4]] }), deleteLetter("e1"))).toEqual({
      refused: "lastLetter",
    });
  });

  test("resets only once no course has a letter that the default lacks", () => {
    expect(attempt(plan, resetScale)).toMatchObject({
      letters: ["AB", "E"],
      courses: { length: 3 },
    });
    const reset = edited({ ...plan, courses: [plan.courses[2]] }, resetScale);
    expect(letters(reset)).toBe("A A- B+ B B- C+ C C- D+ D D- F");
    expect(reset.courses[0].grade).toBe("B");
  });
});

test.each([
  ["groups", saveGroup({ name: "One more", requiredHours: null })],
  ["semesters", saveSemester({ term: "winter", year: 1999, label: null })],
  ["courses", saveCourse(courseDraft())],
  ["scale", saveLetter({ letter: "Z", points: 1 })],
] as const)("a plan takes %s up to its limit", (table, addOne) => {
  const small = planOf({ groups: [{}], semesters: [{}], courses: [{}] });
  const records = Array.from({ length: LIMITS[table] - 1 }, (_, at) => ({
    ...small[table][0],
    id: `x${at}`,
  }));
  expect(attempt(edited({ ...small, [table]: records }, addOne), addOne)).toEqual({
    refused: "full",
    table,
  });
});

test("saving a record as it is changes nothing", () => {
  const plan = planOf({ groups: [{}], semesters: [{}], courses: [{}] });
  const next = edited(
    plan,
    saveGroup(plan.groups[0], "g1"),
    saveSemester(plan.semesters[0], "s1"),
    saveCourse(plan.courses[0], "c1"),
  );
  expect(touchesRecords(changesBetween(plan, next))).toBe(false);
});
