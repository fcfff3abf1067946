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
});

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
  },
};
