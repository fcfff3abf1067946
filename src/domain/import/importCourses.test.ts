import { AWKWARD_TEXTS } from "../../../test/support/arbitraries";
import { imported, reviewing } from "../../../test/support/importing";
import { onDisk, openStore } from "../../../test/support/openStore";
import { DEGREE_SHEET, TRANSCRIPT } from "../../../test/support/pastedTexts";
import { attempt, backupOf, edited, planOf } from "../../../test/support/plans";
import { saveGroup } from "../edits/groups";
import type { Course, Plan } from "../records";
import { formatGpa } from "../statistics/figures";
import { computeStatistics } from "../statistics/statistics";
import { importCourses } from "./importCourses";

const EMPTY = planOf({});

function figuresOf(plan: Plan) {
  const { gpa, completed, degree, toRetake } = computeStatistics(plan);
  return {
    gpa: formatGpa(gpa, plan.preferences),
    completedHours: completed.halfHours / 2,
    plannedHours: degree.halfHours / 2,
    toRetake: toRetake.length,
  };
}

/** Group g1, the semesters Fall 2024 (s1) and Fall 2025 (s2), and these attempts at BIO 101. */
const withBiology = (...attempts: Partial<Course>[]) =>
  planOf({
    groups: [{ name: "Core" }],
    semesters: [{}, {}],
    courses: attempts.map((own) => ({
      code: "BIO 101",
      title: "My biology",
      groupId: "g1",
      ...own,
    })),
  });

describe("faults that importers have had", () => {
  test("hours are those attempted, and a course without a grade is in progress", () => {
    const plan = imported(
      EMPTY,
      "Fall 2024 / BIO 101 Biology 3.00 3.00 A 12.000 / CHM 101 Chemistry 3.00 0.00 F 0.000 / ART 101 Drawing 3.00 0.00 W 0.000 / Spring 2025 / MAT 101 Calculus I 3.00 0.00 0.000",
    );
    expect(plan.courses.map((course) => course.creditHours)).toEqual([3, 3, 3, 3]);
    expect(figuresOf(plan)).toMatchObject({ gpa: "2.00", completedHours: 3 });
    expect(plan.courses[3]).toMatchObject({ title: "Calculus I", status: "in_progress" });
  });

  test("codes with signs stay whole", () => {
    const plan = imported(
      EMPTY,
      "MS&E 350 Materials 3 A / CIS*1500 Programming 3 B / MATH_V 100 Calculus 3 C",
    );
    expect(plan.courses.map(({ code }) => code)).toEqual(["MS&E 350", "CIS*1500", "MATH_V 100"]);
    expect(figuresOf(plan).gpa).toBe("3.00");
  });

  test("two transfer credits with one code are two courses", () => {
    const credit = "HIST 4--- History Elective 3.000 3.000 CR 0.000";
    const text = `Transfer Credits / ${credit} / ${credit}`;
    const plan = imported(EMPTY, text);
    const transfer = { isTransfer: true, excludeFromGpa: true, isReplaced: false };
    expect(plan.courses).toMatchObject([transfer, transfer]);
    expect(figuresOf(plan)).toMatchObject({ gpa: "—", completedHours: 6, toRetake: 0 });
    expect(reviewing(EMPTY, text).review.repeats).toEqual([]);
  });

  test("a course in progress takes its grade, once", () => {
    const text = "Fall 2024 / BIO101 Biology 3 A";
    const start = withBiology({ semesterId: "s1", status: "in_progress", notes: "Lab on Friday" });
    const plan = imported(imported(start, text), text);
    expect(plan.courses).toMatchObject([
      { id: "c1", grade: "A", groupId: "g1", title: "My biology", notes: "Lab on Friday" },
    ]);
    expect(figuresOf(plan)).toMatchObject({ gpa: "4.00", completedHours: 3 });
  });
});

