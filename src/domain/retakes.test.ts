import { courseDraft, edited, planOf } from "../../test/support/plans";
import { deleteCourse, findEarlierAttempts, saveCourse, setResult } from "./edits/courses";
import { deleteGroup } from "./edits/groups";
import type { Course, Plan } from "./records";
import { computeStatistics } from "./statistics/statistics";

const marked = (plan: Plan) =>
  plan.courses.filter((course) => course.isReplaced).map(({ grade }) => grade);
const code = "MATH 101";

test.each<[string, Partial<Course>, Partial<Course>, boolean]>([
  ["the code matches, in any case and spacing", { code, grade: "D" }, { code: "math101" }, true],
  ["the match isn't completed", { code }, { code }, false],
  ["the match is already marked", { code, grade: "F", isReplaced: true }, { code }, false],
  [
    "no codes, and the title matches a no-credit course",
    { title: "Bio", grade: "W" },
    { title: "BIO" },
    true,
  ],
  [
    "one code, and the title matches a no-credit course",
    { title: "Bio", grade: "F" },
    { title: "Bio", code },
    true,
  ],
  [
    "no codes, and the title matches a passed course",
    { title: "Choir", grade: "A" },
    { title: "Choir" },
    false,
  ],
  [
    "the titles match but the codes differ",
    { title: "Lab", code, grade: "F" },
    { title: "Lab", code: "BIO 1" },
    false,
  ],
])("asking about a retake when %s", (_, earlier, saved, asks) => {
  const found = findEarlierAttempts(planOf({ courses: [earlier] }), courseDraft(saved));
  expect(found.map(({ id }) => id)).toEqual(asks ? ["c1"] : []);
});

test("a course that was counted both times is asked about again only for a new code", () => {
  const plan = planOf({ courses: [{ code, grade: "A" }, { code }, { code: "ART 1" }] });
  expect(
    findEarlierAttempts(plan, courseDraft({ code: "Math101", title: "Renamed" }), "c2"),
  ).toEqual([]);
  expect(findEarlierAttempts(plan, courseDraft({ code }), "c3")).toHaveLength(1);
});

test("counting once brings a graduate to 100%, and counting both marks nothing", () => {
  const plan = planOf({
    courses: [
      { code, grade: "W" },
      { code, grade: "F" },
    ],
  });
  const retake = courseDraft({ code, grade: "B" });
  const once = edited(plan, saveCourse(retake, undefined, true));
  expect(marked(once)).toEqual(["W", "F"]);
  expect(computeStatistics(once)).toMatchObject({
    completionPercent: 100,
    completed: { halfHours: 6 },
    gpa: { halfHours: 12 },
  });
  expect(marked(edited(plan, saveCourse(retake)))).toEqual([]);
});

test("the earlier semester is the earlier attempt, whichever was entered first", () => {
  const plan = planOf({ semesters: [{}, {}], courses: [{ code, grade: "A", semesterId: "s2" }] });
  const next = edited(
    plan,
    saveCourse(courseDraft({ code, grade: "D", semesterId: "s1" }), undefined, true),
  );
  expect(marked(next)).toEqual(["D"]);
  expect(next.courses).toHaveLength(2);
});

describe("the mark", () => {
  const plan = planOf({
    groups: [{}],
    courses: [
      { code, grade: "W", isReplaced: true },
      { code, grade: "F", isReplaced: true },
      { code, grade: "B", groupId: "g1" },
      { code: "ART 1", grade: "D", isReplaced: true },
    ],
  });

  test("clears from the last attempt when its only retake is deleted, alone or with its group", () => {
    expect(marked(edited(plan, deleteCourse("c3")))).toEqual(["W", "D"]);
    expect(marked(edited(plan, deleteGroup("g1", "delete")))).toEqual(["W", "D"]);
  });

  test("stays while another retake remains", () => {
    expect(marked(edited(plan, saveCourse(courseDraft({ code })), deleteCourse("c3")))).toEqual([
      "W",
      "F",
      "D",
    ]);
    expect(marked(edited(plan, deleteCourse("c2")))).toEqual(["W", "D"]);
  });

  test("clears, with the grade, when the course leaves Completed", () => {
    const [course] = edited(plan, setResult("c1", { status: "planned", grade: "W" })).courses;
    expect(course).toMatchObject({ grade: null, isReplaced: false });
  });
});
