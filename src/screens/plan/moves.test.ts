import { edited, planOf } from "../../../test/support/plans";
import { setHideTaken } from "../../domain/edits/preferences";
import type { Plan } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import { computeStatistics } from "../../domain/statistics/statistics";
import { dropEdit, stepCourse, stepGroup } from "./moves";
import { planRows } from "./planRows";

// In the list: 0 g1, 1 c1, 2 c2, 3 c3, 4 add, 5 g2, 6 add, 7 Ungrouped, 8 c4, 9 add.
const PLAN = planOf({
  groups: [{}, {}],
  courses: [{ groupId: "g1" }, { groupId: "g1", grade: "A" }, { groupId: "g1" }, {}],
});
const HIDING = edited(PLAN, setHideTaken(true));

const outline = (plan: Plan) =>
  groupSections(plan)
    .map(({ owner, courses }) => `${owner?.id ?? ""}(${courses.map(({ id }) => id).join(" ")})`)
    .join(" ");

function dropped(plan: Plan, from: number, to: number) {
  const rows = planRows(plan.preferences.hideTaken)({ plan, statistics: computeStatistics(plan) });
  const edit = dropEdit(rows, from, to);
  return outline(edit ? edited(plan, edit) : plan);
}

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
