import { courseDraft, planOf } from "../../../test/support/plans";
import { retakeStudent, type Answers } from "../../../test/support/retakeStudent";
import { changeCourse, deleteCourse, markReplaced, saveCourse, setResult } from "../edits/courses";
import { deleteGroup, saveGroup } from "../edits/groups";
import { saveLetter } from "../edits/scale";
import { deleteSemester } from "../edits/semesters";
import { addToGroup, addToSemester, takeOutOfGroup } from "../picking";
import type { Course } from "../records";
import { computeStatistics } from "../statistics/statistics";
import { notOwed } from "./attempts";
import { planRetake, retakeUnderway } from "./planRetake";

const MATH = { title: "Calculus", code: "MATH 101", creditHours: 4 };
const { code } = MATH;

/** Core requires 7 hours: an A in ENG 101, which is c1, and MATH 101, whose attempts are c2 and on. */
const inCore = (attempts: Partial<Course>[], answers?: Partial<Answers>) =>
  retakeStudent(
    planOf({
      groups: [{ name: "Core", requiredHours: 7 }, { name: "Major" }],
      semesters: [
        {},
        {},
        {},
        ...["Session II", "Session I"].map((label) => ({
          term: "summer" as const,
          year: 2030,
          label,
        })),
      ],
      courses: [
        { code: "ENG 101", grade: "A", groupId: "g1" },
        ...attempts.map((own) => ({ ...MATH, groupId: "g1", ...own })),
      ],
    }),
    answers,
  );

const add = (fields: Partial<Course>) => saveCourse(courseDraft({ ...MATH, ...fields }));
const grade = (id: string, letter: string) => setResult(id, { status: "completed", grade: letter });
const change = (id: string, fields: Partial<Course>) => changeCourse(id, () => fields);
const retaken = (first: string, second?: string): Partial<Course>[] => [
  { grade: first, semesterId: "s1", isReplaced: true },
  { grade: second ?? null, semesterId: "s2" },
];
const DONE = { completedHours: 7, plannedHours: 7, completionPercent: 100 };

test.each<[string, Partial<Course>, Partial<Course>, boolean]>([
  ["the code matches, in any case and spacing", { code, grade: "D" }, { code: "math101" }, true],
  ["the code has a dash", { code, grade: "F" }, { code: "MATH-101" }, true],
  ["neither is completed", { code }, { code }, false],
  ["the first is already marked", { code, grade: "F", isReplaced: true }, { code }, false],
  ["there are no codes, and no credit", { title: "Bio", grade: "W" }, { title: "BIO" }, true],
  [
    "there is one code, and a poor grade",
    { title: "Bio", grade: "D" },
    { title: "Bio", code },
    true,
  ],
  [
    "there are no codes, and a good grade",
    { title: "Choir", grade: "A" },
    { title: "Choir" },
    false,
  ],
  ["there are no codes, and a Pass", { title: "Choir", grade: "P" }, { title: "Choir" }, false],
  [
    "only the titles match",
    { title: "Lab", code, grade: "F" },
    { title: "Lab", code: "BIO 1" },
    false,
  ],
  [
    "both are transfer credit",
    { code, grade: "P", isTransfer: true },
    { code, grade: "P", isTransfer: true },
    false,
  ],
])("asking about a retake when %s", (_, first, second, asks) => {
  const student = retakeStudent(planOf({ courses: [first] }));
  expect(student.does(saveCourse(courseDraft(second)))).toEqual(asks ? ["countOnce"] : []);
});

describe("counting once", () => {
  test("a retake that is added from Semesters joins the first attempt's group", () => {
    const student = inCore([{ grade: "F", semesterId: "s1" }]);
    expect(student.does(add({ semesterId: "s2" }))).toEqual(["countOnce"]);
    expect(student.does(grade(student.newest().id, "B"))).toEqual(["replaceGrade"]);
    expect(student.figures()).toMatchObject({ ...DONE, gpa: "2.18" });
  });

  test("a retake counts in all of the first attempt's groups, until it is taken out of one", () => {
    const student = inCore([{ grade: "F", alsoGroupIds: ["g2"] }]);
    student.does(add({}));
    const { id } = student.newest();
    expect(student.newest()).toMatchObject({ groupId: "g1", alsoGroupIds: ["g2"] });
    student.does(takeOutOfGroup(id, "g2"), grade(id, "B"));
    expect(student.newest()).toMatchObject({ groupId: "g1", alsoGroupIds: [] });
  });

  test.each(["c2", "c3"])("Ungrouped attempts follow %s into a group", (id) => {
    const student = inCore(retaken("F", "B").map((one) => ({ ...one, groupId: null })));
    student.does(addToGroup("g1", new Set([id])));
    expect(student.figures()).toMatchObject({ ...DONE, groupGpa: { g1: "2.18" } });
  });

  test.each([
    [grade("c2", "D"), grade("c3", "B")],
    [grade("c3", "B"), grade("c2", "D")],
  ])(
    "a retake planned during the first attempt is asked about once, graded in order %#",
    (first, second) => {
      const student = inCore([{ status: "in_progress", semesterId: "s1" }, { semesterId: "s2" }]);
      expect(student.does(first, second)).toEqual(["countOnce", "replaceGrade"]);
      expect(student.figures()).toMatchObject(DONE);
    },
  );

  test.each([
    ["has no semester", null, "s1"],
    ["and the F have no semester", null, null],
    ["is in a later semester", "s2", "s1"],
    ["is in Session II, which was made first", "s4", "s5"],
  ])("the old F is marked, though entered after a B that %s", (_, ofB, ofF) => {
    const student = inCore([{ grade: "B", semesterId: ofB }]);
    student.does(add({ grade: "F", semesterId: ofF }));
    expect(student.marked()).toEqual(["F"]);
    expect(student.figures()).toMatchObject(DONE);
  });

  test("one answer covers every earlier attempt", () => {
    const student = inCore([{ grade: "W" }, { grade: "F" }]);
    student.does(add({ grade: "B" }));
    expect(student.marked()).toEqual(["W", "F"]);
    expect(student.figures()).toMatchObject({ ...DONE, gpa: "2.18" });
  });
});

