import * as fc from "fast-check";
import { anyPlan, nth } from "../../../test/support/arbitraries";
import { courseDraft, edited, planOf } from "../../../test/support/plans";
import { changesBetween } from "../changes";
import type { Plan } from "../records";
import { saveCourse } from "./courses";
import { moveGroup } from "./groups";
import { moveCourse } from "./moves";

const ids = (records: readonly { id: string }[]) => records.map(({ id }) => id);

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
