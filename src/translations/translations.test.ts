import { AWKWARD_TEXTS } from "../../test/support/arbitraries";
import { t } from ".";

test.each([...AWKWARD_TEXTS, "{{result}}", "{{- title}}", "R&D $$"])(
  "%j stays as it is inside a sentence",
  (text) => {
    expect(t("quickGrade.graded", { title: text, result: "A" })).toBe(`${text} graded A`);
    expect(t("group.deleteBody", { name: text, count: 2 })).toContain(`${text} has 2 courses.`);
  },
);

test("only exactly one hour is singular", () => {
  expect([0, 0.5, 1, 1.5].map((count) => t("count.hours", { count }))).toEqual([
    "0 hours",
    "0.5 hours",
    "1 hour",
    "1.5 hours",
  ]);
});