test.each<[string, Partial<Course>[], string, Partial<Course>[]]>([
  [
    "the same semester comes before an unfinished course",
    [{ semesterId: "s1", grade: "B" }, {}],
    "Fall 2024 / BIO 101 Biology 3 A",
    [{ grade: "A" }, { status: "planned" }],
  ],
  [
    "the same grade gets its missing semester",
    [{ grade: "B" }],
    "Fall 2024 / BIO 101 Biology 3 F / Fall 2025 / BIO 101 Biology 3 B",
    [
      { id: "c1", semesterId: "s2" },
      { grade: "F", isReplaced: true },
    ],
  ],
  [
    "an unfinished course takes the last row",
    [{}],
    "Fall 2025 / BIO 101 Biology 3 B / Fall 2024 / BIO 101 Biology 3 F",
    [{ id: "c1", grade: "B" }, { grade: "F" }],
  ],
  [
    "another semester's grade is another attempt, in the same group",
    [{ semesterId: "s1", grade: "D" }],
    "Fall 2025 / BIO 101 Biology 3 B",
    [
      { grade: "D", isReplaced: true },
      { grade: "B", groupId: "g1" },
    ],
  ],
  [
    "a course without a code goes by its title",
    [{ code: null }],
    "BIO 101 MY BIOLOGY 4 A",
    [{ code: "BIO 101", title: "My biology", creditHours: 4, grade: "A" }],
  ],
  [
    "one title under two codes is two courses",
    [{}],
    "BIO 102 My biology 3 A",
    [{ status: "planned" }, { code: "BIO 102" }],
  ],
  [
    "a year-long course moves to the term of its grade",
    [{ semesterId: "s1", status: "in_progress" }],
    "Fall 2024 / BIO 101 Biology 3 IPR / Winter 2025 / BIO 101 Biology 3 A",
    [{ grade: "A", semesterId: expect.stringMatching(/^new/) }],
  ],
  [
    "an older page takes nothing back",
    [{ semesterId: "s2", grade: "A" }],
    "Fall 2024 / BIO 101 Biology 4 IP",
    [{ grade: "A", semesterId: "s2", creditHours: 3 }],
  ],
  [
    "transfer credit that the student counts in the GPA stays there",
    [{ grade: "B", isTransfer: true }],
    "BIO 101 Biology 3 TB",
    [{ excludeFromGpa: false }],
  ],
  [
    "a planned retake begins",
    [{ semesterId: "s1", grade: "F", isReplaced: true }, { semesterId: "s2" }],
    "Fall 2025 / BIO 101 Biology 3 IP",
    [{ grade: "F" }, { status: "in_progress" }],
  ],
  [
    "transfer credit leaves the term that was planned for it",
    [{ semesterId: "s2" }],
    "BIO 101 Biology 3 TR",
    [{ status: "completed", isTransfer: true, semesterId: null }],
  ],
  [
    "a printed mark joins the notes",
    [{ notes: "Hard" }],
    "BIO 101 Biology 3 NC",
    [{ grade: "W", notes: "Hard\nNC" }],
  ],
])("%s", (_, stored, text, expected) => {
  expect(imported(withBiology(...stored), text).courses).toMatchObject(expected);
});

test("a term is the student's semester, whatever its label", () => {
  const start = planOf({
    semesters: [{ label: "Abroad" }],
    courses: [{ code: "ART 101", semesterId: "s1", grade: "B" }],
  });
  const plan = imported(start, "Fall 2024 / ART 101 Drawing 3 A / ITA 101 Italian 3 B");
  expect(plan.semesters).toEqual(start.semesters);
  expect(plan.courses).toMatchObject([{ grade: "A" }, { semesterId: "s1" }]);
});

test("a degree sheet puts the plan's courses in its groups, and shares those that have one", () => {
  const start = planOf({
    groups: [{ name: "Core" }, { name: "mathematics", requiredHours: 12 }],
    courses: [
      { code: "MATH 151", groupId: "g1", grade: "B" },
      { code: "MATH 240", grade: "A" },
    ],
  });
  const plan = imported(start, DEGREE_SHEET);
  expect(plan.groups.map(({ name, requiredHours }) => [name, requiredHours])).toEqual([
    ["Core", null],
    ["mathematics", 12],
    ["Major Requirements", 18],
  ]);
  expect(plan.courses.filter(({ grade }) => grade)).toMatchObject([
    { id: "c1", groupId: "g1", alsoGroupIds: ["g2"] },
    { id: "c2", groupId: "g2", alsoGroupIds: [] },
  ]);

  const checkedGroups = new Map([["Major Requirements", false]]);
  expect(imported(start, DEGREE_SHEET, { checkedGroups }).groups).toEqual(start.groups);
});

describe("repeats", () => {
  const attempts = (...grades: string[]) =>
    grades.map((grade, at) => `Fall ${2020 + at} / MUS 101 Choir 3 ${grade}`).join(" / ");

  test.each([
    [["D", "A"], "once", { gpa: "2.50", completedHours: 3, plannedHours: 3 }],
    [["F", "IP"], "once", { gpa: "0.00", completedHours: 0, plannedHours: 3 }],
    [["B", "A"], "both", { gpa: "3.50", completedHours: 6, plannedHours: 6 }],
    [["A", "W", "A"], "mixed", { gpa: "4.00", completedHours: 6, plannedHours: 6 }],
  ])("%j counts %s", (grades, counting, figures) => {
    expect(reviewing(EMPTY, attempts(...grades)).review.repeats).toMatchObject([{ counting }]);
    expect(figuresOf(imported(EMPTY, attempts(...grades)))).toEqual({ ...figures, toRetake: 0 });
  });

  test.each([
    ["replace", { gpa: "4.00", completedHours: 3 }],
    ["both", { gpa: "2.50", completedHours: 6 }],
  ] as const)("the student can answer %s", (counting, figures) => {
    const repeats = new Map([["mus101", counting]]);
    expect(figuresOf(imported(EMPTY, attempts("D", "A"), { repeats }))).toMatchObject(figures);
  });

  test("a printed mark of exclusion is taken over", () => {
    const plan = imported(EMPTY, attempts("B Excluded", "A"));
    expect(figuresOf(plan)).toMatchObject({ gpa: "4.00", completedHours: 3 });
  });
});

