import { edited, planOf } from "../../../test/support/plans";
import { groupItems, semesterItems } from "../listItems";
import type { Plan } from "../records";
import { groupSections, semesterSections, type Section } from "../sections";
import { dropInGroups, dropInSemesters, stepCourse, stepGroup, stepSemester } from "./drops";
import { setHideTaken } from "./preferences";

const outlineOf = (sections: Section<{ id: string }>[]) =>
  sections
    .map(({ owner, courses }) => `${owner?.id ?? ""}(${courses.map(({ id }) => id).join(" ")})`)
    .join(" ");

describe("in Plan", () => {
  // In the list: 0 g1, 1 c1, 2 c2, 3 c3, 4 add, 5 g2, 6 add, 7 Ungrouped, 8 c4, 9 add.
  const PLAN = planOf({
    groups: [{}, {}],
    courses: [{ groupId: "g1" }, { groupId: "g1", grade: "A" }, { groupId: "g1" }, {}],
  });
  const HIDING = edited(PLAN, setHideTaken(true));
  const outline = (plan: Plan) => outlineOf(groupSections(plan));
  const dropped = (plan: Plan, from: number, to: number) =>
    outline(edited(plan, dropInGroups(groupItems(plan), from, to)));

  test.each([
    ["a course above the first heading", 3, 0, "g1(c3 c1 c2) g2() (c4)"],
    ["a course under “+ course”", 1, 4, "g1(c2 c3 c1) g2() (c4)"],
    ["a course into an empty group", 1, 5, "g1(c2 c3) g2(c1) (c4)"],
    ["a course under an empty group's “+ course”", 1, 6, "g1(c2 c3) g2(c1) (c4)"],
    ["the last ungrouped course into a group", 8, 2, "g1(c1 c4 c2 c3) g2()"],
    ["a group among its own courses", 0, 3, "g1(c1 c2 c3) g2() (c4)"],
    ["a group up into another", 5, 2, "g2() g1(c1 c2 c3) (c4)"],
    ["a group under Ungrouped", 0, 9, "g2() g1(c1 c2 c3) (c4)"],
  ])("dropping %s", (_, from, to, expected) => {
    expect(dropped(PLAN, from, to)).toBe(expected);
  });

  test("a drop or a step passes over hidden courses", () => {
    expect(dropped(HIDING, 1, 2)).toBe("g1(c2 c3 c1) g2() (c4)");
    expect(outline(edited(HIDING, stepCourse("c3", -1)))).toBe("g1(c3 c1 c2) g2() (c4)");
  });

  test("a drop or a step passes over shared courses, which come last", () => {
    // 0 g1, 1 c1, 2 c2, 3 c3 (shared), 4 add, 5 g2, 6 c3, 7 add.
    const plan = planOf({
      groups: [{}, {}],
      courses: [{ groupId: "g1" }, { groupId: "g1" }, { groupId: "g2", alsoGroupIds: ["g1"] }],
    });
    expect(new Set(groupItems(plan).map(({ key }) => key)).size).toBe(8);
    expect(dropped(plan, 1, 3)).toBe("g1(c2 c1 c3) g2(c3)");
    expect(dropped(plan, 6, 1)).toBe("g1(c3 c1 c2) g2()");
    expect(outline(edited(plan, stepCourse("c2", 1)))).toBe("g1(c1 c3) g2(c2 c3)");
  });

  test("steps cross into the next group, and stop at the ends of the plan", () => {
    expect(outline(edited(PLAN, stepCourse("c3", 1), stepCourse("c3", 1)))).toBe(
      "g1(c1 c2) g2() (c3 c4)",
    );
    expect(outline(edited(PLAN, stepCourse("c4", -1), stepCourse("c4", -1)))).toBe(
      "g1(c1 c2 c3 c4) g2()",
    );
    expect(
      edited(
        PLAN,
        stepCourse("c1", -1),
        stepCourse("c4", 1),
        stepGroup("g1", -1),
        stepGroup("g2", 1),
      ),
    ).toBe(PLAN);
  });
});

describe("in Semesters", () => {
  // 0 s1, 1 c1, 2 c2, 3 add, 4 s2, 5 add, 6 Unassigned, 7 c3, 8 add.
  const PLAN = planOf({
    semesters: [{}, {}],
    courses: [{ semesterId: "s1" }, { semesterId: "s1" }, {}],
  });
  const outline = (plan: Plan) => outlineOf(semesterSections(plan));
  const dropped = (from: number, to: number) =>
    edited(PLAN, dropInSemesters(semesterItems(PLAN), from, to));

  test.each([
    ["into an empty semester", 1, 4, "s1(c2) s2(c1) (c3)"],
    ["under Unassigned", 2, 7, "s1(c1) s2() (c2 c3)"],
    ["above the first heading", 7, 0, "s1(c1 c2 c3) s2()"],
  ])("dropping a course %s leaves Plan's order alone", (_, from, to, expected) => {
    expect(outline(dropped(from, to))).toBe(expected);
    expect(outlineOf(groupSections(dropped(from, to)))).toBe("(c1 c2 c3)");
  });

  test("a drop in the same semester changes nothing", () => {
    expect(dropped(1, 3)).toBe(PLAN);
  });

  test("steps run through the semesters to Unassigned, and stop at both ends", () => {
    expect(outline(edited(PLAN, stepSemester("c1", 1), stepSemester("c3", -1)))).toBe(
      "s1(c2) s2(c1 c3)",
    );
    expect(edited(PLAN, stepSemester("c1", -1), stepSemester("c3", 1))).toBe(PLAN);
  });
});