describe("counting both", () => {
  test("marks nothing, and is asked again only for a new attempt", () => {
    const student = inCore([{ grade: "A" }], { countOnce: false });
    student.does(add({}));
    expect(
      student.does(change(student.newest().id, { code: "Math101", title: "Renamed" })),
    ).toEqual([]);
    expect(student.does(change("c1", { code }))).toEqual(["countOnce"]);
    expect(student.marked()).toEqual([]);
  });

  test("a course that counts two passes is not asked about again, and keeps them", () => {
    const student = inCore([{ grade: "A" }, { grade: "B" }]);
    expect(student.does(add({ grade: "W" }))).toEqual([]);
    expect(student.does(markReplaced(student.newest().id), add({ grade: "A" }))).toEqual([]);
    expect(student.marked()).toEqual(["W"]);
  });
});

describe("later edits", () => {
  test.each([
    ["withdrawn", grade("c3", "W"), ["W"]],
    ["deleted", deleteCourse("c3"), []],
    ["recoded", change("c3", { code: "ART 101", creditHours: 0 }), []],
  ])("a %s retake gives the D its hours back without asking", (_, edit, marked) => {
    const student = inCore(retaken("D"));
    expect(student.does(edit)).toEqual([]);
    expect(student.marked()).toEqual(marked);
    expect(student.figures()).toMatchObject(DONE);
  });

  test("the F is owed again when its retake becomes another course", () => {
    const student = inCore(retaken("F"));
    student.does(change("c3", { code: "ART 101" }));
    expect(computeStatistics(student.plan).toRetake).toMatchObject([{ id: "c2" }]);
  });

  test.each([deleteCourse("c4"), deleteGroup("g2", "delete")])(
    "only the last attempt is owed again when the retake is deleted (%#)",
    (edit) => {
      const student = inCore([
        { grade: "W", isReplaced: true },
        { grade: "F", isReplaced: true },
        { grade: "B", groupId: "g2" },
        { code: "ART 1", grade: "D", isReplaced: true },
      ]);
      student.does(edit);
      expect(student.marked()).toEqual(["W", "D"]);
    },
  );

  test("the mark stays while another retake remains", () => {
    const student = inCore([...retaken("F"), { semesterId: "s3" }]);
    student.does(deleteCourse("c3"));
    expect(student.marked()).toEqual(["F"]);
  });

  test("the mark clears, with the grade, when the course leaves Completed", () => {
    const student = inCore(retaken("F"));
    student.does(setResult("c2", { status: "planned", grade: "F" }));
    expect(student.plan.courses[1]).toMatchObject({ grade: null, isReplaced: false });
  });

  test.each([
    [true, ["D"]],
    [false, []],
  ])("moving the hours from one pass to another asks again (answer: %s)", (countOnce, marked) => {
    const student = inCore(retaken("D"), { countOnce });
    student.does(grade("c3", "W"));
    expect(student.does(grade("c3", "P"))).toEqual(["countOnce"]);
    expect(student.marked()).toEqual(marked);
  });

  test("a change of scale that fails the retake gives the hours back", () => {
    const student = inCore(retaken("C", "D"));
    const { id } = student.plan.scale.find(({ letter }) => letter === "D")!;
    student.does(saveLetter({ letter: "D", points: 0 }, id));
    expect(student.marked()).toEqual(["D"]);
  });

  test("an option is no attempt until it is chosen, or once it loses its semester", () => {
    const student = inCore([{ grade: "D" }]);
    student.does(saveGroup({ name: "Core", requiredHours: 7, isMenu: true }, "g1"));
    expect(student.does(add({ groupId: "g1" }))).toEqual([]);
    expect(student.does(addToSemester("s2", new Set([student.newest().id])))).toEqual([
      "countOnce",
    ]);
    student.does(deleteSemester("s2"));
    expect(student.figures()).toMatchObject(DONE);
  });

  test("marks that were set by hand outlast an edit elsewhere", () => {
    const student = inCore([
      { grade: "A", semesterId: "s1" },
      { grade: "B", semesterId: "s2", isReplaced: true },
    ]);
    expect(student.does(grade("c1", "B"), change("c3", { notes: "Audited" }))).toEqual([]);
    expect(student.marked()).toEqual(["B"]);
  });

  test("deleting the last of 4,000 attempts reads each a bounded number of times", () => {
    const { plan } = inCore([
      ...Array(3999).fill({ grade: "F", isReplaced: true }),
      { grade: "B" },
    ]);
    let reads = 0;
    const courses = plan.courses.map(
      (course) => new Proxy(course, { get: (own, field) => (reads++, Reflect.get(own, field)) }),
    );
    const student = retakeStudent({ ...plan, courses });
    student.does(deleteCourse("c4001"));
    expect(reads / 4000).toBeLessThan(300);
    expect(student.marked()).toHaveLength(3998);
  });
});

