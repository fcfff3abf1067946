import { inGroups } from "../../src/domain/membership";
import type { Course, Plan } from "../../src/domain/records";
import { planOf } from "./plans";

const SUBJECTS = [
  "Biology",
  "Economics",
  "History",
  "Mathematics",
  "Philosophy",
  "Physics",
  "Spanish",
];
const ANGLES = ["Introduction to", "Topics in", "Methods of", "Advanced", "Seminar in Applied"];
const GRADES = ["A", "A", "A-", "A-", "B+", "B+", "B", "B", "B-", "C+", "C", "D", "F", "P", "W"];

/** A plausible plan of any size, with shared courses, a menu and a goal. The same seed gives the same plan. */
export function seededPlan(size: number, seed: number): Plan {
  let state = (seed % 2147483646) + 1;
  const below = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
  const pick = <T>(choices: T[]) => choices[below(choices.length)];
  const groups = Math.max(4, Math.round(size / 50));
  const semesters = Math.max(8, Math.round(size / 40));

  const course = (_: unknown, at: number): Partial<Course> => {
    const subject = pick(SUBJECTS);
    const semester = below(semesters);
    const current = Math.floor(semesters * 0.65);
    const isTransfer = below(20) === 0;
    return {
      title: `${pick(ANGLES)} ${subject}`,
      code: `${subject.slice(0, 4).toUpperCase()} ${1000 + at}`,
      creditHours: pick([1, 2, 3, 3, 3, 3.5, 4, 4]),
      ...inGroups([`g${1 + below(groups)}`, below(8) === 0 ? `g${1 + below(groups)}` : null]),
      semesterId: `s${1 + semester}`,
      status: semester < current ? "completed" : semester === current ? "in_progress" : "planned",
      grade: semester < current ? pick(GRADES) : null,
      isTransfer,
      excludeFromGpa: isTransfer,
      notes: below(8) === 0 ? "Ask the adviser whether this counts toward the minor too." : null,
      // A tenth have no semester yet, and half of those are the menu's options.
      ...(at % 10 === 9 && { semesterId: null, status: "planned", grade: null }),
      ...(at % 20 === 19 && inGroups([`g${groups}`])),
    };
  };

  return planOf({
    groups: Array.from({ length: groups }, (_, at) => ({
      requiredHours: 20 + below(40),
      isMenu: at === groups - 1,
    })),
    semesters: Array.from({ length: semesters }, (_, at) => ({
      term: at % 2 ? "fall" : "spring",
      year: 2028 - Math.ceil((semesters - at) / 2),
    })),
    courses: Array.from({ length: size }, course),
    preferences: { goalGpa: 3.1 },
  });
}
