import { planOf } from "../support/plans";
import type { Legs } from "./legs";

const LONG_TITLE =
  "Interdisciplinary Perspectives on Electrochemistry, Thermodynamics and the Philosophy of Science III";

/** The design guide's hardest values, all at once. */
const EXTREMES = planOf({
  scale: Array.from({ length: 30 }, (_, at) => [
    at === 0 ? "WWW" : `M${at + 10}`,
    ((30 - at) * 333) / 1000 + (at === 0 ? 0.01 : 0),
  ]),
  groups: [
    { name: "Common Engineering Core, Mathematics and the Basic Sciences.", requiredHours: 127.5 },
  ],
  semesters: Array.from({ length: 30 }, (_, at) => ({
    year: 1998 + at,
    label: at === 0 ? "Study abroad in Buenos Aires" : null,
  })),
  courses: Array.from({ length: 30 }, (_, at) => ({
    title: at === 0 ? LONG_TITLE : `Course ${at}`,
    code: at === 0 ? "WWWWWWWWWWWWWWWWWWWW" : null,
    groupId: "g1",
    semesterId: `s${at + 1}`,
    creditHours: at === 0 ? 11.5 : 4,
    grade: "WWW",
  })),
  preferences: { gpaDecimals: 3, goalGpa: 10 },
});

/** Six terms with two sessions among them, a graded course in none, and wide letters. */
export const SESSIONS = planOf({
  scale: [
    ...planOf({}).scale.map(({ letter, points }): [string, number] => [letter, points]),
    ...["WU", "WF", "WN"].map((letter): [string, number] => [letter, 0]),
  ],
  groups: [{ name: "Core" }, { name: "Major" }],
  semesters: [
    { term: "fall", year: 2024 },
    { term: "spring", year: 2025 },
    { term: "summer", year: 2025, label: "Session I" },
    { term: "summer", year: 2025, label: "Session II" },
    { term: "fall", year: 2025 },
    { term: "spring", year: 2026 },
  ],
  courses: ["B", "A", "C", "A", "B", "A", "C"].map((grade, at) => ({
    grade,
    groupId: "g1",
    alsoGroupIds: at % 2 ? ["g2"] : [],
    semesterId: at < 6 ? `s${at + 1}` : null,
  })),
});

const ONLY_TRANSFER = planOf({ courses: [{ grade: "B", isTransfer: true, excludeFromGpa: true }] });

const SPARSE = planOf({
  scale: [
    ["S", 4],
    ["U", 0],
  ],
  semesters: [{}],
  courses: ["S", "S", "S", "U", "W"].map((grade) => ({ grade, semesterId: "s1" })),
});

export const extremes: Legs = {
  async extremes(student, stop) {
    await student.restore(EXTREMES);
    await student.reopen();
    await stop("me-extremes");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-extremes");
    await student.tap("Back");
    await student.tap(/^Your degree/);
    await stop("degree-done");
    await student.tap("Back");
    await student.tap(/Open What if$/);
    await stop("what-if-nothing-left");
    await student.tap("Back");
    for (const tab of ["Settings", "Semesters", "Plan"]) {
      await student.goTo(tab);
      await stop(`${tab.toLowerCase()}-extremes`);
    }
    await student.openRow(LONG_TITLE);
    await stop("course-extremes");
    await student.tap("Back");
    await student.toggle("Hide taken courses").tap();
    await stop("plan-all-hidden");
    await student.restore(SPARSE);
    await student.reopen();
    await stop("me-sparse");
    await student.tap("2 to retake");
    await stop("to-retake-sheet");
    await student.tap("Close");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-sparse");
    await student.tap("Back");
    await student.tap(/^Your degree/);
    await stop("degree-to-retake");
  },

  async charts(student, stop) {
    await student.restore(SESSIONS);
    await student.page.getByTestId("bar-W").evaluate((bar) => bar.scrollIntoView());
    await stop("me-wide-letters");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-sessions");
    await student.heading("By group").evaluate((heading) => heading.scrollIntoView());
    await stop("breakdown-shared");
    await student.tap("Back");
    await student.restore(ONLY_TRANSFER);
    await stop("me-only-transfer");
    await student.tap(/^Overall GPA/);
    await stop("breakdown-only-transfer");
  },
};
