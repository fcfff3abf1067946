import { imported, reviewing } from "../../../test/support/importing";
import {
  DEGREE_GRID,
  DEGREE_SHEET,
  NEXT_TRANSCRIPT,
  ROUGH_LIST,
  TRANSCRIPT,
} from "../../../test/support/pastedTexts";
import { planOf } from "../../../test/support/plans";
import type { Course } from "../records";
import { correctionForm } from "./corrections";
import { checkGpa } from "./gpaCheck";
import type { MarkAnswer } from "./markAnswers";
import { questionsOf, wouldLookFinished } from "./questions";

const EMPTY = planOf({});

describe("marks", () => {
  const marked = (mark: string) => `Code,Title,Credits,Grade / ART 101,Drawing,3,${mark}`;
  const TRANSFER = { status: "completed", isTransfer: true, excludeFromGpa: true } as const;

  test.each<[string, Partial<Course>[]]>([
    ["CR", [{ grade: "P", isTransfer: false }]],
    ["TR", [{ ...TRANSFER, grade: null }]],
    ["TB", [{ ...TRANSFER, grade: "B" }]],
    ["I", [{ status: "in_progress", grade: null }]],
    ["WD", [{ grade: "W", notes: "WD" }]],
    ["AU", []],
    ["93", []],
  ])("%s is asked about, with its usual answer", (printed, courses) => {
    expect(questionsOf(reviewing(EMPTY, marked(printed))).marks).toMatchObject([{ printed }]);
    expect(imported(EMPTY, marked(printed)).courses).toMatchObject(courses);
  });

  test("the student's own scale comes first", () => {
    const own = planOf({ scale: [["S", 10]] });
    expect(questionsOf(reviewing(own, marked("s"))).marks).toEqual([]);
    expect(imported(own, marked("s")).courses).toMatchObject([{ grade: "S" }]);
  });

  test.each<[MarkAnswer, string, number]>([
    [{ kind: "letter", letter: "A" }, "A", 4],
    [{ kind: "newLetter", points: 4.3 }, "A+", 4.3],
  ])("an unknown one waits for an answer: %j", (answer, letter, points) => {
    expect(reviewing(EMPTY, marked("A+")).review.counts).toMatchObject({ added: 0, waiting: 1 });
    const plan = imported(EMPTY, marked("A+"), { marks: new Map([["A+", answer]]) });
    expect(plan.courses).toMatchObject([{ grade: letter }]);
    expect(plan.scale[0]).toMatchObject({ letter, points });
  });
});

test("a row without hours, and a line that wasn't read, come in once they are corrected", () => {
  const { doubtful, unread } = questionsOf(reviewing(EMPTY, ROUGH_LIST));
  expect(doubtful).toEqual([{ at: 4, title: "Senior Thesis", doubt: "noHours" }]);
  expect(unread).toMatchObject([{ at: 6 }]);

  const typed = (title: string) =>
    correctionForm.parse({
      ...{ title, code: "", creditHours: "1,5", term: "fall", year: "2025" },
      ...{ status: "completed", grade: "B", isTransfer: false, isExcluded: false },
    });
  const corrections = { 4: typed("Thesis"), 6: typed("Pottery") };
  const asked = questionsOf(reviewing(EMPTY, ROUGH_LIST, { corrections }));
  expect(asked).toMatchObject({ doubtful: [], unread: [] });
  const { courses } = imported(EMPTY, ROUGH_LIST, { corrections });
  expect(courses.filter(({ creditHours }) => creditHours === 1.5)).toMatchObject([
    { title: "Thesis", grade: "B" },
    { title: "Pottery", grade: "B" },
  ]);
});

test.each(["0.75", "13"])("%s hours are not rounded to fit", (hours) => {
  const { rows } = reviewing(EMPTY, `Code,Title,Credits,Grade / ART 101,Drawing,${hours},A`).review;
  expect(rows).toMatchObject([{ waitsFor: "hoursOutsideLimits" }]);
});

test("terms without years wait for the first, and open slots give way to the total", () => {
  expect(reviewing(EMPTY, DEGREE_GRID).review.counts).toMatchObject({ added: 0, waiting: 4 });
  const plan = imported(EMPTY, DEGREE_GRID, { firstTerm: { term: "fall", year: 2026 } });
  expect(plan.semesters.map(({ term, year }) => `${term} ${year}`)).toEqual([
    "fall 2026",
    "spring 2027",
    "fall 2027",
  ]);
  expect([plan.courses.length, plan.preferences.degreeHours]).toEqual([4, 124]);
  expect(imported(EMPTY, DEGREE_GRID, { firstTerm: "none" }).semesters).toEqual([]);
});

test("the degree's hours are asked for only where nothing says them", () => {
  const asks = (...what: Parameters<typeof reviewing>) => wouldLookFinished(reviewing(...what));
  expect(asks(EMPTY, TRANSCRIPT)).toBe(true);
  expect(asks(EMPTY, TRANSCRIPT, { degreeHours: null })).toBe(false);
  expect(asks(planOf({ preferences: { degreeHours: 90 } }), TRANSCRIPT)).toBe(false);
  expect(asks(imported(EMPTY, DEGREE_SHEET), TRANSCRIPT)).toBe(false);
});

test("next term's page brings only what is new, and shows a changed grade", () => {
  const next = reviewing(imported(EMPTY, TRANSCRIPT), NEXT_TRANSCRIPT);
  expect(next.review.counts).toEqual({ added: 1, updated: 3, unchanged: 7, waiting: 0 });
  expect(questionsOf(next).regraded).toMatchObject([
    { title: "Calculus I", before: "B", after: "B+" },
  ]);
});

describe("the printed GPA", () => {
  const check = (...what: Parameters<typeof reviewing>) => checkGpa(reviewing(...what));
  const printing = (gpa: string, grade = "B") =>
    `Fall 2024 / BIO 101 Biology 3 A / ART 101 Drawing 4 ${grade} / Cumulative GPA ${gpa}`;

  test.each([
    [TRANSCRIPT, { preset: "tenths", aPlus: "none", gpaDecimals: 2, gpaRounding: "cut" }],
    [printing("3.429"), { preset: null, gpaDecimals: 3, gpaRounding: "round" }],
    [printing("3.71", "AB"), { preset: "halves", gpaDecimals: 2 }],
    [printing("4.17", "A+"), { preset: "tenths", aPlus: "above" }],
  ])("is matched by the settings that are offered (%#)", (text, settings) => {
    const first = check(EMPTY, text);
    expect(first).toMatchObject({ verdict: "differs", offer: settings });
    expect(check(EMPTY, text, { school: first?.offer })?.verdict).toBe("matches");
  });

  test("gets no offer where no settings give it, or where the scale would strand a grade", () => {
    expect(check(EMPTY, printing("2.50"))).toEqual({ printed: "2.50", verdict: "differs" });
    expect(
      check(planOf({ courses: [{ grade: "C+" }] }), printing("3.71", "AB"))?.offer,
    ).toBeUndefined();
  });

  test("can match the rows, though the plan has other grades", () => {
    const plan = planOf({ courses: [{ grade: "C" }] });
    expect(check(plan, printing("3.43"))?.verdict).toBe("rowsMatch");
    expect(check(plan, printing("3.00"))?.verdict).toBe("matches");
  });
});
