import { planOf } from "../../test/support/plans";
import { currentSemester } from "./currentSemester";
import type { Course } from "./records";

const RESULTS: Record<string, Partial<Course>> = {
  g: { grade: "B" },
  c: { status: "completed" },
  i: { status: "in_progress" },
  p: { status: "planned" },
};

// A word is a semester, and a letter a course: graded, completed ungraded, in progress or planned.
test.each([
  ["the one in progress", "g i p", "s2"],
  ["the latest in progress", "i i p", "s2"],
  ["one in progress that already has a grade", "g gi p", "s2"],
  ["the one in progress, though an earlier one is still planned", "p i p", "s2"],
  ["not one left in progress before later grades", "i g p", "s3"],
  ["the first planned one after the grades", "p g p p", "s3"],
  ["not a graded one with a course left planned", "gp p", "s2"],
  ["the first, before anything has begun", "p p", "s1"],
  ["not an empty one", "g  p", "s3"],
  ["none, once all is done", "g c", undefined],
  ["none, where only stale courses are unfinished", "i p g", undefined],
  ["none, without courses", "", undefined],
])("Now is %s", (_, terms, id) => {
  const words = terms.split(" ");
  const plan = planOf({
    semesters: words.map(() => ({})),
    courses: [
      ...words.flatMap((word, at) =>
        [...word].map((letter) => ({ ...RESULTS[letter], semesterId: `s${at + 1}` })),
      ),
      // Those with no semester never decide it.
      ...Object.values(RESULTS),
    ],
  });
  expect(currentSemester(plan)?.id).toBe(id);
});
