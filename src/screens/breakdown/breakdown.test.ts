import { casePlan } from "../../../test/support/cases";
import { planOf } from "../../../test/support/plans";
import { computeStatistics } from "../../domain/statistics/statistics";
import { breakdownSections, lackOfGpa } from "./breakdownRows";
import { trendLabeller } from "./trendLabels";

test.each([
  [["Session II"], [undefined]],
  [
    ["Session I", "Session II"],
    ["I", "II"],
  ],
  [
    [null, "Maymester"],
    ["", "May"],
  ],
  [
    ["First half", "Second half"],
    ["1", "2"],
  ],
])("the trend tells the sessions %j apart as %j", (labels, sessions) => {
  const { semesters } = planOf({
    semesters: labels.map((label) => ({ term: "summer", year: 2025, label })),
  });
  expect(semesters.map(trendLabeller(semesters))).toEqual(
    sessions.map((session) => ({ term: "Sum", year: "25", session })),
  );
});

test.each([
  ["dallas-shared-courses", [expect.stringContaining("counts in each of its groups")]],
  ["junior", []],
])("the groups' GPAs have a note only where they overlap: %s", (name, notes) => {
  const plan = casePlan(name);
  const sections = breakdownSections(plan, computeStatistics(plan));
  expect(sections.flatMap(({ note }) => note ?? [])).toEqual(notes);
});

test.each([
  [{}, "noGrades"],
  [{ grade: "A", isTransfer: true, excludeFromGpa: true }, "onlyTransfer"],
  [{ grade: "A", excludeFromGpa: true }, "noneCount"],
  [{ grade: "A", creditHours: 0 }, "noneCount"],
  [{ grade: "P" }, "noneCount"],
])("with only %j, the reason for no GPA is %s", (course, lack) => {
  expect(lackOfGpa(computeStatistics(planOf({ courses: [course] })))).toBe(lack);
});
