import { attempt, courseDraft, edited, planOf } from "../../../test/support/plans";
import { changesBetween, touchesRecords } from "../changes";
import { LIMITS } from "../limits";
import { TERMS, type Plan } from "../records";
import { groupSections, semesterSections } from "../sections";
import { proposeSemester } from "../semesters";
import { saveCourse } from "./courses";
import { deleteGroup, saveGroup } from "./groups";
import { deleteLetter, resetScale, saveLetter } from "./scale";
import { deleteSemester, saveSemester } from "./semesters";

const letters = (plan: Plan) => plan.scale.map(({ letter }) => letter).join(" ");

describe("deleting", () => {
  const plan = planOf({
    groups: [{}, {}],
    semesters: [{}],
    courses: [{ groupId: "g1", semesterId: "s1" }],
  });
  const owners = (sections: { owner: { id: string } | null }[]) =>
    sections.map(({ owner }) => owner?.id ?? null);

  test("a group deletes its courses or leaves them in Ungrouped, which comes last", () => {
    expect(owners(groupSections(edited(plan, deleteGroup("g1", "delete"))))).toEqual(["g2"]);
    expect(owners(groupSections(edited(plan, deleteGroup("g1", "ungroup"))))).toEqual(["g2", null]);
  });

  test("a semester leaves its courses in Unassigned", () => {
    expect(owners(semesterSections(plan))).toEqual(["s1"]);
    expect(owners(semesterSections(edited(plan, deleteSemester("s1"))))).toEqual([null]);
  });

  test.each([{ groupId: "x" }, { semesterId: "x" }, { grade: "X" }])(
    "a course can't refer to %j",
    (fields) => {
      expect(attempt(plan, saveCourse(courseDraft(fields)))).toEqual({ refused: "gone" });
    },
  );
});

describe("semesters", () => {
  test.each([
    [[null, "Session I", "Session II", "session iv", "Session V", "Session IX"]],
    [["Block 1", "Block2", "Block 10", "Study abroad"]],
  ])("sessions run by label, whichever was entered first: %j", (labels) => {
    const edits = [...labels]
      .reverse()
      .map((label) => saveSemester({ term: "summer", year: 2026, label }));
    expect(edited(planOf({}), ...edits).semesters.map(({ label }) => label)).toEqual(labels);
  });

  test("a label or letter that differs only in its spaces is refused, unless it is already stored", () => {
    const plan = planOf({
      semesters: ["Session I", "SessionI"].map((label) => ({ year: 2026, label })),
      scale: [
        ["A+", 4],
        ["A +", 4],
      ],
    });
    const session = (label: string, id?: string) =>
      saveSemester({ term: "fall", year: 2026, label }, id);
    expect(attempt(plan, session("Session  I\u200b"))).toEqual({ refused: "repeatedSemester" });
    expect(attempt(plan, saveLetter({ letter: "A\u00a0+", points: 3 }))).toEqual({
      refused: "repeatedLetter",
    });
    const next = edited(
      plan,
      session("SessionI", "s2"),
      saveLetter({ letter: "A +", points: 3 }, "e2"),
    );
    expect(next.scale[1].points).toBe(3);
  });

  test("a student on quarters is proposed quarters", () => {
    let plan = planOf({ semesters: [{ year: 2025 }, { term: "winter", year: 2026 }] });
    for (let more = 0; more < 4; more++)
      plan = edited(plan, saveSemester(proposeSemester(plan.semesters, new Date())));
    expect(plan.semesters.slice(2).map(({ term, year }) => `${term} ${year}`)).toEqual([
      "spring 2026",
      "fall 2026",
      "winter 2027",
      "spring 2027",
    ]);
  });

  test("run Winter, Spring, Summer, Fall, Other within a year", () => {
    const saves = [...TERMS].sort().map((term) => saveSemester({ term, year: 2026, label: null }));
    expect(
      edited(planOf({}), ...saves).semesters.map(({ term, sortKey }) => `${term} ${sortKey}`),
    ).toEqual(["winter 20260", "spring 20261", "summer 20262", "fall 20263", "other 20264"]);
  });

  test("may share a term and year only with labels that differ by more than case", () => {
    const plan = planOf({ semesters: [{ label: "Session A" }] });
    const labelled = (label: string | null, id?: string) =>
      saveSemester({ term: "fall", year: 2024, label }, id);
    expect(attempt(plan, labelled("SESSION a"))).toEqual({ refused: "repeatedSemester" });
    expect(
      edited(plan, labelled("session a", "s1"), labelled(null), labelled("Session B")).semesters,
    ).toHaveLength(3);
  });

  test.each([
    ["winter", "spring", 2024],
    ["spring", "fall", 2024],
    ["summer", "fall", 2024],
    ["fall", "spring", 2025],
    ["other", "spring", 2025],
  ] as const)("after %s 2024 comes %s %i", (last, term, year) => {
    expect(
      proposeSemester(planOf({ semesters: [{ term: last }] }).semesters, new Date()),
    ).toMatchObject({ term, year });
  });

  test.each([
    [0, "spring"],
    [4, "spring"],
    [5, "summer"],
    [7, "fall"],
    [11, "fall"],
  ])("the first, in month %i, is %s", (month, term) => {
    expect(proposeSemester([], new Date(2027, month, 15))).toMatchObject({ term, year: 2027 });
  });
});

