import { planOf } from "../../test/support/plans";
import { looksLikeMenu } from "./menuOffer";
import { computeStatistics } from "./statistics/statistics";

test.each([
  ["two of nine", { requiredHours: 6 }, 9, {}, true],
  ["two of three", { requiredHours: 6 }, 3, {}, true],
  ["a few hours over", { requiredHours: 13 }, 5, {}, false],
  ["no required hours", {}, 9, {}, false],
  ["a menu already", { requiredHours: 6, isMenu: true }, 9, {}, false],
  ["every course in a semester", { requiredHours: 6 }, 9, { semesterId: "s1" }, false],
  ["every course taken", { requiredHours: 6 }, 9, { grade: "A" }, false],
])("offering “Choose from these” for %s", (_, group, count, course, offered) => {
  const courses = Array(count).fill({ groupId: "g1", ...course });
  const plan = planOf({ groups: [group], semesters: [{}], courses });
  expect(looksLikeMenu(plan, computeStatistics(plan))(plan.groups[0])).toBe(offered);
});