test("an import that would pass the plan's limits is refused", () => {
  const full = planOf({ groups: Array.from({ length: 499 }, () => ({})) });
  const { refusal, incoming } = reviewing(full, DEGREE_SHEET).review;
  expect(refusal).toEqual({ refused: "full", table: "groups" });
  expect(attempt(full, importCourses(incoming))).toEqual(refusal);
});

test("nothing of the text is kept but the courses, and one Undo takes all of it back", async () => {
  const { store } = await openStore(EMPTY);
  const school = { preset: "tenths", aPlus: "none", gpaDecimals: 2, gpaRounding: "cut" } as const;
  const { incoming } = reviewing(EMPTY, TRANSCRIPT, { school, degreeHours: 120 }).review;
  const undo = await store.edit(importCourses(incoming));
  const { plan } = await onDisk();
  expect(figuresOf(plan)).toMatchObject({ gpa: "3.47", completedHours: 23, plannedHours: 120 });
  expect(backupOf(plan)).not.toMatch(/Robin|55501234|Lakeside/);

  await undo();
  expect((await onDisk()).plan).toEqual(EMPTY);
});

test("pasted text stays text", async () => {
  const titles = AWKWARD_TEXTS.filter((text) => /^[^\n]*[a-z]{2}[^\n]*$/.test(text));
  const rows = titles.map((title, at) => `ODD ${100 + at},"${title.replaceAll('"', '""')}",3,A`);
  const { store } = await openStore(EMPTY);
  const { review } = reviewing(EMPTY, ["Code,Title,Credits,Grade", ...rows].join("\n"));
  await store.edit(importCourses(review.incoming));
  expect((await onDisk()).plan.courses.map(({ title }) => title)).toEqual(titles);
});

describe("a paste onto what is stored", () => {
  test("an earlier W doesn't take the place of its retake in progress", () => {
    const plan = imported(
      withBiology({ status: "in_progress", semesterId: "s2" }),
      "Fall 2024 / BIO 101 Biology 3 W",
    );
    expect(plan.courses).toMatchObject([
      { status: "in_progress", semesterId: "s2" },
      { grade: "W", isReplaced: true },
    ]);
  });

  test("a lecture and its lab under one code keep their own grades, and both their hours", () => {
    const term = (lecture: string, lab: string) =>
      `Fall 2024 / BIO 101 Biology 3 ${lecture} / BIO 101 Biology Lab 1 ${lab}`;
    for (const grades of [
      ["A", "B"],
      ["C+", "A"],
    ] as const) {
      const plan = imported(imported(EMPTY, term("IP", "IP")), term(...grades));
      expect(plan.courses).toMatchObject([
        { title: "Biology", creditHours: 3, grade: grades[0] },
        { creditHours: 1, grade: grades[1] },
      ]);
      expect(figuresOf(plan).completedHours).toBe(4);
    }
  });

  test("an exclusion that is printed next term counts the hours once", () => {
    const page = (first: string, second: string) =>
      `Fall 2024 / ART 101 Drawing A 3.000 12.00 / ART 102 Painting A 3.000 12.00 / ART 103 Clay A 3.000 12.00 / BIO 101 Biology ${first} / Fall 2025 / BIO 101 Biology ${second}`;
    const next = page("B 3.000 9.00 E", "A 3.000 12.00 I");
    const plan = imported(imported(EMPTY, page("B 3.000 9.00", "IP 3.000 0.00")), next);
    expect(figuresOf(plan)).toEqual({
      gpa: "4.00",
      completedHours: 12,
      plannedHours: 12,
      toRetake: 0,
    });
    expect(figuresOf(imported(EMPTY, next))).toEqual(figuresOf(plan));
  });

  test("a group that the student has renamed is not added again", () => {
    const sheet = "Major Requirements (18 hours) / CS 110 Programming 4 / CS 210 Data Structures 4";
    const first = imported(EMPTY, sheet);
    const [{ id, requiredHours }] = first.groups;
    const plan = imported(
      edited(first, saveGroup({ name: "Mine", requiredHours, isMenu: false }, id)),
      sheet,
    );
    expect(plan.groups).toMatchObject([{ name: "Mine" }]);
    expect(figuresOf(plan).plannedHours).toBe(18);
  });
});