describe("the scale", () => {
  const plan = planOf({
    scale: [
      ["A", 4],
      ["AB", 3.5],
      ["b", 3],
      ["E", 0],
    ],
    courses: ["AB", "AB", "b", "E", "P"].map((grade) => ({ grade })),
  });

  test("keeps the order of points, with ties in order of entry", () => {
    expect(
      letters(
        edited(
          plan,
          saveLetter({ letter: "A+", points: 4 }),
          saveLetter({ letter: "S", points: 5 }),
        ),
      ),
    ).toBe("S A A+ AB b E");
  });

  test("refuses a letter that it has in another case", () => {
    expect(attempt(plan, saveLetter({ letter: "ab", points: 1 }))).toEqual({
      refused: "repeatedLetter",
    });
  });

  test("regrades a renamed letter's courses, and counts its versions", () => {
    const rename = saveLetter({ letter: "A-", points: 3.5 }, "e2");
    const next = edited(plan, rename, rename, deleteLetter("e1"));
    expect(next.courses.map(({ grade }) => grade)).toEqual(["A-", "A-", "b", "E", "P"]);
    expect(next.preferences.scaleVersion).toBe(3);
  });

  test("keeps a letter in use, and its last letter", () => {
    expect(attempt(plan, deleteLetter("e2"))).toEqual({
      refused: "lettersInUse",
      letters: ["AB"],
      courses: plan.courses.slice(0, 2),
    });
    expect(attempt(planOf({ scale: [["A", 4]] }), deleteLetter("e1"))).toEqual({
      refused: "lastLetter",
    });
  });

  test("resets only once no course has a letter that the default lacks", () => {
    expect(attempt(plan, resetScale())).toMatchObject({
      letters: ["AB", "E"],
      courses: { length: 3 },
    });
    const reset = edited({ ...plan, courses: [plan.courses[2]] }, resetScale());
    expect(letters(reset)).toBe("A A- B+ B B- C+ C C- D+ D D- F");
    expect(reset.courses[0].grade).toBe("B");
  });
});

test.each([
  ["groups", saveGroup({ name: "One more", requiredHours: null })],
  ["semesters", saveSemester({ term: "winter", year: 1999, label: null })],
  ["courses", saveCourse(courseDraft())],
  ["scale", saveLetter({ letter: "Z", points: 1 })],
] as const)("a plan takes %s up to its limit", (table, addOne) => {
  const small = planOf({ groups: [{}], semesters: [{}], courses: [{}] });
  const records = Array.from({ length: LIMITS[table] - 1 }, (_, at) => ({
    ...small[table][0],
    id: `x${at}`,
  }));
  expect(attempt(edited({ ...small, [table]: records }, addOne), addOne)).toEqual({
    refused: "full",
    table,
  });
});

test("saving a record as it is changes nothing", () => {
  const plan = planOf({ groups: [{}], semesters: [{}], courses: [{}] });
  const next = edited(
    plan,
    saveGroup(plan.groups[0], "g1"),
    saveSemester(plan.semesters[0], "s1"),
    saveCourse(plan.courses[0], "c1"),
  );
  expect(touchesRecords(changesBetween(plan, next))).toBe(false);
});