describe("the old grade", () => {
  test.each([
    [true, "3.43"],
    [false, "2.18"],
  ])("is asked about once (replace: %s)", (replaceGrade, gpa) => {
    const student = inCore(retaken("F"), { replaceGrade });
    expect(student.does(grade("c3", "A"), grade("c3", "B"))).toEqual(["replaceGrade"]);
    expect(student.figures()).toMatchObject({ ...DONE, gpa });
  });

  test.each([
    deleteCourse("c3"),
    grade("c3", "W"),
    grade("c3", "P"),
    change("c3", { code: "ART 1" }),
  ])("may count again when the retake or its letter goes (%#)", (edit) => {
    for (const restoreGrade of [true, false]) {
      const student = inCore(retaken("F"), { replaceGrade: true, restoreGrade });
      expect(student.does(grade("c3", "B"), edit)).toEqual(["replaceGrade", "restoreGrade"]);
      expect(student.excluded()).toEqual(restoreGrade ? [] : ["F"]);
    }
  });

  test("of a transfer credit is never asked about", () => {
    const student = inCore([
      { grade: "D", isTransfer: true, excludeFromGpa: true, isReplaced: true },
      {},
    ]);
    expect(student.does(grade("c3", "B"), deleteCourse("c3"))).toEqual([]);
    expect(student.excluded()).toEqual(["D"]);
  });
});

describe("a course that is owed", () => {
  test("is not owed once marked, and earns its hours if it is then regraded as a pass", () => {
    const student = inCore([{ grade: "F" }]);
    student.does(markReplaced("c2"), grade("c1", "B"));
    expect([...notOwed(student.plan)]).toEqual(["c2"]);
    student.does(grade("c2", "C"));
    expect(student.figures()).toMatchObject(DONE);
  });

  test("can be let go after a second failure too", () => {
    const student = inCore(retaken("W", "F"));
    student.does(markReplaced("c3"), grade("c1", "B"));
    expect(student.marked()).toEqual(["W", "F"]);
  });

  test.each([code, null])("“Plan the retake” asks nothing, with the code %s", (own) => {
    const student = inCore([{ grade: "B", code: own }]);
    expect(student.does(planRetake("c2", courseDraft({ ...MATH, code: own })))).toEqual([]);
    expect(student.figures()).toMatchObject({ completedHours: 3, plannedHours: 7 });
    student.does(grade(student.newest().id, "W"));
    expect(student.figures()).toMatchObject(DONE);
  });

  test("a planned retake that is typed over as another course marks nothing", () => {
    const student = inCore([{ grade: "F" }]);
    student.does(planRetake("c2", courseDraft({ code: "ART 1" })));
    expect(student.marked()).toEqual([]);
  });
});

describe("beside an A that counts too", () => {
  test.each(["D", "F", "W"])(
    "planning a %s's retake asks nothing, and deleting it brings all back",
    (letter) => {
      const student = inCore([
        { grade: "A", semesterId: "s1" },
        { grade: letter, semesterId: "s2" },
      ]);
      const before = student.figures();
      expect(student.does(planRetake("c3", courseDraft({ ...MATH, semesterId: "s3" })))).toEqual(
        [],
      );
      expect(student.marked()).toEqual([letter]);
      expect(retakeUnderway(student.plan, student.plan.courses[2])).toBe(student.newest());
      expect(student.does(deleteCourse(student.newest().id))).toEqual([]);
      expect(student.figures()).toEqual(before);
    },
  );

  test("letting an F go asks nothing, and changes no GPA", () => {
    const student = inCore(
      [
        { grade: "A", semesterId: "s1" },
        { grade: "F", semesterId: "s2" },
      ],
      { replaceGrade: true },
    );
    expect(student.does(markReplaced("c3"), grade("c1", "A"))).toEqual([]);
    expect(student.figures()).toMatchObject({ ...DONE, gpa: "2.55" });
  });
});
